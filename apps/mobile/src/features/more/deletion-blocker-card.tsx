import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { RowContent } from '@/components/row';
import { Column } from '@/components/stack';
import { ClassAvatar } from '@/features/classes/class-avatar';
import { DeleteClassSheet } from '@/features/classes/delete-class-sheet';
import { ROLE_ICONS } from '@/features/classes/roles';
import { useAction } from '@/lib/use-action';

import { useChangeRole } from './use-change-role';

/** A class whose only treasurer is the user. It needs that class as the current one. */
export function DeletionBlockerCard({ blocker }: { blocker: Schemas['DeletionBlocker'] }) {
  const { t } = useTranslation();
  const { isBusy, runAction } = useAction();
  const changeRole = useChangeRole();
  const [openSheet, setOpenSheet] = useState<'successor' | 'deletion' | null>(null);
  const { label, school, candidates } = blocker;
  return (
    <>
      <Card>
        <RowContent
          leading={<ClassAvatar label={label} />}
          title={t('classes.name', { label })}
          subtitle={school}
        />
        <Column gap="sm">
          {candidates.length > 0 && (
            <Button
              variant="tonal"
              label={t('more.deleteAccount.pickSuccessor')}
              isBusy={isBusy}
              onPress={() => setOpenSheet('successor')}
            />
          )}
          <Button
            variant="outline"
            label={t('classes.delete.action')}
            onPress={() => setOpenSheet('deletion')}
          />
        </Column>
      </Card>
      <ActionSheet
        title={t('more.deleteAccount.pickSuccessor')}
        isOpen={openSheet === 'successor'}
        onClose={() => setOpenSheet(null)}
        actions={candidates.map(({ membershipId, displayName, role }) => ({
          label: displayName,
          description: t(`classes.roles.${role}`),
          icon: ROLE_ICONS[role],
          onPress: () =>
            runAction(() => changeRole({ id: membershipId, displayName }, 'treasurer')),
        }))}
      />
      {openSheet === 'deletion' && <DeleteClassSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
