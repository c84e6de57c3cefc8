import type { Schemas } from '@/api/types';

export type Refund = Schemas['RefundProposal'];

/** Give `refundAmount` to one child, or without `childId` to all, never above what each paid. */
export function assignRefund(refunds: Refund[], refundAmount: number, childId?: string): Refund[] {
  return refunds.map((refund) =>
    !childId || refund.childId === childId
      ? { ...refund, refundAmount: Math.min(refundAmount, refund.paidAmount) }
      : refund,
  );
}
