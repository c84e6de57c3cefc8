import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api/use-write';
import { Button } from '@/components/button';
import { Footer } from '@/components/screen';
import { Inline } from '@/components/stack';
import { Caption } from '@/components/text';
import { useToast } from '@/components/toast';
import { useIsTreasurer } from '@/features/classes/current-class';
import { downloadFile } from '@/features/files/download';
import { openAttachment } from '@/features/files/use-open-document';
import { useFormat } from '@/i18n/use-format';
import { useAction, useConfirm } from '@/lib/use-action';
import { useServices } from '@/services/provider';

import { isConfirmable } from './handover-status';
import type { Handover } from './queries';

function ScheduledActions({ handover }: { handover: Handover }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const write = useWrite();
  const confirm = useConfirm();
  const showToast = useToast();
  const { isBusy, runAction } = useAction();
  const ids = { handoverId: handover.id };

  const confirmHandover = () =>
    write('post', '/classes/{classId}/handovers/{handoverId}/confirm', { ids });

  async function cancelHandover() {
    const isAccepted = await confirm({
      title: t('handovers.cancel.title'),
      message: t('handovers.cancel.message'),
      confirmLabel: t('handovers.cancel.action'),
      cancelLabel: t('handovers.cancel.keep'),
      isDestructive: true,
    });
    if (!isAccepted) return;
    await write('post', '/classes/{classId}/handovers/{handoverId}/cancel', { ids });
    showToast(t('handovers.cancel.done'));
  }

  return (
    <Footer>
      {isConfirmable(handover) ? (
        <Button
          label={t('handovers.confirm')}
          icon="checkmark"
          isBusy={isBusy}
          onPress={() => runAction(confirmHandover, t('handovers.confirmed'))}
        />
      ) : (
        <Caption align="center">
          {t('handovers.confirmableFrom', { day: formatDay(handover.date) })}
        </Caption>
      )}
      <Button
        label={t('handovers.cancel.action')}
        variant="danger"
        onPress={() => runAction(cancelHandover)}
      />
    </Footer>
  );
}

function ReceiptActions({ fileKey }: { fileKey: string | undefined }) {
  const { t } = useTranslation();
  const services = useServices();
  const { isBusy, runAction } = useAction();
  if (!fileKey)
    return <Button label={t('handovers.preparing')} variant="tonal" isBusy onPress={() => {}} />;

  const shareReceipt = async () =>
    services.adapters.media.shareFile(
      await downloadFile(services, '/files/{fileKey}', { path: { fileKey } }),
    );

  return (
    <Inline align="stretch" gap="sm">
      <Button
        grow
        label={t('common.share')}
        icon="share-outline"
        variant="tonal"
        isBusy={isBusy}
        onPress={() => runAction(shareReceipt)}
      />
      <Button grow label={t('handovers.openReceipt')} onPress={() => openAttachment(fileKey)} />
    </Inline>
  );
}

export function HandoverActions({ handover }: { handover: Handover }) {
  const isTreasurer = useIsTreasurer();
  if (handover.state === 'scheduled' && isTreasurer)
    return <ScheduledActions handover={handover} />;
  if (handover.state !== 'confirmed') return null;
  return (
    <Footer>
      <ReceiptActions fileKey={handover.receiptFile?.fileKey} />
    </Footer>
  );
}
