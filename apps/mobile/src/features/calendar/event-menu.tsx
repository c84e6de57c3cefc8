import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api/use-write';
import { ActionMenu } from '@/components/action-sheet';
import { goBack } from '@/lib/navigation';
import { useAction, useConfirm } from '@/lib/use-action';

import type { EventDetail } from './events';

export function EventMenu({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const write = useWrite();
  const confirm = useConfirm();
  const { runAction } = useAction();
  const hasSignUps = event.confirmedCount + event.requestedCount > 0;

  async function deleteEvent() {
    const isConfirmed = await confirm({
      title: t('calendar.deletion.title', { title: event.title }),
      message: t('calendar.deletion.message'),
      confirmLabel: t('calendar.deletion.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await write('delete', '/classes/{classId}/events/{eventId}', { ids: { eventId: event.id } });
      goBack();
    }, t('calendar.deletion.done'));
  }

  return (
    <ActionMenu
      title={event.title}
      actions={[
        !event.cancelled && {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () => router.push(`/event/${event.id}/edit`),
        },
        !event.cancelled && {
          label: t('calendar.cancellation.action'),
          description: t('calendar.cancellation.hint'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: () => router.push(`/event/${event.id}/cancel`),
        },
        (event.cancelled || !hasSignUps) && {
          label: t('calendar.deletion.action'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteEvent,
        },
      ]}
    />
  );
}
