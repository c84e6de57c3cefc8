import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, CURSOR_PAGING, getClassKey } from '@/api/query-client';

export function getCreditsQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'credits'),
    queryFn: () =>
      unwrapResponse(api.GET('/classes/{classId}/credits', { params: { path: { classId } } })),
  });
}

export function getBalanceQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'balance'),
    queryFn: () =>
      unwrapResponse(api.GET('/classes/{classId}/balance', { params: { path: { classId } } })),
  });
}

export function getRefundsQuery({ api, classId }: ClassScope) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'refunds'),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/refunds', { params: { path: { classId }, query: { cursor } } }),
      ),
  });
}

export function getIncomesQuery({ api, classId }: ClassScope) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'incomes'),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/incomes', { params: { path: { classId }, query: { cursor } } }),
      ),
  });
}

export function getHistoryQuery({ api, classId }: ClassScope) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'history'),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/history', { params: { path: { classId }, query: { cursor } } }),
      ),
  });
}
