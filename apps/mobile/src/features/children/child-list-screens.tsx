/** The full, paged lists of a child's account, which itself shows only the newest items. */
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, type QueryState } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { useClassScope } from '@/features/classes/current-class';
import { AccountPaymentRow } from '@/features/payments/account-payment-row';
import { joinDetails } from '@/lib/text';

import { AccountDueRow } from './account-due-row';
import { getChildAccountQuery, getChildDuesQuery, getChildPaymentsQuery } from './queries';

const useChildId = () => useLocalSearchParams<{ childId: string }>().childId;

interface ChildListScreenProps<Item> {
  title: string;
  query: QueryState<{ pages: { results: Item[] }[] }>;
  renderItem: (item: Item) => ReactElement;
}

function ChildListScreen<Item extends { id: string }>(props: ChildListScreenProps<Item>) {
  const { title, query, renderItem } = props;
  const { t } = useTranslation();
  const account = useQuery(getChildAccountQuery(useClassScope(), useChildId())).data;
  return (
    <Screen title={joinDetails(title, account?.summary.childName)}>
      <QueryList
        query={query}
        layout="rows"
        items={query.data?.pages.flatMap((page) => page.results) ?? []}
        getKey={(item) => item.id}
        renderItem={renderItem}
        empty={{
          icon: 'wallet-outline',
          title: t('children.account.emptyTitle'),
          message: t('children.account.emptyMessage'),
        }}
      />
    </Screen>
  );
}

export function ChildDuesScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getChildDuesQuery(useClassScope(), useChildId()));
  return (
    <ChildListScreen
      title={t('common.tabs.dues')}
      query={query}
      renderItem={(due) => <AccountDueRow due={due} />}
    />
  );
}

export function ChildPaymentsScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getChildPaymentsQuery(useClassScope(), useChildId()));
  return (
    <ChildListScreen
      title={t('payments.title')}
      query={query}
      renderItem={(payment) => <AccountPaymentRow key={payment.id} payment={payment} />}
    />
  );
}
