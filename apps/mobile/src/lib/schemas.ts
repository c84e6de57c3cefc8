/** Rules for inputs that several forms share. */
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { BANK_ACCOUNT_LENGTH, extractAccountDigits, isValidBankAccount } from './bank-account';
import { parseAmount } from './money';

/** Takes the typed text and gives integer grosze. */
export function createAmountSchema(t: TFunction, { allowZero = false } = {}) {
  return z.string().transform((text, context) => {
    const parsed = parseAmount(text);
    if ('amount' in parsed && (parsed.amount > 0 || allowZero)) return parsed.amount;
    const error = 'error' in parsed ? parsed.error : 'zero';
    context.addIssue({ code: 'custom', message: t(`common.amountErrors.${error}`) });
    return z.NEVER;
  });
}

export function createOptionalTextSchema(t: TFunction, maxLength: number) {
  return z.string().trim().max(maxLength, t('common.errors.tooLong', { maxLength }));
}

export function createTextSchema(t: TFunction, maxLength: number) {
  return createOptionalTextSchema(t, maxLength).min(1, t('common.errors.required'));
}

export function createBankAccountSchema(t: TFunction) {
  return z
    .string()
    .transform(extractAccountDigits)
    .refine((digits) => digits.length === BANK_ACCOUNT_LENGTH, t('common.errors.accountLength'))
    .refine(isValidBankAccount, t('common.errors.accountChecksum'));
}
