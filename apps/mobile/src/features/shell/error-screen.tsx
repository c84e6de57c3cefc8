import { onlineManager } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useAdapters, useServices } from '@/services/provider';

import { SchemeProvider } from './scheme-provider';

/** Replaces the root layout, so none of that layout's providers is above it. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportError } = useAdapters();
  const { queryClient } = useServices();
  useEffect(() => reportError?.(error), [error, reportError]);

  async function reloadScreen() {
    // A cached response that caused the error would cause it again before it could be refetched.
    if (onlineManager.isOnline()) await queryClient.resetQueries();
    await retry();
  }

  return (
    <SchemeProvider>
      <Screen title="Skarbik" hasBackButton={false}>
        <EmptyState
          icon="warning-outline"
          tone="warning"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: reloadScreen }}
        />
      </Screen>
    </SchemeProvider>
  );
}
