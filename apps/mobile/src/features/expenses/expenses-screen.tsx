import { useInfiniteQuery } from '@tanstack/react-query';
import { format } from 'date-fns';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/button';
import { RowSegment } from '@/components/card';
import { Chips } from '@/components/chips';
import type { EmptyStateProps } from '@/components/empty-state';
import { QueryList } from '@/components/query-states';
import { TabScreen } from '@/components/screen';
import { GroupLabel } from '@/components/section';
import { useClassScope, useCurrentClass, useIsTreasurer } from '@/features/classes/current-class';
import { UploadProgress } from '@/features/files/upload-progress';
import { UnsentRow } from '@/features/offline/unsent-rows';
import { useFormat } from '@/i18n/use-format';
import { DATE_LOCALES, parseDay } from '@/lib/dates';
import { useUnsentRecords } from '@/offline/use-unsent-records';
import { spacing } from '@/theme/tokens';

import { ExpenseRow } from './expense-row';
import { ExpenseSearch } from './expense-search';
import { buildListItems, type ExpenseListItem } from './list-items';
import { type ExpenseFilter, getExpensesQuery } from './queries';
import { SpendingCard } from './spending-card';

function ListItem({ item }: { item: ExpenseListItem }) {
  const locale = DATE_LOCALES[useFormat().language];
  return (
    <View style={item.isLast && styles.monthEnd}>
      {item.isFirst && (
        <View style={styles.monthLabel}>
          <GroupLabel>{format(parseDay(item.month), 'LLLL yyyy', { locale })}</GroupLabel>
        </View>
      )}
      <RowSegment isFirst={item.isFirst} isLast={item.isLast}>
        {'expense' in item ? (
          <ExpenseRow expense={item.expense} />
        ) : (
          <>
            <UnsentRow key={item.id} record={item.record} />
            {item.record.files.map((file) => (
              <UploadProgress key={file.id} file={file} style={styles.progress} />
            ))}
          </>
        )}
      </RowSegment>
    </View>
  );
}

function useEmptyState(isFiltered: boolean): EmptyStateProps {
  const { t } = useTranslation();
  const audience = useIsTreasurer() ? 'treasurer' : 'family';
  const key = isFiltered ? 'search' : audience;
  return {
    icon: isFiltered ? 'search' : 'receipt-outline',
    title: t(`expenses.empty.${key}.title`),
    message: t(`expenses.empty.${key}.message`),
  };
}

function ExpenseList() {
  const { t } = useTranslation();
  const scope = useClassScope();
  const isTreasurer = useIsTreasurer();
  const currentYear = useCurrentClass().schoolYear;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [filter, setFilter] = useState<ExpenseFilter>({});
  const query = useInfiniteQuery(getExpensesQuery(scope, filter));
  // The year chips must stay on screen while another year loads.
  const schoolYears = useInfiniteQuery(getExpensesQuery(scope)).data?.pages[0]?.summary
    ?.schoolYears;
  const unsentRecords = useUnsentRecords('expense');

  const isFiltered = !!(filter.search || filter.category);
  const summary = query.data?.pages[0]?.summary;
  const expenses = query.data?.pages.flatMap((page) => page.results) ?? [];
  const updateFilter = (change: ExpenseFilter) => setFilter((old) => ({ ...old, ...change }));

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    updateFilter({ search: undefined, category: undefined });
  }

  const actions = (
    <>
      <IconButton
        label={isSearchOpen ? t('expenses.closeSearch') : t('expenses.search')}
        icon={isSearchOpen ? 'close' : 'search'}
        onPress={toggleSearch}
      />
      <IconButton
        label={t('expenses.reports')}
        icon="stats-chart-outline"
        onPress={() => router.push('/reports')}
      />
    </>
  );
  const header = (
    <>
      {isSearchOpen && <ExpenseSearch category={filter.category} onChange={updateFilter} />}
      {schoolYears && schoolYears.length > 1 && (
        <Chips
          options={schoolYears.map((year) => ({ value: year, label: year }))}
          value={filter.schoolYear ?? currentYear}
          onChange={(year) => updateFilter({ schoolYear: year === currentYear ? undefined : year })}
        />
      )}
      {!isSearchOpen && summary && <SpendingCard summary={summary} />}
    </>
  );
  const addButton = { label: t('expenses.add'), onPress: () => router.push('/expense/new') };

  return (
    <TabScreen
      header={t('common.tabs.expenses')}
      actions={actions}
      floatingButton={isTreasurer ? addButton : undefined}
    >
      <QueryList
        query={query}
        layout="plain"
        items={buildListItems(expenses, isFiltered || filter.schoolYear ? [] : unsentRecords)}
        getKey={(item) => item.id}
        renderItem={(item) => <ListItem item={item} />}
        header={header}
        empty={useEmptyState(isFiltered)}
      />
    </TabScreen>
  );
}

/** The tab can be switched off while it is open, or be reached by a link. */
export function ExpensesScreen() {
  return useCurrentClass().permissions.canSeeExpenses ? <ExpenseList /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  monthLabel: { paddingBottom: spacing.sm },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  monthEnd: { paddingBottom: spacing.md },
});
