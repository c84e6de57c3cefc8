import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useCurrentClass } from '@/features/classes/current-class';

/** Tells a parent why no child's dues are shown, or why one child's are missing. */
export function ChildLinkNotice() {
  const { t } = useTranslation();
  const { role, ownChildren, pendingChildCount } = useCurrentClass();
  if (pendingChildCount > 0) {
    return <Notice tone="info" icon="hourglass-outline" message={t('dashboard.linkPending')} />;
  }
  if (role !== 'parent' || ownChildren.length > 0) return null;
  return (
    <Notice tone="info" message={t('dashboard.noChild')} onPress={() => router.push('/join')} />
  );
}
