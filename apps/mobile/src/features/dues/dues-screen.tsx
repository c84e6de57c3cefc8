import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/action-sheet';
import type { ButtonProps } from '@/components/button';
import { Chips } from '@/components/chips';
import { QueryList } from '@/components/query-states';
import { TabScreen } from '@/components/screen';
import { isPayable, sumBasket } from '@/features/basket/basket-items';
import { useBasketItems } from '@/features/basket/use-basket-items';
import { useClassScope, useCurrentClass, useIsTreasurer } from '@/features/classes/current-class';
import { getDashboardQuery } from '@/features/dashboard/queries';
import { UnsentRows } from '@/features/offline/unsent-rows';
import { useFormat } from '@/i18n/use-format';
import type { QueuedRecord } from '@/offline/records';
import { useUnsentRecords } from '@/offline/use-unsent-records';

import { DueCard } from './due-card';
import { type DueFilter, getDuesQuery } from './queries';

/** The number is left out until the whole list is loaded. */
function useFilterOption(filter: DueFilter) {
  const { t } = useTranslation();
  const { data, hasNextPage } = useInfiniteQuery(getDuesQuery(useClassScope(), filter));
  const dueCount = hasNextPage ? 0 : data?.pages.flatMap((page) => page.results).length;
  return { value: filter, label: `${t(`dues.filters.${filter}`)} ${dueCount || ''}`.trim() };
}

function useMainAction(): ButtonProps | undefined {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { role } = useCurrentClass();
  const items = useBasketItems(
    useQuery(getDashboardQuery(useClassScope())).data?.familyInstallments,
  );
  if (role === 'treasurer') return { label: t('dues.new'), onPress: () => router.push('/due/new') };

  const total = sumBasket(items.filter(isPayable));
  if (total === 0) return undefined;
  const label = t('basket.payAmount', { amount: formatAmount(total) });
  return { label, icon: 'qr-code', onPress: () => router.push('/pay') };
}

function UnsentDuesAndPayments() {
  const { t } = useTranslation();

  function listActions({ kind, id: dueId }: QueuedRecord): SheetAction[] {
    if (kind !== 'due') return [];
    const onPress = () => router.push({ pathname: '/payment/new', params: { dueId } });
    return [{ label: t('payments.record'), icon: 'add', onPress }];
  }

  return (
    <UnsentRows records={useUnsentRecords('due', 'payment', 'claim')} listActions={listActions} />
  );
}

export function DuesScreen() {
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const [filter, setFilter] = useState<DueFilter>('open');
  const query = useInfiniteQuery(getDuesQuery(useClassScope(), filter));
  const options = [
    useFilterOption('open'),
    useFilterOption('overdue'),
    { value: 'closed' as const, label: t('dues.filters.closed') },
  ];
  const emptyKey = filter === 'open' && !isTreasurer ? 'family' : filter;

  return (
    <TabScreen header={t('common.tabs.dues')} floatingButton={useMainAction()}>
      <QueryList
        query={query}
        items={query.data?.pages.flatMap((page) => page.results) ?? []}
        getKey={(due) => due.id}
        renderItem={(due) => <DueCard due={due} />}
        header={
          <>
            <Chips options={options} value={filter} onChange={setFilter} />
            {filter === 'open' && <UnsentDuesAndPayments />}
          </>
        }
        empty={{
          icon: filter === 'overdue' ? 'checkmark-done' : 'wallet-outline',
          title: t(`dues.empty.${emptyKey}.title`),
          message: t(`dues.empty.${emptyKey}.message`),
        }}
      />
    </TabScreen>
  );
}
