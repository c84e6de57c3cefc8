import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api/use-write';
import { IconButton } from '@/components/button';
import { GroupedRow } from '@/components/grouped-row';
import { QueryList } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { formatRecentDay } from '@/features/board/labels';
import { getClassesQuery } from '@/features/classes/queries';
import { useFormat } from '@/i18n/use-format';
import { groupBy } from '@/lib/collections';
import { flattenGroups } from '@/lib/grouped-items';
import { useAction } from '@/lib/use-action';
import { useServices } from '@/services/provider';

import { NotificationRow } from './notification-row';
import { PushBanner } from './push-banner';
import { getNotificationsQuery, NOTIFICATIONS_KEY } from './queries';
import { useOpenNotification } from './use-open-notification';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const format = useFormat();
  const query = useInfiniteQuery(getNotificationsQuery(api, format.language));
  const classCount = useQuery(getClassesQuery(api)).data?.length ?? 0;
  const { runAction } = useAction();
  const openNotification = useOpenNotification();
  const write = useWrite();
  const pages = query.data?.pages ?? [];
  const dayGroups = groupBy(
    pages.flatMap((page) => page.results),
    ({ createdAt }) => formatRecentDay(createdAt, 'long', t, format),
  );
  const unreadCount = pages[0]?.unreadCount ?? 0;

  async function markAllRead() {
    await write('post', '/notifications/read-all');
    void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
  }

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <IconButton
          label={t('notifications.settings.title')}
          icon="settings-outline"
          onPress={() => router.push('/notification-settings')}
        />
      }
    >
      <QueryList
        query={query}
        layout="plain"
        items={flattenGroups(dayGroups)}
        getKey={({ item }) => item.id}
        renderItem={(row) => (
          <GroupedRow position={row}>
            <NotificationRow
              notification={row.item}
              showsClass={classCount > 1}
              onPress={() => openNotification({ ...row.item, notificationId: row.item.id })}
            />
          </GroupedRow>
        )}
        header={
          <>
            <PushBanner />
            {unreadCount > 0 && (
              <Section
                title={t('notifications.unreadCount', { count: unreadCount })}
                action={{
                  label: t('notifications.markAllRead'),
                  onPress: () => runAction(markAllRead),
                }}
              />
            )}
          </>
        }
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </Screen>
  );
}
