import type { TFunction } from 'i18next';

import { summarizeInstallments } from '@/features/dues/labels';
import type { Format } from '@/i18n/use-format';
import { sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';

import { type Decision, listShares, type Transfer } from './review';

export function nameSender(transfer: Transfer, t: TFunction): string {
  return transfer.senderName || t('statements.unknownSender');
}

/** Return the reason for the server's proposal and its caveat, or nothing for an exact match. */
export function explainProposal({ proposal }: Transfer, t: TFunction, format: Format): string {
  const { confidence, reason, caveat, record } = proposal;
  if (confidence === 'exact') return '';
  const reasonText = t(`statements.reasons.${reason}`);
  if (!caveat) return reasonText;
  const recordValues = record && {
    day: format.formatDay(record.date),
    amount: format.formatAmount(record.amount),
  };
  return `${reasonText} ${t(`statements.caveats.${caveat}`, { ...recordValues })}`;
}

/** Return the children or the income that the transfer is booked for. */
export function nameDecision(decision: Decision | null, t: TFunction): string {
  if (!decision) return t('statements.assign');
  if (decision.kind === 'income') return decision.title;
  return decision.shares.map((share) => share.childName).join(', ');
}

/** Return the installments that the transfer pays, each once even if siblings share it. */
export function describePurpose(decision: Decision | null, t: TFunction): string {
  const installments = listShares(decision).flatMap((share) => share.installments);
  const installmentsById = new Map(installments.map((item) => [item.id, item]));
  return summarizeInstallments([...installmentsById.values()], t);
}

/** Return what booking does besides paying installments. It is empty for a plain payment. */
export function describeEffect(decision: Decision | null, t: TFunction, format: Format): string {
  const creditAmount = sumAmounts(listShares(decision).map((share) => share.creditAmount));
  return joinDetails(
    decision && decision.kind !== 'payment' && t(`statements.kinds.${decision.kind}`),
    creditAmount > 0 && t('statements.credit', { amount: format.formatAmount(creditAmount) }),
  );
}
