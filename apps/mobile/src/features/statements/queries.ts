import { infiniteQueryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, CURSOR_PAGING, getClassKey } from '@/api/query-client';

export function getStatementImportsQuery({ api, classId }: ClassScope) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'statements'),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/statements', {
          params: { path: { classId }, query: { cursor } },
        }),
      ),
  });
}
