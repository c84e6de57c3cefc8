import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api/use-write';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { GroupLabel } from '@/components/section';
import { IconTile } from '@/components/tile';
import { useToast } from '@/components/toast';
import { useSignOut } from '@/features/auth/use-session';
import { useCurrentClass } from '@/features/classes/current-class';
import { DeleteClassSheet } from '@/features/classes/delete-class-sheet';
import { useAction, useConfirm } from '@/lib/use-action';

export function AccountGroup() {
  const { t } = useTranslation();
  const { label, role } = useCurrentClass();
  const { runAction } = useAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const signOut = useSignOut();
  const write = useWrite();
  const [isDeletingClass, setIsDeletingClass] = useState(false);

  async function leaveClass() {
    const isConfirmed = await confirm({
      title: t('classes.leave.title', { label }),
      message: t('classes.leave.message'),
      confirmLabel: t('classes.leave.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write('post', '/classes/{classId}/leave');
    showToast(t('classes.leave.done', { label }));
  }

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
        <Row
          leading={<IconTile icon="exit-outline" tone="danger" />}
          title={t('classes.leave.action')}
          onPress={() => runAction(leaveClass)}
        />
        {role === 'treasurer' && (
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
