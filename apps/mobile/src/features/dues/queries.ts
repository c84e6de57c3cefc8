import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, CURSOR_PAGING, getClassKey } from '@/api/query-client';
import type { Schemas } from '@/api/types';

export type DueFilter = 'open' | 'overdue' | 'closed';

export function getDuesQuery({ api, classId }: ClassScope, filter: DueFilter) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'dues', filter),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/dues', {
          params: { path: { classId }, query: { filter, cursor } },
        }),
      ),
  });
}

export function getDueQuery({ api, classId }: ClassScope, dueId: string) {
  return queryOptions({
    queryKey: getClassKey(classId, 'due', dueId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/classes/{classId}/dues/{dueId}', { params: { path: { classId, dueId } } }),
      ),
  });
}

/** The server runs the edit and rolls it back, so nothing cached changes. */
export function previewDueEdit(
  { api, classId }: ClassScope,
  dueId: string,
  body: Schemas['DueEditRequest'],
) {
  return unwrapResponse(
    api.POST('/classes/{classId}/dues/{dueId}/preview', {
      params: { path: { classId, dueId } },
      body,
    }),
  );
}
