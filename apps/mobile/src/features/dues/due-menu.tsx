import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { ActionMenu } from '@/components/action-sheet';
import { useToast } from '@/components/toast';
import { useFormat } from '@/i18n/use-format';
import { sumAmounts } from '@/lib/money';
import { goBack } from '@/lib/navigation';
import { useAction, useConfirm } from '@/lib/use-action';

export function DueMenu({ due }: { due: Schemas['DueDetail'] }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { runAction } = useAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const write = useWrite();
  const ids = { dueId: due.id };
  const isOpen = due.status === 'open';
  const hasPayments = !!(due.progress?.collectedAmount || due.progress?.claimedAmount);

  async function closeDue(title: string) {
    const unpaidAmount = sumAmounts(due.participants.map((line) => line.remainingAmount));
    const message =
      unpaidAmount > 0
        ? t('dues.close.unpaidMessage', { amount: formatAmount(unpaidAmount) })
        : t('dues.close.message');
    if (!(await confirm({ title, message, confirmLabel: t('dues.close.action') }))) return;
    await write('post', '/classes/{classId}/dues/{dueId}/close', { ids });
    showToast(t('dues.close.done'));
  }

  const reopenDue = () => write('post', '/classes/{classId}/dues/{dueId}/reopen', { ids });

  async function deleteDue() {
    if (hasPayments) return closeDue(t('dues.delete.closeInstead'));
    const isConfirmed = await confirm({
      title: t('dues.delete.title'),
      message: t('dues.delete.message', { title: due.title }),
      confirmLabel: t('dues.delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write('delete', '/classes/{classId}/dues/{dueId}', { ids });
    showToast(t('dues.delete.done'));
    goBack();
  }

  return (
    <ActionMenu
      title={due.title}
      actions={[
        {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () => router.push(`/due/${due.id}/edit`),
        },
        {
          label: t('dues.participants.add'),
          icon: 'person-add-outline',
          onPress: () => router.push(`/due/${due.id}/participants`),
        },
        {
          label: t('dues.clone'),
          description: t('dues.cloneHint'),
          icon: 'copy-outline',
          onPress: () => router.push({ pathname: '/due/new', params: { cloneId: due.id } }),
        },
        isOpen && {
          label: t('dues.close.action'),
          description: t('dues.close.hint'),
          icon: 'lock-closed-outline',
          onPress: () => runAction(() => closeDue(t('dues.close.title'))),
        },
        !isOpen && {
          label: t('dues.reopen.action'),
          description: t('dues.reopen.hint'),
          icon: 'lock-open-outline',
          onPress: () => runAction(reopenDue, t('dues.reopen.done')),
        },
        (isOpen || !hasPayments) && {
          label: t('dues.delete.action'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => runAction(deleteDue),
        },
      ]}
    />
  );
}
