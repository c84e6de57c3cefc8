import { isPast } from 'date-fns/isPast';

import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/icon';
import { getWarsawDay } from '@/lib/dates';
import type { Tone } from '@/theme/tokens';

export type Answer = Schemas['AttendanceRequest']['answer'];
export type EventSummary = Schemas['EventSummary'];
export type EventDetail = Schemas['EventDetail'];
export type EventType = EventSummary['type'];
export type Registration = Schemas['Registration'];

export const EVENT_TYPES = ['trip', 'meeting', 'other'] as const;

export const EVENT_TYPE_STYLES: Record<EventType, { icon: IconName; tone: Tone }> = {
  trip: { icon: 'bus-outline', tone: 'success' },
  meeting: { icon: 'people-outline', tone: 'info' },
  other: { icon: 'sparkles-outline', tone: 'warning' },
};

export function filterEventsByDays(events: EventSummary[], firstDay: string, lastDay: string) {
  return events.filter(
    ({ start, end }) => getWarsawDay(start) <= lastDay && getWarsawDay(end) >= firstDay,
  );
}

export function canAnswer(event: EventSummary): boolean {
  return event.type === 'meeting' && !event.cancelled && !isPast(event.end);
}

export function isActiveRegistration({ state }: Pick<Registration, 'state'>): boolean {
  return state === 'requested' || state === 'confirmed';
}

export function hasFreeSeat({ capacity, confirmedCount }: EventSummary): boolean {
  return capacity === null || confirmedCount < capacity;
}
