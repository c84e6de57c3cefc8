import { useQuery } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { SelectField } from '@/components/form/choice-field';
import type { FieldProps } from '@/components/form/text-field';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { getWarsawDay } from '@/lib/dates';

import { getEventsQuery, getUpcomingEventsQuery } from './queries';

interface EventFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  /** Offers only the events that can take a due: not cancelled, and without one. */
  isForDue?: boolean;
  /** The event that the edited record is linked to. It is always offered. */
  linkedEvent?: Schemas['LinkedEvent'] | null;
}

/** Holds an event's id, or an empty string for none. */
export function EventField<Values extends FieldValues>(props: EventFieldProps<Values>) {
  const { isForDue, linkedEvent, ...field } = props;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const scope = useClassScope();
  const upcomingEvents = useQuery(getUpcomingEventsQuery(scope)).data ?? [];
  const pastEvents = (useQuery(getEventsQuery(scope)).data ?? [])
    .filter(({ id }) => !upcomingEvents.some((event) => event.id === id))
    .reverse();

  const eventOptions = [...upcomingEvents, ...pastEvents]
    .filter(({ id }) => id !== linkedEvent?.id)
    .filter(({ cancelled, hasLinkedDue }) => !isForDue || !(cancelled || hasLinkedDue))
    .map(({ id, title, start }) => ({
      value: id,
      label: title,
      description: formatDay(getWarsawDay(start)),
    }));
  const options = [
    { value: '', label: t('calendar.noEvent') },
    ...(linkedEvent ? [{ value: linkedEvent.id, label: linkedEvent.title }] : []),
    ...eventOptions,
  ];
  return <SelectField {...field} label={t('calendar.event')} options={options} />;
}
