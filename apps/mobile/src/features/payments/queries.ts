import { queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, getClassKey } from '@/api/query-client';

export function getClaimsQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'claims'),
    queryFn: () =>
      unwrapResponse(api.GET('/classes/{classId}/claims', { params: { path: { classId } } })),
  });
}

export function getUnpaidInstallmentsQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'unpaid-installments'),
    queryFn: () =>
      unwrapResponse(
        api.GET('/classes/{classId}/unpaid-installments', { params: { path: { classId } } }),
      ),
  });
}
