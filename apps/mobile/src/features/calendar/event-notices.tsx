import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useIsTreasurer } from '@/features/classes/current-class';

import { type EventDetail, isActiveRegistration } from './events';

export function CancellationNotices({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const hasRefunds = useIsTreasurer() && event.hasLinkedDue;
  return (
    <>
      <Notice tone="danger" icon="close-circle" message={t('calendar.cancellation.notice')} />
      {hasRefunds && (
        <Notice
          tone="info"
          icon="arrow-undo-outline"
          message={t('calendar.cancellation.seeRefunds')}
          onPress={() => router.push('/credits')}
        />
      )}
    </>
  );
}

/** Warns of each child who is not going but is still a participant of the trip's open due. */
export function BilledWithdrawalNotices({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const due = event.linkedDue;
  if (due?.status !== 'open') return null;
  return event.trip?.registrations
    .filter((registration) => registration.isBilled && !isActiveRegistration(registration))
    .map(({ id, childName }) => (
      <Notice
        key={id}
        tone="warning"
        icon="warning-outline"
        message={t('calendar.trip.billedWithdrawal', { name: childName })}
        onPress={() => router.push(`/due/${due.id}`)}
      />
    ));
}
