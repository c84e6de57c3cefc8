import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/action-sheet';
import { useCurrentClass } from '@/features/classes/current-class';
import { useAction, useConfirm } from '@/lib/use-action';
import { isFailed, type QueuedRecord, type RecordDraft } from '@/offline/records';
import { useServices } from '@/services/provider';

/** Only a failed record can be edited: the server may already have a pending one. */
export function useUnsentActions(record: QueuedRecord): (SheetAction | false)[] {
  const { t } = useTranslation();
  const { queue } = useServices();
  const confirm = useConfirm();
  const { runAction } = useAction();
  const isInCurrentClass = useCurrentClass().id === record.classId;
  const draft = isFailed(record) && isInCurrentClass && record.draft;

  function openForm({ pathname, params }: RecordDraft) {
    router.push({ pathname, params: { ...params, unsentId: record.id } } as Href);
  }

  async function discardRecord() {
    const isConfirmed = await confirm({
      title: t('offline.discard.title'),
      message: t(isFailed(record) ? 'offline.discard.failed' : 'offline.discard.pending'),
      confirmLabel: t('offline.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.discard(record);
  }

  return [
    !!draft && { label: t('offline.edit'), icon: 'create-outline', onPress: () => openForm(draft) },
    {
      label: t('common.retry'),
      icon: 'refresh',
      onPress: () => runAction(() => queue.retry(record)),
    },
    {
      label: t('offline.discard.action'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runAction(discardRecord),
    },
  ];
}
