import type { Schemas } from '@/api/types';
import { sumAmounts } from '@/lib/money';

import type { Decision, Share } from './review';

/** A record in the ledger that a transfer may stand for. */
export interface LinkCandidate {
  id: string;
  date: string;
  amount: number;
  decision: Extract<Decision, { shares: Share[] }>;
}

/** A claim for one child may have any amount, since booking corrects it to `transferAmount`. */
export function listClaimCandidates(
  claims: Schemas['Claim'][],
  childId: string,
  transferAmount: number,
): LinkCandidate[] {
  return claims.flatMap(({ id, payments }) => {
    const ownPayment = payments.find((payment) => payment.childId === childId);
    const amount = sumAmounts(payments.map((payment) => payment.amount));
    const isForOneChild = payments.length === 1;
    if (!ownPayment || (!isForOneChild && amount !== transferAmount)) return [];
    const shares = payments.map((payment) => ({
      paymentId: payment.id,
      childId: payment.childId,
      childName: payment.childName,
      installments: payment.installments,
      amount: isForOneChild ? transferAmount : payment.amount,
      creditAmount: 0,
    }));
    return { id, date: ownPayment.date, amount, decision: { kind: 'claim', claimId: id, shares } };
  });
}

export function listPaymentCandidates(
  payments: Schemas['AccountPayment'][],
  childName: string,
  transferAmount: number,
): LinkCandidate[] {
  return payments
    .filter(({ state, method }) => state === 'confirmed' && method === 'transfer')
    .filter(({ amount }) => amount === transferAmount)
    .map(({ id, childId, date, amount, allocations }) => {
      const installments = allocations.map(({ installment }) => installment);
      const share = { paymentId: id, childId, childName, installments, amount, creditAmount: 0 };
      return { id, date, amount, decision: { kind: 'link', shares: [share] } };
    });
}
