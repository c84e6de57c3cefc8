import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Button } from '@/components/button';
import { SummaryCard } from '@/components/card';
import { QueryList } from '@/components/query-states';
import { Footer, Screen } from '@/components/screen';
import { SummaryFigure } from '@/components/summary-figure';
import { useClassScope, useIsTreasurer } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';

import { EntryRow, VoidedBadge } from './entry-row';
import { IncomeSheet } from './income-sheet';
import { getBalanceQuery, getIncomesQuery } from './queries';

function IncomeRow({ income }: { income: Schemas['Income'] }) {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormat();
  const isTreasurer = useIsTreasurer();
  const write = useWrite();
  const voiding = {
    label: t('ledger.incomes.void'),
    message: t('ledger.incomes.voidMessage', { amount: formatAmount(income.amount) }),
    save: (reason: string) =>
      write('post', '/classes/{classId}/incomes/{incomeId}/void', {
        ids: { incomeId: income.id },
        body: { reason },
      }),
  };
  return (
    <EntryRow
      icon="trending-up-outline"
      tone="success"
      title={income.title}
      subtitle={formatDay(income.date)}
      amount={income.amount}
      isCancelled={income.voided}
      badge={income.voided && <VoidedBadge />}
      reason={income.voidReason}
      voiding={isTreasurer && !income.voided && voiding}
    />
  );
}

function IncomeTotal() {
  const { t } = useTranslation();
  const balance = useQuery(getBalanceQuery(useClassScope())).data;
  if (!balance) return null;
  return (
    <SummaryCard>
      <SummaryFigure
        label={t('ledger.incomes.total')}
        amount={balance.incomes}
        caption={t('ledger.incomes.totalHint')}
      />
    </SummaryCard>
  );
}

export function IncomesScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getIncomesQuery(useClassScope()));
  const isTreasurer = useIsTreasurer();
  const [isAdding, setIsAdding] = useState(false);
  const incomes = query.data?.pages.flatMap((page) => page.results) ?? [];
  return (
    <Screen title={t('ledger.incomes.title')}>
      <QueryList
        query={query}
        layout="rows"
        items={incomes}
        getKey={(income) => income.id}
        renderItem={(income) => <IncomeRow key={income.id} income={income} />}
        header={incomes.length > 0 && <IncomeTotal />}
        empty={{
          icon: 'trending-up-outline',
          title: t('ledger.incomes.emptyTitle'),
          message: t('ledger.incomes.emptyMessage'),
        }}
      />
      {isTreasurer && (
        <Footer>
          <Button icon="add" label={t('ledger.incomes.add')} onPress={() => setIsAdding(true)} />
        </Footer>
      )}
      {isAdding && <IncomeSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
