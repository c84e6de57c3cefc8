import type { TFunction } from 'i18next';
import { z } from 'zod';

import { type Debt, filterUnclaimed } from '@/features/payments/debts';
import { createTextSchema } from '@/lib/schemas';

const LABEL_MAX_LENGTH = 20;

export function createNextYearSchema(t: TFunction) {
  return z.object({
    label: createTextSchema(t, LABEL_MAX_LENGTH),
    // Leaving children are listed, so that a child added meanwhile stays.
    leavingChildIds: z.array(z.string()),
    waivedChildIds: z.array(z.string()),
    closedDueIds: z.array(z.string()),
  });
}

export type NextYearValues = z.input<ReturnType<typeof createNextYearSchema>>;

export function listWaivableDebts(debts: Debt[], childId: string): Debt[] {
  return filterUnclaimed(debts, childId).filter((debt) => debt.installment.dueStatus === 'open');
}
