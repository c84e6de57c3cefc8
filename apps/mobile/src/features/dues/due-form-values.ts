import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import type { Format } from '@/i18n/use-format';
import { addDaysToDay, countDaysUntil, getToday } from '@/lib/dates';
import { generateId } from '@/lib/ids';
import { splitEqually, sumAmounts } from '@/lib/money';
import { createAmountSchema, createTextSchema } from '@/lib/schemas';

export const MAX_INSTALLMENT_COUNT = 10;
const TITLE_MAX_LENGTH = 60;
const DEFAULT_DAYS_TO_PAY = 14;

function createDueShape(t: TFunction) {
  return z.object({
    title: createTextSchema(t, TITLE_MAX_LENGTH),
    amountPerChild: createAmountSchema(t),
    deadline: z.string(),
    installments: z.array(
      z.object({ id: z.string(), amount: createAmountSchema(t), dueDate: z.string() }),
    ),
    mode: z.enum(['all', 'optIn']),
    childIds: z.array(z.string()),
    eventId: z.string().transform((eventId) => eventId || null),
  });
}

export type DueFormValues = z.input<ReturnType<typeof createDueShape>>;
export type DueTerms = z.output<ReturnType<typeof createDueShape>>;
export type DueForm = UseFormReturn<DueFormValues, unknown, DueTerms>;

export function createDueSchema(t: TFunction, { formatAmount }: Pick<Format, 'formatAmount'>) {
  return createDueShape(t).superRefine(({ amountPerChild, deadline, installments }, context) => {
    const total = sumAmounts(installments.map(({ amount }) => amount));
    if (total !== amountPerChild) {
      const amounts = { total: formatAmount(total), amount: formatAmount(amountPerChild) };
      const message = t('dues.editor.errors.sum', amounts);
      context.addIssue({ code: 'custom', path: ['installments'], message });
    }
    installments.forEach(({ dueDate }, index) => {
      const path = ['installments', index, 'dueDate'];
      if (dueDate > deadline) {
        context.addIssue({ code: 'custom', path, message: t('dues.editor.errors.afterDeadline') });
      } else if (dueDate < (installments[index - 1]?.dueDate ?? dueDate)) {
        context.addIssue({ code: 'custom', path, message: t('dues.editor.errors.order') });
      }
    });
  });
}

export function getNewDueValues(): DueFormValues {
  const deadline = addDaysToDay(getToday(), DEFAULT_DAYS_TO_PAY);
  return {
    title: '',
    amountPerChild: '',
    deadline,
    installments: [{ id: generateId(), amount: '', dueDate: deadline }],
    mode: 'all',
    childIds: [],
    eventId: '',
  };
}

type StoredDue = Pick<
  Schemas['DueDetail'],
  'title' | 'amountPerChild' | 'deadline' | 'mode' | 'installments' | 'event'
>;

type EditableTerms = Omit<Schemas['DueEditRequest'], 'version'>;

export function getStoredDueValues(
  due: StoredDue,
  { formatAmountInput }: Pick<Format, 'formatAmountInput'>,
): DueFormValues {
  return {
    title: due.title,
    amountPerChild: formatAmountInput(due.amountPerChild),
    deadline: due.deadline,
    installments: due.installments.map(({ id, amount, dueDate }) => ({
      id,
      amount: formatAmountInput(amount),
      dueDate,
    })),
    mode: due.mode,
    childIds: [],
    eventId: due.event?.id ?? '',
  };
}

export function getClonedDueValues(
  due: StoredDue,
  suffix: string,
  format: Pick<Format, 'formatAmountInput'>,
): DueFormValues {
  const values = getStoredDueValues(due, format);
  return {
    ...values,
    title: due.title.slice(0, TITLE_MAX_LENGTH - suffix.length).trimEnd() + suffix,
    installments: values.installments.map((installment) => ({ ...installment, id: generateId() })),
    eventId: '',
  };
}

/** Return only what an edit can change. */
export function pickTerms(due: EditableTerms): EditableTerms {
  return {
    title: due.title,
    amountPerChild: due.amountPerChild,
    deadline: due.deadline,
    installments: due.installments.map(({ id, amount, dueDate }) => ({ id, amount, dueDate })),
  };
}

export function hasSameTerms(first: EditableTerms, second: EditableTerms): boolean {
  return JSON.stringify(pickTerms(first)) === JSON.stringify(pickTerms(second));
}

/** Space `count` dates evenly from today, so that the last one is the deadline. */
export function spreadDueDates(deadline: string, count: number): string[] {
  const dayCount = Math.max(countDaysUntil(deadline), 0);
  const intervals = splitEqually(dayCount, count);
  return intervals.map((_, index) =>
    addDaysToDay(deadline, -sumAmounts(intervals.slice(index + 1))),
  );
}
