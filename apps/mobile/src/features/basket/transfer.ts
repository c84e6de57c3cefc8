/** The title and QR payload of a transfer, in the Polish Bank Association's 2D format. */
import { groupBy, listUnique } from '@/lib/collections';

import type { BasketItem } from './basket-items';

const RECIPIENT_MAX_LENGTH = 20;
const TITLE_MAX_LENGTH = 32;
const AMOUNT_MIN_DIGIT_COUNT = 6;

export interface Transfer {
  bankAccount: string;
  accountHolder: string;
  amount: number;
  title: string;
}

/** Return `D12` when every child pays the whole due, and `D12 R1` or `D12 R1 R2` otherwise. */
function buildDueCode(dueNumber: number, items: BasketItem[], maxLength: number): string {
  const isWholeDue = groupBy(items, (item) => item.child.id).every(
    ([, childItems]) => childItems.length === childItems[0]?.installment.installmentCount,
  );
  const indexes = listUnique(items.map((item) => item.installment.index)).sort((a, b) => a - b);
  const fullCode = [`D${dueNumber}`, ...indexes.map((index) => `R${index}`)].join(' ');
  return isWholeDue || fullCode.length > maxLength ? `D${dueNumber}` : fullCode;
}

/** Join as many of the leading `parts` as fit in `maxLength`. */
function joinWithin(parts: string[], separator: string, maxLength: number): string {
  const text = parts.join(separator);
  if (text.length <= maxLength || parts.length === 0) return text;
  return joinWithin(parts.slice(0, -1), separator, maxLength);
}

/** Return a title such as `D12 R1, D14 Jan`. The labels take priority over the due codes. */
export function buildTransferTitle(items: BasketItem[]): string {
  const labels = listUnique(items.map((item) => item.child.transferLabel)).sort();
  const labelText = joinWithin(labels, ' ', TITLE_MAX_LENGTH);
  const codesMaxLength = TITLE_MAX_LENGTH - labelText.length - 1;
  const codes = groupBy(items, (item) => item.installment.dueNumber)
    .sort(([a], [b]) => a - b)
    .map(([dueNumber, dueItems]) => buildDueCode(dueNumber, dueItems, codesMaxLength));
  return `${joinWithin(codes, ', ', codesMaxLength)} ${labelText}`.trim();
}

function sanitizeField(text: string, maxLength: number): string {
  const allowedText = text.replace(/[^\p{L}0-9 ,./-]/gu, '').replace(/ +/g, ' ');
  return [...allowedText.trim()].slice(0, maxLength).join('').trim();
}

export function buildQrPayload({ bankAccount, accountHolder, amount, title }: Transfer): string {
  const grosze = String(amount).padStart(AMOUNT_MIN_DIGIT_COUNT, '0');
  const recipient = sanitizeField(accountHolder, RECIPIENT_MAX_LENGTH);
  return `|PL|${bankAccount}|${grosze}|${recipient}|${sanitizeField(title, TITLE_MAX_LENGTH)}|||`;
}
