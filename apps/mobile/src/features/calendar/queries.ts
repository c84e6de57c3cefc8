import { queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, getClassKey } from '@/api/query-client';
import { addDaysToDay, getToday } from '@/lib/dates';

const UPCOMING_DAY_COUNT = 365;

function fetchEvents({ api, classId }: ClassScope, firstDay: string, lastDay: string) {
  return unwrapResponse(
    api.GET('/classes/{classId}/events', {
      params: { path: { classId }, query: { startDate: firstDay, endDate: lastDay } },
    }),
  );
}

/** Loads the whole school year of `day`, so that its other months open at once and offline. */
export function getEventsQuery(scope: ClassScope, day = getToday()) {
  const year = Number(day.slice(0, 4));
  const firstYear = day < `${year}-09-01` ? year - 1 : year;
  return queryOptions({
    queryKey: getClassKey(scope.classId, 'events', firstYear),
    queryFn: () => fetchEvents(scope, `${firstYear}-09-01`, `${firstYear + 1}-08-31`),
  });
}

export function getUpcomingEventsQuery(scope: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(scope.classId, 'events', 'upcoming'),
    queryFn: () => fetchEvents(scope, getToday(), addDaysToDay(getToday(), UPCOMING_DAY_COUNT)),
  });
}

export function getEventQuery({ api, classId }: ClassScope, eventId: string) {
  return queryOptions({
    queryKey: getClassKey(classId, 'event', eventId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/classes/{classId}/events/{eventId}', { params: { path: { classId, eventId } } }),
      ),
  });
}

export function getCancellationQuery({ api, classId }: ClassScope, eventId: string) {
  return queryOptions({
    queryKey: getClassKey(classId, 'event', eventId, 'cancellation'),
    // The proposed refunds become a form's values, so a cached copy must never be shown.
    gcTime: 0,
    queryFn: () =>
      unwrapResponse(
        api.GET('/classes/{classId}/events/{eventId}/cancellation', {
          params: { path: { classId, eventId } },
        }),
      ),
  });
}
