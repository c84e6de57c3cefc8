import { type QueryClient, type QueryKey, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ClassScope } from '@/api/query-client';
import type { SchoolClass } from '@/api/types';
import {
  getAnnouncementQuery,
  getAnnouncementsQuery,
  getCommentsQuery,
} from '@/features/board/queries';
import { getEventQuery, getEventsQuery, getUpcomingEventsQuery } from '@/features/calendar/queries';
import { getChildrenQuery } from '@/features/children/queries';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';
import { getDashboardQuery } from '@/features/dashboard/queries';
import { getDueQuery, getDuesQuery } from '@/features/dues/queries';
import { getExpensesQuery } from '@/features/expenses/queries';
import { getHandoversQuery } from '@/features/handovers/queries';
import { getMembersQuery } from '@/features/more/queries';
import { getClaimsQuery, getUnpaidInstallmentsQuery } from '@/features/payments/queries';
import { useServices } from '@/services/provider';

/** Leaves the connection to the visible screen first, and merges a burst of changes. */
const PREFETCH_DELAY_MS = 1000;
/** Every write invalidates every detail, and there are too many to fetch each time. */
const DETAIL_MAX_AGE_MS = 10 * 60_000;
const MAX_DETAIL_COUNTS = { dues: 20, events: 10, announcements: 5 };

function* prefetchLists(client: QueryClient, scope: ClassScope, schoolClass: SchoolClass) {
  if (schoolClass.role === 'treasurer') {
    yield client.prefetchQuery(getChildrenQuery(scope));
    yield client.prefetchQuery(getUnpaidInstallmentsQuery(scope));
    yield client.prefetchQuery(getMembersQuery(scope));
    yield client.prefetchQuery(getClaimsQuery(scope));
  }
  if (schoolClass.permissions.canSeeDues) {
    yield client.prefetchInfiniteQuery(getDuesQuery(scope, 'open'));
    yield client.prefetchInfiniteQuery(getDuesQuery(scope, 'overdue'));
    yield client.prefetchInfiniteQuery(getHandoversQuery(scope));
  }
  if (schoolClass.permissions.canSeeExpenses) {
    yield client.prefetchInfiniteQuery(getExpensesQuery(scope));
  }
  yield client.prefetchQuery(getEventsQuery(scope));
  yield client.prefetchQuery(getUpcomingEventsQuery(scope));
  yield client.prefetchInfiniteQuery(getAnnouncementsQuery(scope));
}

function* prefetchDetails(client: QueryClient, scope: ClassScope) {
  const isOld = ({ queryKey }: { queryKey: QueryKey }) =>
    Date.now() - (client.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > DETAIL_MAX_AGE_MS;

  const dues = client.getQueryData(getDuesQuery(scope, 'open').queryKey)?.pages[0]?.results ?? [];
  for (const { id } of dues.slice(0, MAX_DETAIL_COUNTS.dues)) {
    if (isOld(getDueQuery(scope, id))) yield client.prefetchQuery(getDueQuery(scope, id));
  }
  const events = client.getQueryData(getUpcomingEventsQuery(scope).queryKey) ?? [];
  for (const { id } of events.slice(0, MAX_DETAIL_COUNTS.events)) {
    if (isOld(getEventQuery(scope, id))) yield client.prefetchQuery(getEventQuery(scope, id));
  }
  const board = client.getQueryData(getAnnouncementsQuery(scope).queryKey)?.pages[0]?.results ?? [];
  for (const { id } of board.slice(0, MAX_DETAIL_COUNTS.announcements)) {
    if (!isOld(getAnnouncementQuery(scope, id))) continue;
    yield client.prefetchQuery(getAnnouncementQuery(scope, id));
    yield client.prefetchInfiniteQuery(getCommentsQuery(scope, id));
  }
}

/** Each generator starts a request only when asked for the next, so they run one at a time. */
async function runInSequence(requests: Iterable<Promise<void>>, signal: AbortSignal) {
  for (const request of requests) {
    await request;
    if (signal.aborted) return;
  }
}

/** Keeps every tab, and what the offline forms need, in the cache. It renders nothing. */
export function ClassPrefetch() {
  const { queryClient } = useServices();
  const { api, classId } = useClassScope();
  const schoolClass = useCurrentClass();
  // The Dashboard is refetched on start, on reconnecting and after every change in the class.
  const { dataUpdatedAt } = useQuery(getDashboardQuery({ api, classId }));

  useEffect(() => {
    const controller = new AbortController();
    function* prefetchClass() {
      yield* prefetchLists(queryClient, { api, classId }, schoolClass);
      yield* prefetchDetails(queryClient, { api, classId });
    }
    const timer = setTimeout(
      () => void runInSequence(prefetchClass(), controller.signal),
      PREFETCH_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [api, classId, dataUpdatedAt, queryClient, schoolClass]);

  return null;
}
