import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { SummaryCard } from '@/components/card';
import { Chips } from '@/components/chips';
import { QueryView } from '@/components/query-states';
import { Footer, Screen } from '@/components/screen';
import { SummaryDetails } from '@/components/summary-details';
import { SummaryFigure } from '@/components/summary-figure';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

import { BalanceChart } from './balance-chart';
import { ClassReportSheet } from './class-report-sheet';
import { getSchoolYearsQuery, getSummaryQuery } from './queries';
import { ReportLinks } from './report-links';
import { SpendingChart } from './spending-chart';

function YearTotals({ summary }: { summary: Schemas['ReportSummary'] }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const figures = (['openingBalance', 'inflow', 'outflow'] as const).map((key) => ({
    label: t(`reports.totals.${key}`),
    amount: summary[key],
  }));
  const { name, isCurrent, endDate } = summary.schoolYear;
  const balanceLabel = isCurrent
    ? t('reports.balance')
    : t('reports.balanceOn', { day: formatDay(endDate, 'full') });
  return (
    <SummaryCard>
      <SummaryFigure label={joinDetails(balanceLabel, name)} amount={summary.closingBalance} />
      <SummaryDetails figures={figures} />
    </SummaryCard>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const scope = useClassScope();
  const { schoolYear: currentYear, permissions } = useCurrentClass();
  const [selectedYear, setSelectedYear] = useState<string>();
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  const schoolYear = selectedYear ?? currentYear;
  const years = useQuery(getSchoolYearsQuery(scope)).data ?? [];
  const query = useQuery(getSummaryQuery(scope, schoolYear));

  return (
    <Screen title={t('reports.title')}>
      {years.length > 1 && permissions.canSeeExpenses && (
        <View style={styles.years}>
          <Chips
            options={years.map(({ name, label }) => ({
              value: name,
              label: joinDetails(name, label),
            }))}
            value={schoolYear}
            onChange={setSelectedYear}
          />
        </View>
      )}
      <QueryView query={query}>
        {(summary) => (
          <>
            <YearTotals summary={summary} />
            <ReportLinks schoolYear={schoolYear} />
            <BalanceChart summary={summary} />
            <SpendingChart spending={summary.spending} />
          </>
        )}
      </QueryView>
      {query.data && permissions.canSeeExpenses && (
        <Footer>
          <Button
            icon="document-text-outline"
            label={t('reports.classReport.title')}
            onPress={() => setIsReportSheetOpen(true)}
          />
        </Footer>
      )}
      {query.data && isReportSheetOpen && (
        <ClassReportSheet
          year={query.data.schoolYear}
          onClose={() => setIsReportSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  years: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
