/** Amounts are integer grosze, and are converted to and from text without a fraction. */
import type { Language } from '@/i18n';

export const MAX_AMOUNT = 99_999_999;

const NO_BREAK_SPACE = '\u00a0';

export type AmountError = 'empty' | 'negative' | 'format' | 'decimals' | 'tooLarge';
export type ParsedAmount = { amount: number } | { error: AmountError };

/** Remove thousands separators where a different decimal separator makes them unambiguous. */
function removeGrouping(text: string): string {
  if (/^\d{1,3}(,\d{3})+\.\d+$/.test(text)) return text.replaceAll(',', '');
  if (/^\d{1,3}(\.\d{3})+,\d+$/.test(text)) return text.replaceAll('.', '');
  return text.replace(/(\d)\s(?=\d{3}\b)/g, '$1');
}

export function parseAmount(input: string): ParsedAmount {
  const text = removeGrouping(input.replace(/(zł|zl|pln)\s*$/i, '').trim());
  if (!text) return { error: 'empty' };
  if (/^[-−]/.test(text)) return { error: 'negative' };

  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text);
  if (!match || !/\d/.test(text)) return { error: 'format' };
  const [, zlote = '', grosze = ''] = match;
  if (grosze.length > 2) return { error: 'decimals' };

  const amount = Number(zlote + grosze.padEnd(2, '0'));
  return amount > MAX_AMOUNT ? { error: 'tooLarge' } : { amount };
}

/** Return the amount in `input`, or 0 while it is not a valid one. */
export function parseAmountOrZero(input: string): number {
  const parsed = parseAmount(input);
  return 'amount' in parsed ? parsed.amount : 0;
}

/** Format for a text field or a bank's amount field: `1250,00`. */
export function formatAmountInput(amount: number, language: Language): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  const separator = language === 'pl' ? ',' : '.';
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}${separator}${digits.slice(-2)}`;
}

/** Format for reading: `1 250,00 zł` or `1,250.00 PLN`. */
export function formatAmount(amount: number, language: Language): string {
  const [groupSeparator, currency] = language === 'pl' ? [NO_BREAK_SPACE, 'zł'] : [',', 'PLN'];
  const number = formatAmountInput(amount, language).replace(/\B(?=(\d{3})+[.,])/g, groupSeparator);
  return `${number}${NO_BREAK_SPACE}${currency}`;
}

export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Divide `total` into `shareCount` shares. The first shares get the spare grosze. */
export function splitEqually(total: number, shareCount: number): number[] {
  const spare = total % shareCount;
  const share = (total - spare) / shareCount;
  return Array.from({ length: shareCount }, (_, index) => share + (index < spare ? 1 : 0));
}
