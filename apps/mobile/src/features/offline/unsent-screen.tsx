import { useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { GroupLabel } from '@/components/section';
import { Caption } from '@/components/text';
import { useCurrentClass } from '@/features/classes/current-class';
import { getClassesQuery } from '@/features/classes/queries';
import { groupBy } from '@/lib/collections';
import { goBack } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { isFailed, type QueuedRecord } from '@/offline/records';
import { useAllUnsentRecords } from '@/offline/use-unsent-records';
import { useServices } from '@/services/provider';

import { UnsentRows } from './unsent-rows';

export function UnsentScreen() {
  const { t } = useTranslation();
  const { api, queue } = useServices();
  const currentClassId = useCurrentClass().id;
  const classes = useQuery(getClassesQuery(api)).data;
  const records = useAllUnsentRecords();

  function getGroupLabel(record: QueuedRecord): string {
    const schoolClass = classes?.find(({ id }) => id === record.classId);
    const className = schoolClass?.label ?? t('offline.formerClass');
    return joinDetails(
      t(isFailed(record) ? 'offline.groups.failed' : 'offline.groups.pending'),
      record.classId !== currentClassId && className,
    );
  }

  const failedFirst = [...records.filter(isFailed), ...records.filter((item) => !isFailed(item))];
  return (
    <Screen title={t('offline.title')}>
      <ScrollBody onRefresh={queue.sendPending}>
        {records.length === 0 ? (
          <EmptyState
            icon="cloud-done-outline"
            title={t('offline.empty.title')}
            message={t('offline.empty.message')}
            action={{ label: t('common.back'), onPress: goBack }}
          />
        ) : (
          <Caption>{t('offline.introduction')}</Caption>
        )}
        {groupBy(failedFirst, getGroupLabel).map(([label, groupRecords]) => (
          <Fragment key={label}>
            <GroupLabel>{label}</GroupLabel>
            <UnsentRows records={groupRecords} />
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
