/** The treasurer's decisions on a statement's transfers, and the request that books them. */
import type { Schemas } from '@/api/types';
import { sumAmounts } from '@/lib/money';

export const MAX_BOOKING_COUNT = 500;

export type Transfer = Schemas['ProposedTransfer'];
export type Confidence = Schemas['Proposal']['confidence'];

/** One child's part of a transfer. `paymentId` is set where the ledger already has the payment. */
export type Share = Omit<Schemas['ProposedShare'], 'paymentId'> & { paymentId?: string | null };

export type Decision =
  | { kind: 'payment' | 'link'; shares: Share[] }
  | { kind: 'claim'; claimId: string; shares: Share[] }
  | { kind: 'income'; title: string };

export interface ReviewItem {
  transfer: Transfer;
  decision: Decision | null;
  /** True once `decision` is the treasurer's own instead of the server's proposal. */
  isEdited: boolean;
  isSelected: boolean;
  /** Why the server refused this transfer. */
  errorMessage?: string;
}

export type SelectedItem = ReviewItem & { decision: Decision };

/** Suggestions need attention first. Unmatched transfers are often private, so they go last. */
export const CONFIDENCE_ORDER: Confidence[] = ['suggested', 'exact', 'unmatched'];

function getProposedDecision({ kind, shares, record }: Schemas['Proposal']): Decision | null {
  if (kind === 'payment' || kind === 'link') return { kind, shares };
  return record?.claimId ? { kind: 'claim', claimId: record.claimId, shares } : null;
}

export function createReviewItem(transfer: Transfer): ReviewItem {
  return {
    transfer,
    decision: getProposedDecision(transfer.proposal),
    isEdited: false,
    isSelected: transfer.proposal.confidence === 'exact',
  };
}

export function filterByConfidence(items: ReviewItem[], confidence: Confidence): ReviewItem[] {
  return items.filter((item) => item.transfer.proposal.confidence === confidence);
}

export function createReviewItems(transfers: Transfer[]): ReviewItem[] {
  const items = transfers.map(createReviewItem);
  return CONFIDENCE_ORDER.flatMap((confidence) => filterByConfidence(items, confidence));
}

export function filterSelected(items: ReviewItem[]): SelectedItem[] {
  return items.filter((item): item is SelectedItem => item.isSelected && item.decision !== null);
}

export function listShares(decision: Decision | null): Share[] {
  return decision && decision.kind !== 'income' ? decision.shares : [];
}

/** A linked transfer is left out, because the balance already includes it. */
export function sumBalanceIncrease(items: SelectedItem[]): number {
  const newItems = items.filter((item) => item.decision.kind !== 'link');
  return sumAmounts(newItems.map((item) => item.transfer.amount));
}

export function toPaymentInput({ childId, installments, amount }: Share) {
  return { childId, installmentIds: installments.map(({ id }) => id), amount };
}

export function buildBooking({
  transfer: { fingerprint, date, amount, senderName },
  decision,
}: SelectedItem): Schemas['TransferBookingRequest'] {
  const booking = { fingerprint, date, amount, senderName, kind: decision.kind };
  if (decision.kind === 'income') return { ...booking, incomeTitle: decision.title };

  const recordedPayments = decision.shares.flatMap(({ paymentId, amount }) =>
    paymentId ? { paymentId, amount } : [],
  );
  switch (decision.kind) {
    case 'claim':
      return { ...booking, claimId: decision.claimId, corrections: recordedPayments };
    case 'link':
      return { ...booking, paymentIds: recordedPayments.map(({ paymentId }) => paymentId) };
    case 'payment':
      return { ...booking, payments: decision.shares.map(toPaymentInput) };
  }
}

/** Map errors at `transfers.<index>` of the request for `sentItems` to their fingerprints. */
export function getErrorsByFingerprint(
  sentItems: ReviewItem[],
  fields: Record<string, string>,
): Map<string, string> {
  const errors = new Map<string, string>();
  for (const [path, message] of Object.entries(fields)) {
    const item = sentItems[Number(path.split('.')[1])];
    if (item) errors.set(item.transfer.fingerprint, message);
  }
  return errors;
}
