import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, CURSOR_PAGING, getClassKey } from '@/api/query-client';
import type { Schemas } from '@/api/types';
import type { Option } from '@/components/chips';

export type Child = Schemas['Child'];

export function getChildrenQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'children'),
    queryFn: () =>
      unwrapResponse(api.GET('/classes/{classId}/children', { params: { path: { classId } } })),
  });
}

export function getChildAccountQuery({ api, classId }: ClassScope, childId: string) {
  return queryOptions({
    queryKey: getClassKey(classId, 'child-account', childId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/classes/{classId}/children/{childId}/account', {
          params: { path: { classId, childId } },
        }),
      ),
  });
}

export function getChildDuesQuery({ api, classId }: ClassScope, childId: string) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'child-dues', childId),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/children/{childId}/dues', {
          params: { path: { classId, childId }, query: { cursor } },
        }),
      ),
  });
}

export function getChildPaymentsQuery({ api, classId }: ClassScope, childId: string) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'child-payments', childId),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/children/{childId}/payments', {
          params: { path: { classId, childId }, query: { cursor } },
        }),
      ),
  });
}

export function listGuardianNames(child: Child): string[] {
  return child.links.filter((link) => link.approved).map((link) => link.displayName);
}

/** Return the active children, and the child with `selectedId` even after leaving the class. */
export function listChildOptions(children: Child[], selectedId?: string): Option<string>[] {
  return children
    .filter(({ id, active }) => active || id === selectedId)
    .map(({ id, name }) => ({ value: id, label: name }));
}
