import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { SummaryCard } from '@/components/card';
import { SummaryDetails } from '@/components/summary-details';
import { SummaryFigure } from '@/components/summary-figure';

interface BalanceCardProps {
  balance: Schemas['Balance'];
  outstandingAmount: number;
}

export function BalanceCard({ balance, outstandingAmount }: BalanceCardProps) {
  const { t } = useTranslation();
  const figures = [
    { label: t('dashboard.inflow'), amount: balance.inflow },
    { label: t('dashboard.outflow'), amount: balance.outflow },
    { label: t('dashboard.outstanding'), amount: outstandingAmount },
  ];
  return (
    <SummaryCard>
      <SummaryFigure
        label={t('dashboard.balance')}
        amount={balance.total}
        caption={balance.total < 0 ? t('dashboard.negativeBalance') : undefined}
      />
      <SummaryDetails figures={figures} />
    </SummaryCard>
  );
}
