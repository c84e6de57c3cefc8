import type { TFunction } from 'i18next';

import type { Format } from '@/i18n/use-format';
import { DATE_LOCALES, formatInWarsaw, getWarsawDay } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { formatWarsawTime } from '@/lib/wall-time';

import type { EventSummary } from './events';

function formatWeekday(instant: string, pattern: 'EEE' | 'EEEE', { language }: Format): string {
  return formatInWarsaw(instant, pattern, { locale: DATE_LOCALES[language] });
}

export function formatDayAndTime(instant: string, { formatDay }: Format): string {
  return `${formatDay(getWarsawDay(instant))}, ${formatWarsawTime(instant)}`;
}

function isSingleDay({ start, end }: EventSummary): boolean {
  return getWarsawDay(start) === getWarsawDay(end);
}

export function describeSeats({ capacity, confirmedCount }: EventSummary, t: TFunction): string {
  if (capacity === null) return t('calendar.trip.participantCount', { count: confirmedCount });
  return t('calendar.trip.seats', { confirmedCount, count: capacity });
}

/** The subtitle of a row whose tile already shows the date. */
export function describeEvent(event: EventSummary, t: TFunction, format: Format): string {
  const lastDay = format.formatDay(getWarsawDay(event.end), 'short');
  return joinDetails(
    `${formatWeekday(event.start, 'EEE', format)} ${formatWarsawTime(event.start)}`,
    !isSingleDay(event) && t('calendar.until', { day: lastDay }),
    event.capacity !== null && !event.cancelled ? describeSeats(event, t) : event.place,
  );
}

export function describeSchedule(event: EventSummary, t: TFunction, format: Format) {
  const { start, end } = event;
  const weekday = formatWeekday(start, 'EEEE', format);
  if (!isSingleDay(event)) {
    const subtitle = joinDetails(
      weekday,
      t('calendar.until', { day: formatDayAndTime(end, format) }),
    );
    return { title: formatDayAndTime(start, format), subtitle };
  }
  const hours = start === end ? [start] : [start, end];
  return {
    title: format.formatDay(getWarsawDay(start), 'full'),
    subtitle: joinDetails(weekday, hours.map(formatWarsawTime).join('–')),
  };
}
