import { router } from 'expo-router';
import { usePreventRemoveContext } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { CLASSES_KEY } from '@/api/query-client';
import type { SchoolClass } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { useToast } from '@/components/toast';
import { findCurrentClass, useOpenClass } from '@/features/classes/current-class';
import { useServices } from '@/services/provider';

import { getKindDetails } from './kinds';
import { NOTIFICATIONS_KEY } from './queries';

export interface NotificationTarget {
  notificationId: string;
  classId: string;
  kind: string;
  recordId: string;
}

/** Shows what a notification is about, in its own class, and marks it as read. */
export function useOpenNotification() {
  const { t } = useTranslation();
  const { preferences, queryClient } = useServices();
  const openClass = useOpenClass();
  const showToast = useToast();
  const write = useWrite();
  const { preventedRoutes } = usePreventRemoveContext();
  const hasUnsavedInput = Object.values(preventedRoutes).some((route) => route.preventRemove);

  async function markRead(notificationId: string) {
    await write('post', '/notifications/{notificationId}/read', { ids: { notificationId } });
    await queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
  }

  return ({ notificationId, classId, kind, recordId }: NotificationTarget): void => {
    const classes = queryClient.getQueryData<SchoolClass[]>(CLASSES_KEY) ?? [];
    const schoolClass = classes.find(({ id }) => id === classId);
    if (!schoolClass) return showToast(t('common.notFound.message'), 'error');

    if (schoolClass !== findCurrentClass(classes, preferences.getState().selectedClassId)) {
      // Switching unmounts the current class's screens, which bypasses their discard guards.
      if (hasUnsavedInput) return showToast(t('notifications.unsavedForm'), 'error');
      openClass(classId);
    }
    router.push(getKindDetails(kind).getRoute(recordId, schoolClass));
    // Without a connection the record opens from the cache, and the notification stays unread.
    markRead(notificationId).catch(() => undefined);
  };
}
