import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';
import { formatInWarsaw, getToday, getWarsawDay } from '@/lib/dates';
import { useIsOnline } from '@/offline/device-state';

import { Notice } from './notice';
import type { QueryState } from './query-states';

/** Gives the age of data while the phone is offline or the server does not answer. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return null;

  const updatedAt = new Date(query.dataUpdatedAt);
  const day = getWarsawDay(updatedAt);
  const message = t('common.staleData', {
    day: day === getToday() ? t('common.today') : formatDay(day),
    time: formatInWarsaw(updatedAt, 'HH:mm'),
  });
  return <Notice icon="cloud-offline-outline" message={message} />;
}
