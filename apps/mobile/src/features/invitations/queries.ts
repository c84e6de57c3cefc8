import { queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, getClassKey } from '@/api/query-client';

export function getInvitationsQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'invitations'),
    queryFn: () =>
      unwrapResponse(api.GET('/classes/{classId}/invitations', { params: { path: { classId } } })),
  });
}
