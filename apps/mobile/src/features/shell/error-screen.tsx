import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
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
