import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@/api/client';
import { CLASSES_KEY, type ClassScope, getClassKey } from '@/api/query-client';
import type { Schemas } from '@/api/types';

export type Member = Schemas['Member'];

export function getMembersQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'members'),
    queryFn: () =>
      unwrapResponse(api.GET('/classes/{classId}/members', { params: { path: { classId } } })),
  });
}

/** The classes whose only treasurer is the user. */
export function fetchDeletionBlockers(api: ApiClient) {
  return unwrapResponse(api.GET('/me/deletion-blockers'));
}

export function getDeletionBlockersQuery(api: ApiClient) {
  return queryOptions({
    // Every write refreshes the user's classes, and with them this list.
    queryKey: [...CLASSES_KEY, 'deletion-blockers'],
    queryFn: () => fetchDeletionBlockers(api),
    staleTime: 0,
  });
}
