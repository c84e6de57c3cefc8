import type { Schemas } from '@/api/types';
import { groupBy } from '@/lib/collections';
import type { QueuedRecord } from '@/offline/records';

type Entry = { id: string; date: string } & (
  { expense: Schemas['Expense'] } | { record: QueuedRecord<'expense'> }
);

/** `month` is the month's first day. */
export type ExpenseListItem = Entry & { month: string; isFirst: boolean; isLast: boolean };

/** Arrange expenses by month. Unsent ones lead their month, so that they are not overlooked. */
export function buildListItems(
  expenses: Schemas['Expense'][],
  unsentRecords: QueuedRecord<'expense'>[],
): ExpenseListItem[] {
  // The server already lists an expense whose response was lost.
  const unsentEntries = unsentRecords
    .filter((record) => !expenses.some(({ id }) => id === record.id))
    .map((record) => ({ id: record.id, date: record.body.date, record }))
    .reverse();
  const entries: Entry[] = [
    ...unsentEntries,
    ...expenses.map((expense) => ({ id: expense.id, date: expense.date, expense })),
  ];
  return groupBy(entries, ({ date }) => `${date.slice(0, 'yyyy-MM'.length)}-01`)
    .sort(([first], [second]) => second.localeCompare(first))
    .flatMap(([month, monthEntries]) =>
      monthEntries.map((entry, index) => ({
        ...entry,
        month,
        isFirst: index === 0,
        isLast: index === monthEntries.length - 1,
      })),
    );
}
