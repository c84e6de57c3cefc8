import { queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, getClassKey } from '@/api/query-client';

export function getDashboardQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'dashboard'),
    queryFn: () =>
      unwrapResponse(api.GET('/classes/{classId}/dashboard', { params: { path: { classId } } })),
  });
}
