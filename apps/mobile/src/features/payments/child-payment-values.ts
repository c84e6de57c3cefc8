import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { useFormat } from '@/i18n/use-format';
import { parseAmountOrZero, sumAmounts } from '@/lib/money';
import { createAmountSchema } from '@/lib/schemas';

import { type Debt, getOwedAmount, listDefaultInstallmentIds } from './debts';

export function createChildPaymentSchema(t: TFunction) {
  return z.object({
    childId: z.string().min(1, t('payments.errors.noChild')),
    installmentIds: z.array(z.string()),
    amount: createAmountSchema(t),
  });
}

export type ChildPaymentValues = z.input<ReturnType<typeof createChildPaymentSchema>>;

export interface PaymentsFormValues {
  payments: ChildPaymentValues[];
}

export function sumTypedAmounts(payments: { amount: string }[]): number {
  return sumAmounts(payments.map(({ amount }) => parseAmountOrZero(amount)));
}

/** The returned function pays `installmentIds` in full. They default to the route's `dueId`. */
export function useBuildChildPayment(debts: Debt[]) {
  const { formatAmountInput } = useFormat();
  const { dueId } = useLocalSearchParams<{ dueId?: string }>();
  return (
    childId = '',
    installmentIds = listDefaultInstallmentIds(debts, childId, dueId),
  ): ChildPaymentValues => {
    const amount = getOwedAmount(debts, childId, installmentIds);
    return { childId, installmentIds, amount: amount > 0 ? formatAmountInput(amount) : '' };
  };
}
