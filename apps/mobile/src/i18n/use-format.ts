import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type DayStyle, formatDay } from '@/lib/dates';
import { formatAmount, formatAmountInput } from '@/lib/money';

import type { Language } from './index';

export type Format = ReturnType<typeof useFormat>;

/** Formatters bound to the current language. */
export function useFormat() {
  const language = useTranslation().i18n.language as Language;
  return useMemo(
    () => ({
      language,
      formatAmount: (amount: number) => formatAmount(amount, language),
      formatAmountInput: (amount: number) => formatAmountInput(amount, language),
      formatDay: (day: string, style: DayStyle = 'long') => formatDay(day, style, language),
    }),
    [language],
  );
}
