import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { PushAdapter } from '@/adapters/push';
import { type ApiClient, unwrapResponse } from '@/api/client';
import { CURSOR_PAGING } from '@/api/query-client';
import type { Language } from '@/i18n';

/** Notifications span all of the user's classes. */
export const NOTIFICATIONS_KEY = ['notifications'] as const;

/** The server words the list, so each language has its own cache entry. */
export function getNotificationsQuery(api: ApiClient, language: Language) {
  return infiniteQueryOptions({
    queryKey: [...NOTIFICATIONS_KEY, 'list', language],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/notifications', { params: { query: { cursor } } })),
    staleTime: 0,
    ...CURSOR_PAGING,
  });
}

export function getUnreadCountQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [...NOTIFICATIONS_KEY, 'unread-count'],
    queryFn: () => unwrapResponse(api.GET('/notifications/unread-count')),
  });
}

export function getNotificationPreferencesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['notification-preferences'],
    queryFn: () => unwrapResponse(api.GET('/me/notification-preferences')),
  });
}

export function getPushPermissionQuery(push: PushAdapter) {
  return queryOptions({
    queryKey: ['push-permission'],
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
}
