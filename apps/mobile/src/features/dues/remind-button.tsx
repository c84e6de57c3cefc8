import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api/use-write';
import { Button } from '@/components/button';
import { useToast } from '@/components/toast';
import { useAction, useConfirm } from '@/lib/use-action';

export function RemindButton({ dueId }: { dueId: string }) {
  const { t } = useTranslation();
  const { isBusy, runAction } = useAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const write = useWrite();

  async function sendReminder() {
    const isConfirmed = await confirm({
      title: t('dues.remind.title'),
      message: t('dues.remind.message'),
      confirmLabel: t('dues.remind.confirm'),
    });
    if (!isConfirmed) return;
    const { remindedCount } = await write('post', '/classes/{classId}/dues/{dueId}/remind', {
      ids: { dueId },
    });
    showToast(
      remindedCount > 0 ? t('dues.remind.sent', { count: remindedCount }) : t('dues.remind.nobody'),
    );
  }

  return (
    <Button
      grow
      variant="tonal"
      icon="notifications-outline"
      label={t('dues.remind.action')}
      isBusy={isBusy}
      onPress={() => runAction(sendReminder)}
    />
  );
}
