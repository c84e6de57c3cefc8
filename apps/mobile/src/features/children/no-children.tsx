import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { ScrollBody } from '@/components/scroll-body';
import { useClassScope } from '@/features/classes/current-class';

import { getChildrenQuery } from './queries';

const openAddChildren = () => router.push('/children/add');

/** Replaces a form that needs at least one child. */
export function NoChildrenState() {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon="people-outline"
        title={t('children.emptyTitle')}
        message={t('children.required')}
        action={{ label: t('children.add'), icon: 'add', onPress: openAddChildren }}
      />
    </ScrollBody>
  );
}

/** Warns that a new due would bill nobody. */
export function NoChildrenNotice() {
  const { t } = useTranslation();
  const children = useQuery(getChildrenQuery(useClassScope())).data;
  if (!children || children.some(({ active }) => active)) return null;
  return (
    <Notice
      tone="warning"
      icon="people-outline"
      message={t('dues.editor.noChildren')}
      onPress={openAddChildren}
    />
  );
}
