import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, CURSOR_PAGING, getClassKey } from '@/api/query-client';

export function getAnnouncementsQuery({ api, classId }: ClassScope) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'announcements'),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/announcements', {
          params: { path: { classId }, query: { cursor } },
        }),
      ),
  });
}

export function getAnnouncementQuery({ api, classId }: ClassScope, announcementId: string) {
  return queryOptions({
    queryKey: getClassKey(classId, 'announcement', announcementId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/classes/{classId}/announcements/{announcementId}', {
          params: { path: { classId, announcementId } },
        }),
      ),
  });
}

export function getCommentsQuery({ api, classId }: ClassScope, announcementId: string) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'announcement', announcementId, 'comments'),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/announcements/{announcementId}/comments', {
          params: { path: { classId, announcementId }, query: { cursor } },
        }),
      ),
  });
}
