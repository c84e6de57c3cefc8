import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { isFailed } from '@/offline/records';
import { useAllUnsentRecords } from '@/offline/use-unsent-records';

/** Leads to the unsent records while there are any. */
export function UnsentNotice() {
  const { t } = useTranslation();
  const records = useAllUnsentRecords();
  const failedCount = records.filter(isFailed).length;
  if (records.length === 0) return null;
  return (
    <Notice
      tone={failedCount > 0 ? 'danger' : 'info'}
      icon={failedCount > 0 ? 'alert-circle-outline' : 'cloud-upload-outline'}
      message={
        failedCount > 0
          ? t('offline.failedCount', { count: failedCount })
          : t('offline.pendingCount', { count: records.length })
      }
      onPress={() => router.push('/unsent')}
    />
  );
}
