import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { useClassScope } from '@/features/classes/current-class';
import { DueCard } from '@/features/dues/due-card';
import { joinDetails } from '@/lib/text';

import { getClosedDuesQuery } from './queries';
import { useSchoolYearParam } from './use-school-year-param';

export function ClosedDuesScreen() {
  const { t } = useTranslation();
  const schoolYear = useSchoolYearParam();
  const query = useInfiniteQuery(getClosedDuesQuery(useClassScope(), schoolYear));
  return (
    <Screen title={joinDetails(t('reports.closedDues.title'), schoolYear)}>
      <QueryList
        query={query}
        items={query.data?.pages.flatMap((page) => page.results) ?? []}
        getKey={(due) => due.id}
        renderItem={(due) => <DueCard due={due} />}
        empty={{
          icon: 'archive-outline',
          title: t('reports.closedDues.emptyTitle'),
          message: t('reports.closedDues.emptyMessage'),
        }}
      />
    </Screen>
  );
}
