import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Chips } from '@/components/chips';
import { EmptyState } from '@/components/empty-state';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { Column } from '@/components/stack';
import { StaleDataNotice } from '@/components/stale-data-notice';
import { Caption } from '@/components/text';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

import { OverviewTable } from './overview-table';
import { getOverviewQuery } from './queries';
import { useSchoolYearParam } from './use-school-year-param';

const FILTERS = ['all', 'owing', 'overdue'] as const;
type Filter = (typeof FILTERS)[number];

function filterRows(rows: Schemas['OverviewRow'][], filter: Filter) {
  if (filter === 'all') return rows;
  return rows.filter((row) => (filter === 'owing' ? row.owedAmount : row.overdueAmount) > 0);
}

export function OverviewScreen() {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const schoolYear = useSchoolYearParam();
  const isCurrentYear = schoolYear === useCurrentClass().schoolYear;
  const query = useQuery(getOverviewQuery(useClassScope(), schoolYear));
  const [filter, setFilter] = useState<Filter>('all');

  function renderOverview({ dues, children }: Schemas['Overview']) {
    if (dues.length === 0) {
      const action = {
        label: t('reports.overview.addDue'),
        onPress: () => router.push('/due/new'),
      };
      return (
        <EmptyState
          icon="grid-outline"
          title={t('reports.overview.emptyTitle')}
          message={t('reports.overview.emptyMessage')}
          action={isCurrentYear ? action : undefined}
        />
      );
    }
    const rows = filterRows(children, filter);
    const owed = formatAmount(sumAmounts(children.map((row) => row.owedAmount)));
    const overdueAmount = sumAmounts(children.map((row) => row.overdueAmount));
    return (
      <>
        <Column style={styles.header}>
          <StaleDataNotice query={query} />
          <Chips
            options={FILTERS.map((value) => ({
              value,
              label: `${t(`reports.overview.filters.${value}`)} ${filterRows(children, value).length}`,
            }))}
            value={filter}
            onChange={setFilter}
          />
          <Caption>
            {overdueAmount > 0
              ? t('reports.overview.totals', { owed, overdue: formatAmount(overdueAmount) })
              : t('reports.overview.owedTotal', { owed })}
          </Caption>
        </Column>
        {rows.length > 0 ? (
          <OverviewTable dues={dues} rows={rows} onRefresh={query.refetch} />
        ) : (
          <EmptyState
            icon="checkmark-done"
            title={t('reports.overview.noArrearsTitle')}
            message={t('reports.overview.noArrearsMessage')}
          />
        )}
      </>
    );
  }

  return (
    <Screen title={joinDetails(t('reports.overview.title'), schoolYear)}>
      <QueryGate query={query}>{renderOverview}</QueryGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
