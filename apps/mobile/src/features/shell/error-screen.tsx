import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useAdapters } from '@/services/provider';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportError } = useAdapters();
  useEffect(() => reportError?.(error), [error, reportError]);
  return (
    <Screen title="Skarbik" hasBackButton={false}>
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
      />
    </Screen>
  );
}
