import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { SummaryCard } from '@/components/card';
import { Column, Inline } from '@/components/stack';
import { SummaryFigure } from '@/components/summary-figure';
import { Amount, Text } from '@/components/text';
import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

interface BalanceCardProps {
  balance: Schemas['Balance'];
  outstandingAmount: number;
}

export function BalanceCard({ balance, outstandingAmount }: BalanceCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <Inline justify="space-between" gap="sm" wrap style={styles.figures}>
        {figures.map(({ label, amount }) => (
          <Column key={label} gap="none">
            <Text variant="caption" color="onSummarySecondary">
              {label}
            </Text>
            <Amount value={amount} variant="captionStrong" color="onSummary" />
          </Column>
        ))}
      </Inline>
    </SummaryCard>
  );
}

const useStyles = createStyles((colors) => ({
  figures: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.summaryDivider },
}));
