import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CLASSES_KEY } from '@/api/query-client';
import type { SchoolClass } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { useToast } from '@/components/toast';
import { useOpenClass } from '@/features/classes/current-class';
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

  async function markRead(notificationId: string) {
    await write('post', '/notifications/{notificationId}/read', { ids: { notificationId } });
    await queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
  }

  return ({ notificationId, classId, kind, recordId }: NotificationTarget): void => {
    const classes = queryClient.getQueryData<SchoolClass[]>(CLASSES_KEY) ?? [];
    const schoolClass = classes.find(({ id }) => id === classId);
    if (!schoolClass) return showToast(t('common.notFound.message'), 'error');

    const { selectedClassId } = preferences.getState();
    const currentClass = classes.find(({ id }) => id === selectedClassId) ?? classes[0];
    if (schoolClass !== currentClass) openClass(classId);
    router.push(getKindDetails(kind).getRoute(recordId, schoolClass));
    // Without a connection the record opens from the cache, and the notification stays unread.
    markRead(notificationId).catch(() => undefined);
  };
}
