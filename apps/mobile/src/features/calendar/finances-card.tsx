import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/card';
import { Column, Inline } from '@/components/stack';
import { Amount, Caption } from '@/components/text';

interface FinancesCardProps {
  finances: Schemas['EventFinances'];
  children?: ReactNode;
}

export function FinancesCard({ finances, children }: FinancesCardProps) {
  const { t } = useTranslation();
  const figures = [
    { label: t('calendar.finances.collected'), amount: finances.collectedAmount },
    { label: t('calendar.finances.spent'), amount: finances.spentAmount },
    { label: t('calendar.finances.left'), amount: finances.leftAmount },
  ];
  return (
    <Card>
      <Inline justify="space-between" gap="sm" wrap>
        {figures.map(({ label, amount }) => (
          <Column key={label} gap="none" accessible>
            <Caption>{label}</Caption>
            <Amount value={amount} color={amount < 0 ? 'danger' : 'text'} />
          </Column>
        ))}
      </Inline>
      {children}
    </Card>
  );
}
