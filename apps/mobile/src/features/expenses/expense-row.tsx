import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/badge';
import { Row } from '@/components/row';
import { Column } from '@/components/stack';
import { Amount, Caption, type TextProps } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

import { CATEGORY_TILES } from './categories';

type Expense = Schemas['Expense'];

export function VoidedBadge() {
  const { t } = useTranslation();
  return <Badge label={t('expenses.voided')} icon="ban-outline" tone="neutral" />;
}

export function ExpenseAmount({ expense, ...text }: TextProps & { expense: Expense }) {
  return (
    <Amount
      {...text}
      value={-expense.amount}
      color={expense.voided ? 'secondaryText' : 'text'}
      style={expense.voided && styles.voidedAmount}
    />
  );
}

export function ExpenseRow({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const attachmentCount = expense.attachments.length;
  const details = joinDetails(
    formatDay(expense.date, 'short'),
    attachmentCount > 0
      ? t('expenses.attachmentCount', { count: attachmentCount })
      : t(`expenses.categories.${expense.category}`),
  );
  return (
    <Row
      leading={<IconTile {...CATEGORY_TILES[expense.category]} />}
      title={expense.title}
      subtitle={
        <Column gap="xs" align="flex-start">
          <Caption>{details}</Caption>
          {expense.voided && <VoidedBadge />}
        </Column>
      }
      trailing={<ExpenseAmount expense={expense} />}
      onPress={() =>
        router.push({ pathname: '/expense/[expenseId]', params: { expenseId: expense.id } })
      }
    />
  );
}

const styles = StyleSheet.create({ voidedAmount: { textDecorationLine: 'line-through' } });
