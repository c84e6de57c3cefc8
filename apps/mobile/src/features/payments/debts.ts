import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import type { QueryState } from '@/components/query-states';
import { type Child, getChildrenQuery } from '@/features/children/queries';
import { useClassScope } from '@/features/classes/current-class';
import { sumAmounts } from '@/lib/money';

import { getUnpaidInstallmentsQuery } from './queries';

/** What one child still owes on one installment. */
export type Debt = Schemas['Debt'] & { installment: Schemas['InstallmentLabel'] };

export interface ClassDebts {
  children: Child[];
  /** Oldest first. */
  debts: Debt[];
}

/** Everything that a form for recording money needs. */
export function useClassDebts(): QueryState<ClassDebts> {
  const scope = useClassScope();
  const childrenQuery = useQuery(getChildrenQuery(scope));
  const unpaidQuery = useQuery(getUnpaidInstallmentsQuery(scope));
  const children = childrenQuery.data;
  const debts = unpaidQuery.data?.flatMap(({ installment, debts }) =>
    debts.map((debt) => ({ ...debt, installment })),
  );
  return {
    data: children && debts && { children, debts },
    error: childrenQuery.error ?? unpaidQuery.error,
    isPaused: childrenQuery.isPaused || unpaidQuery.isPaused,
    dataUpdatedAt: unpaidQuery.dataUpdatedAt,
    refetch: () => Promise.all([childrenQuery.refetch(), unpaidQuery.refetch()]),
  };
}

export function sumDebts(debts: Debt[]): number {
  return sumAmounts(debts.map((debt) => debt.remainingAmount));
}

/** Return what stays owed after `payment`, which covers its installments oldest first, as on the server. */
export function subtractPayment(debts: Debt[], payment: Schemas['PaymentInputRequest']): Debt[] {
  let unallocatedAmount = payment.amount;
  return debts.flatMap((debt) => {
    const isCovered =
      debt.childId === payment.childId && payment.installmentIds.includes(debt.installment.id);
    if (!isCovered) return debt;
    const paidAmount = Math.min(unallocatedAmount, debt.remainingAmount);
    unallocatedAmount -= paidAmount;
    const remainingAmount = debt.remainingAmount - paidAmount;
    return remainingAmount > 0 ? { ...debt, remainingAmount } : [];
  });
}

export function filterUnclaimed(debts: Debt[], childId: string): Debt[] {
  return debts.filter((debt) => debt.childId === childId && !debt.claimId);
}

/** Return the child's unclaimed installments of `dueId`, or else of every open due. */
export function listDefaultInstallmentIds(debts: Debt[], childId: string, dueId?: string) {
  return filterUnclaimed(debts, childId)
    .map((debt) => debt.installment)
    .filter((installment) =>
      dueId ? installment.dueId === dueId : installment.dueStatus === 'open',
    )
    .map((installment) => installment.id);
}

export function getOwedAmount(debts: Debt[], childId: string, installmentIds: string[]): number {
  const childDebts = filterUnclaimed(debts, childId);
  return sumDebts(childDebts.filter((debt) => installmentIds.includes(debt.installment.id)));
}
