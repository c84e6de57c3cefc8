import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, CURSOR_PAGING, getClassKey } from '@/api/query-client';
import type { Schemas } from '@/api/types';

const RECEIPT_POLL_INTERVAL_MS = 2000;

export type Handover = Schemas['Handover'];

export function getHandoversQuery(
  { api, classId }: ClassScope,
  filter: { state?: Handover['state']; childId?: string } = {},
) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'handovers', filter),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/handovers', {
          params: { path: { classId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function getHandoverQuery({ api, classId }: ClassScope, handoverId: string) {
  return queryOptions({
    queryKey: getClassKey(classId, 'handover', handoverId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/classes/{classId}/handovers/{handoverId}', {
          params: { path: { classId, handoverId } },
        }),
      ),
    refetchInterval: ({ state }) =>
      state.data?.receiptState === 'preparing' && RECEIPT_POLL_INTERVAL_MS,
  });
}
