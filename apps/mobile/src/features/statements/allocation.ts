/** Fits a share of a transfer to what a child owes. */
import { type Debt, subtractPayment, sumDebts } from '@/features/payments/debts';

import { type Share, toPaymentInput } from './review';

/** Return what stays owed once `shares` have paid their installments, oldest first. */
export function subtractShares(debts: Debt[], shares: Share[]): Debt[] {
  return shares.map(toPaymentInput).reduce(subtractPayment, debts);
}

/** Prefer one installment of exactly `amount`, and otherwise the oldest that it reaches. */
export function suggestInstallmentIds(childDebts: Debt[], amount: number): string[] {
  const openDebts = childDebts.filter((debt) => debt.installment.dueStatus === 'open');
  const equalDebt = openDebts.find((debt) => debt.remainingAmount === amount);
  const debts = equalDebt
    ? [equalDebt]
    : openDebts.filter((_, index) => sumDebts(openDebts.slice(0, index)) < amount);
  return debts.map((debt) => debt.installment.id);
}

export function allocateAmount(
  childDebts: Debt[],
  installmentIds: string[],
  amount: number,
): Pick<Share, 'installments' | 'amount' | 'creditAmount'> {
  const debts = childDebts.filter((debt) => installmentIds.includes(debt.installment.id));
  return {
    installments: debts.map((debt) => debt.installment),
    amount,
    creditAmount: Math.max(0, amount - sumDebts(debts)),
  };
}
