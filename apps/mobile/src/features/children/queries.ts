import { queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, getClassKey } from '@/api/query-client';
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

export function listChildOptions(children: Child[]): Option<string>[] {
  return children
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ value: id, label: name }));
}
