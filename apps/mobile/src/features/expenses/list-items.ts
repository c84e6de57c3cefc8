import type { Schemas } from '@/api/types';
import { formatMonth, getMonth } from '@/features/calendar/months';
import type { Language } from '@/i18n';
import { groupBy } from '@/lib/collections';
import { flattenGroups, type GroupedItem } from '@/lib/grouped-items';
import type { QueuedRecord } from '@/offline/records';

export type ExpenseEntry = { id: string; date: string } & (
  { expense: Schemas['Expense'] } | { record: QueuedRecord<'expense'> }
);

/** Arrange expenses by month. Unsent ones lead their month, so that they are not overlooked. */
export function buildListItems(
  expenses: Schemas['Expense'][],
  unsentRecords: QueuedRecord<'expense'>[],
  language: Language,
): GroupedItem<ExpenseEntry>[] {
  // The server already lists an expense whose response was lost.
  const unsentEntries = unsentRecords
    .filter((record) => !expenses.some(({ id }) => id === record.id))
    .map((record) => ({ id: record.id, date: record.body.date, record }))
    .reverse();
  const entries: ExpenseEntry[] = [
    ...unsentEntries,
    ...expenses.map((expense) => ({ id: expense.id, date: expense.date, expense })),
  ];
  return flattenGroups(
    groupBy(entries, ({ date }) => getMonth(date))
      .sort(([first], [second]) => second.localeCompare(first))
      .map(([month, monthEntries]) => [formatMonth(month, language), monthEntries]),
  );
}
