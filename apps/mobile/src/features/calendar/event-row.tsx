import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Row } from '@/components/row';
import { useCurrentClass, useIsTreasurer } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { getFirstName } from '@/lib/text';

import { AnswerBadge, RegistrationBadge } from './badges';
import { DateTile } from './date-tile';
import { type EventSummary, isActiveRegistration } from './events';
import { describeEvent } from './labels';
import { useOwnAnswer } from './use-attendance';

/** Return the one status that matters most to this user, if there is any. */
function useEventBadge(event: EventSummary): ReactNode {
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const hasSiblings = useCurrentClass().ownChildren.length > 1;
  const { answer, isPending } = useOwnAnswer(event);
  const registrations = event.familyRegistrations.filter(isActiveRegistration);
  const confirmedNames = registrations
    .filter(({ state }) => state === 'confirmed')
    .map(({ childName }) => getFirstName(childName));

  if (event.cancelled) {
    return <Badge icon="close-circle" tone="danger" label={t('calendar.cancelled')} />;
  }
  if (answer && isPending) {
    const label = t(`calendar.meeting.answers.${answer}`);
    return <Badge icon="cloud-upload-outline" tone="neutral" label={label} />;
  }
  if (answer) return <AnswerBadge answer={answer} />;
  if (isTreasurer && event.requestedCount > 0) {
    const label = t('calendar.trip.requestCount', { count: event.requestedCount });
    return <Badge icon="hourglass-outline" tone="info" label={label} />;
  }
  // With siblings, a bare "Going" would not say which of them.
  if (hasSiblings && confirmedNames.length > 0) {
    const label = t('calendar.trip.confirmedNames', {
      count: confirmedNames.length,
      names: confirmedNames.join(', '),
    });
    return <Badge icon="checkmark-circle" tone="success" label={label} />;
  }
  return registrations[0] && <RegistrationBadge state={registrations[0].state} />;
}

export function EventRow({ event }: { event: EventSummary }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<DateTile instant={event.start} />}
      title={event.title}
      subtitle={describeEvent(event, t, useFormat())}
      trailing={useEventBadge(event)}
      onPress={() => router.push(`/event/${event.id}`)}
    />
  );
}
