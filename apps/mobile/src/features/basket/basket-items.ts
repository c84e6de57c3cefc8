import type { Schemas } from '@/api/types';
import { sumAmounts } from '@/lib/money';

/** What one of the user's children still owes on one installment. */
export interface BasketItem {
  key: string;
  installment: Schemas['InstallmentLabel'];
  child: Schemas['OwnChild'];
  amount: number;
  claimId: string | null;
}

/** Keeps the server's order, which is by date. */
export function listBasketItems(
  installments: Schemas['UnpaidInstallment'][],
  ownChildren: Schemas['OwnChild'][],
): BasketItem[] {
  return installments.flatMap(({ installment, debts }) =>
    ownChildren.flatMap((child) => {
      const debt = debts.find(({ childId }) => childId === child.id);
      if (!debt) return [];
      const key = `${installment.id}:${child.id}`;
      return { key, installment, child, amount: debt.remainingAmount, claimId: debt.claimId };
    }),
  );
}

export function isPayable(item: BasketItem): boolean {
  return item.claimId === null;
}

export function sumBasket(items: BasketItem[]): number {
  return sumAmounts(items.map((item) => item.amount));
}
