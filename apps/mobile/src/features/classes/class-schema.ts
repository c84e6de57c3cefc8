import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createNameListSchema } from '@/features/children/name-list';
import { createAmountSchema, createBankAccountSchema, createTextSchema } from '@/lib/schemas';

export function createClassSchema(t: TFunction) {
  return z.object({
    school: createTextSchema(t, 80),
    label: createTextSchema(t, 20),
    schoolYear: createTextSchema(t, 9),
    startingBudget: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(createAmountSchema(t, { allowZero: true })),
    bankAccount: createBankAccountSchema(t),
    accountHolder: createTextSchema(t, 70),
    children: createNameListSchema(t),
  });
}

export type ClassFormValues = z.input<ReturnType<typeof createClassSchema>>;
