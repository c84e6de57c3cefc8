import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { RowContent } from '@/components/row';
import { Column } from '@/components/stack';
import { ClassAvatar } from '@/features/classes/class-avatar';
import { DeleteClassSheet } from '@/features/classes/delete-class-sheet';

import { SuccessorSheet } from './successor-sheet';

/** A class whose only treasurer is the user. It needs that class as the current one. */
export function DeletionBlockerCard({ blocker }: { blocker: Schemas['DeletionBlocker'] }) {
  const { t } = useTranslation();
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
      <SuccessorSheet
        candidates={candidates}
        isOpen={openSheet === 'successor'}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'deletion' && <DeleteClassSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
