import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/notice';
import { isFailed, type QueuedRecord } from '@/offline/records';
import { useAllUnsentRecords } from '@/offline/use-unsent-records';
import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

function UnsentNotice({ records }: { records: QueuedRecord[] }) {
  const { t } = useTranslation();
  const failedCount = records.filter(isFailed).length;
  const openList = () => router.push('/unsent');
  if (failedCount > 0) {
    const message = t('offline.failedCount', { count: failedCount });
    return <Notice tone="danger" message={message} onPress={openList} />;
  }
  const message = t('offline.pendingCount', { count: records.length });
  return <Notice tone="info" icon="cloud-upload-outline" message={message} onPress={openList} />;
}

/** Puts a link to the unsent records above `children` while there are any. */
export function UnsentNoticeLayout({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const records = useAllUnsentRecords();
  const hasNotice = records.length > 0;
  return (
    <View style={styles.layout}>
      {hasNotice && (
        <View style={[styles.notice, { paddingTop: insets.top + spacing.xs }]}>
          <UnsentNotice records={records} />
        </View>
      )}
      <SafeAreaInsetsContext value={hasNotice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  layout: { flex: 1, backgroundColor: colors.page },
  notice: { paddingHorizontal: spacing.lg },
}));
