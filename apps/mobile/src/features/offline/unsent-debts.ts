import type { Schemas } from '@/api/types';
import type { QueryState } from '@/components/query-states';
import {
  type ClassDebts,
  type Debt,
  subtractPayment,
  useClassDebts,
} from '@/features/payments/debts';
import { listUnique } from '@/lib/collections';
import { useEditedRecordId } from '@/offline/use-create-record';
import { useUnsentRecords } from '@/offline/use-unsent-records';

type UnsentDue = Schemas['DueInputRequest'] & { id: string };

/** Return the debts that `due` creates once the server has it. */
function listFutureDebts(due: UnsentDue, { children }: ClassDebts): Debt[] {
  const activeChildIds = children.filter(({ active }) => active).map(({ id }) => id);
  const childIds = due.mode === 'optIn' ? (due.childIds ?? []) : activeChildIds;
  return due.installments.flatMap(({ id, amount, dueDate }, position) => {
    if (!id) return [];
    const installment: Debt['installment'] = {
      id,
      index: position + 1,
      installmentCount: due.installments.length,
      dueDate,
      dueId: due.id,
      // The server assigns the number. Only a parent's transfer title uses it.
      dueNumber: 0,
      dueTitle: due.title,
      dueStatus: 'open',
    };
    return childIds.map((childId) => ({
      childId,
      installment,
      remainingAmount: amount,
      claimId: null,
    }));
  });
}

export function applyUnsentRecords(
  classDebts: ClassDebts,
  dues: UnsentDue[],
  payments: Schemas['PaymentInputRequest'][],
): ClassDebts {
  // The server already lists a due whose response was lost.
  const knownDueIds = new Set(classDebts.debts.map((debt) => debt.installment.dueId));
  const futureDebts = dues
    .filter((due) => !knownDueIds.has(due.id))
    .flatMap((due) => listFutureDebts(due, classDebts));
  const debts = [...classDebts.debts, ...futureDebts].sort((first, second) =>
    first.installment.dueDate.localeCompare(second.installment.dueDate),
  );
  return { ...classDebts, debts: payments.reduce(subtractPayment, debts) };
}

/** Name the dues that `installmentIds` belong to, for a pending payment's row. */
export function listDueTitles(debts: Debt[], installmentIds: string[]): string {
  const paidDebts = debts.filter((debt) => installmentIds.includes(debt.installment.id));
  return listUnique(paidDebts.map((debt) => debt.installment.dueTitle)).join(', ');
}

/** `useClassDebts` with the debts of unsent dues, less unsent payments and handovers. */
export function useRecordableDebts(): QueryState<ClassDebts> {
  const query = useClassDebts();
  const editedId = useEditedRecordId();
  const dues = useUnsentRecords('due').map(({ id, body }) => ({ ...body, id }));
  const payments = useUnsentRecords('payment', 'handover')
    .filter(({ id }) => id !== editedId)
    .flatMap(({ body }) => body.payments);
  return { ...query, data: query.data && applyUnsentRecords(query.data, dues, payments) };
}
