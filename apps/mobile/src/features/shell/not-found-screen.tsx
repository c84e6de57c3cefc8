import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="Skarbik">
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
