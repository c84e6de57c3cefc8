import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/button';
import { Chips } from '@/components/chips';
import type { EmptyStateProps } from '@/components/empty-state';
import { GroupedRow } from '@/components/grouped-row';
import { QueryList } from '@/components/query-states';
import { TabScreen } from '@/components/screen';
import { useClassScope, useCurrentClass, useIsTreasurer } from '@/features/classes/current-class';
import { UploadProgress } from '@/features/files/upload-progress';
import { UnsentRow } from '@/features/offline/unsent-rows';
import { useFormat } from '@/i18n/use-format';
import { useUnsentRecords } from '@/offline/use-unsent-records';
import { spacing } from '@/theme/tokens';

import { ExpenseRow } from './expense-row';
import { ExpenseSearch } from './expense-search';
import { buildListItems, type ExpenseEntry } from './list-items';
import { type ExpenseFilter, getExpensesQuery } from './queries';
import { SpendingCard } from './spending-card';

function EntryRow({ entry }: { entry: ExpenseEntry }) {
  if ('expense' in entry) return <ExpenseRow expense={entry.expense} />;
  return (
    <>
      <UnsentRow key={entry.id} record={entry.record} />
      {entry.record.files.map((file) => (
        <UploadProgress key={file.id} file={file} style={styles.progress} />
      ))}
    </>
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

export function ExpensesScreen() {
  const { t } = useTranslation();
  const { language } = useFormat();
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
  const updateFilter = (change: ExpenseFilter) =>
    setFilter((previous) => ({ ...previous, ...change }));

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
        items={buildListItems(
          expenses,
          isFiltered || filter.schoolYear ? [] : unsentRecords,
          language,
        )}
        getKey={({ item }) => item.id}
        renderItem={(row) => (
          <GroupedRow position={row}>
            <EntryRow entry={row.item} />
          </GroupedRow>
        )}
        header={header}
        empty={useEmptyState(isFiltered)}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
