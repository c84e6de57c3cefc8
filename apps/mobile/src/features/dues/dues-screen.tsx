import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/button';
import { Chips } from '@/components/chips';
import { QueryList } from '@/components/query-states';
import { TabScreen } from '@/components/screen';
import { isPayable, listBasketItems, sumBasket } from '@/features/basket/basket-items';
import { useClassScope, useCurrentClass, useIsTreasurer } from '@/features/classes/current-class';
import { getDashboardQuery } from '@/features/dashboard/queries';
import { useFormat } from '@/i18n/use-format';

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
  const { role, ownChildren } = useCurrentClass();
  const installments = useQuery(getDashboardQuery(useClassScope())).data?.familyInstallments ?? [];
  if (role === 'treasurer') return { label: t('dues.new'), onPress: () => router.push('/due/new') };

  const total = sumBasket(listBasketItems(installments, ownChildren).filter(isPayable));
  if (total === 0) return undefined;
  const label = t('basket.payAmount', { amount: formatAmount(total) });
  return { label, icon: 'qr-code', onPress: () => router.push('/pay') };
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
        header={<Chips options={options} value={filter} onChange={setFilter} />}
        empty={{
          icon: filter === 'overdue' ? 'checkmark-done' : 'wallet-outline',
          title: t(`dues.empty.${emptyKey}.title`),
          message: t(`dues.empty.${emptyKey}.message`),
        }}
      />
    </TabScreen>
  );
}
