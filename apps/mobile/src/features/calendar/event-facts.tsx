import { isPast } from 'date-fns/isPast';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { IconTile } from '@/components/tile';
import { useToast } from '@/components/toast';
import { useIsTreasurer } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';
import { useAction } from '@/lib/use-action';
import { useAdapters } from '@/services/provider';

import type { EventDetail } from './events';
import { describeSeats, formatDayAndTime } from './labels';

function SeatsRow({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const seats = describeSeats(event, t);
  const deadline = formatDayAndTime(event.signupDeadline ?? event.start, useFormat());
  return (
    <Row
      leading={<IconTile icon="people-outline" />}
      title={event.capacity === null ? seats : t('calendar.trip.takenSeats', { seats })}
      subtitle={
        event.isSignUpOpen ? t('calendar.trip.openUntil', { deadline }) : t('calendar.trip.closed')
      }
    />
  );
}

function DueRow({ event, due }: { event: EventDetail; due: Schemas['EventDue'] }) {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormat();
  // A family can open an opt-in due only once it bills their child.
  const isBilled = due.mode === 'all' || event.trip?.registrations.some((row) => row.isBilled);
  const canOpen = useIsTreasurer() || isBilled;
  return (
    <Row
      leading={<IconTile icon="wallet-outline" />}
      title={t('dues.perChild', { amount: formatAmount(due.amountPerChild) })}
      subtitle={joinDetails(
        due.title !== event.title && due.title,
        due.status === 'open'
          ? t('calendar.payBy', { day: formatDay(due.deadline) })
          : t('calendar.dueClosed'),
      )}
      onPress={canOpen ? () => router.push(`/due/${due.id}`) : undefined}
    />
  );
}

function DeviceCalendarRow({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { calendar } = useAdapters();
  const { runAction } = useAction();
  const showToast = useToast();

  async function addToCalendar() {
    const result = await calendar.openEventForm({
      title: event.title,
      startDate: new Date(event.start),
      endDate: new Date(event.end),
      location: event.place,
      notes: event.description,
    });
    if (result !== 'opened') showToast(t(`calendar.device.errors.${result}`), 'error');
  }

  return (
    <Row
      leading={<IconTile icon="calendar-outline" />}
      title={t('calendar.device.add')}
      onPress={() => runAction(addToCalendar)}
    />
  );
}

export function EventFacts({ event }: { event: EventDetail }) {
  return (
    <RowGroup>
      {event.trip && !event.cancelled && <SeatsRow event={event} />}
      {event.linkedDue && <DueRow event={event} due={event.linkedDue} />}
      {!event.cancelled && !isPast(event.end) && <DeviceCalendarRow event={event} />}
    </RowGroup>
  );
}
