import { isValidIBAN } from 'ibantools';

export const BANK_ACCOUNT_LENGTH = 26;

export function extractAccountDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function isValidBankAccount(digits: string): boolean {
  return isValidIBAN(`PL${digits}`);
}

/** Group the digits as banks print them: `61 1090 1014 …`. */
export function formatBankAccount(digits: string): string {
  return digits.replace(/\B(?=(\d{4})+$)/g, ' ');
}
