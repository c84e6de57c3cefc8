import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { RowContent } from '@/components/row';
import { IconTile } from '@/components/tile';
import { useAction } from '@/lib/use-action';
import { useAdapters } from '@/services/provider';

import { getPushPermissionQuery } from './queries';

/** Shown while the system blocks the app's notifications. */
export function PushBanner() {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const { runAction } = useAction();
  const { data: permission, refetch } = useQuery(getPushPermissionQuery(push));
  if (!permission || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  async function enablePush() {
    await (isDenied ? push.openSettings() : push.requestPermission());
    await refetch();
  }

  return (
    <Card>
      <RowContent
        leading={<IconTile icon="notifications-off-outline" tone="warning" />}
        title={t('notifications.push.disabled')}
        subtitle={t('notifications.push.reason')}
      />
      <Button
        variant="tonal"
        label={isDenied ? t('notifications.push.openSettings') : t('notifications.push.enable')}
        onPress={() => runAction(enablePush)}
      />
    </Card>
  );
}
