import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { GroupLabel } from '@/components/section';
import { IconTile } from '@/components/tile';
import { useSignOut } from '@/features/auth/use-session';
import { useIsTreasurer } from '@/features/classes/current-class';
import { DeleteClassSheet } from '@/features/classes/delete-class-sheet';

import { LeaveClassRow } from './leave-class-row';

export function AccountGroup() {
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const signOut = useSignOut();
  const [isDeletingClass, setIsDeletingClass] = useState(false);

  return (
    <>
      <GroupLabel>{t('more.groups.account')}</GroupLabel>
      <RowGroup>
        <Row
          leading={<IconTile icon="log-out-outline" tone="neutral" />}
          title={t('auth.signOut')}
          onPress={signOut}
        />
      </RowGroup>
      <RowGroup>
        <LeaveClassRow onDeleteClass={() => setIsDeletingClass(true)} />
        {isTreasurer && (
          <Row
            leading={<IconTile icon="trash-outline" tone="danger" />}
            title={t('classes.delete.action')}
            onPress={() => setIsDeletingClass(true)}
          />
        )}
        <Row
          leading={<IconTile icon="person-remove-outline" tone="danger" />}
          title={t('more.deleteAccount.title')}
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
      {isDeletingClass && <DeleteClassSheet onClose={() => setIsDeletingClass(false)} />}
    </>
  );
}
