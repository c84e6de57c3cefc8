import type { Schemas } from '@/api/types';
import { UnsentRows } from '@/features/offline/unsent-rows';
import { useUnsentRecords } from '@/offline/use-unsent-records';

type PaymentInput = Schemas['PaymentInputRequest'];

function UnsentPayments({ isListed }: { isListed: (payment: PaymentInput) => boolean }) {
  const records = useUnsentRecords('payment', 'claim', 'handover');
  return <UnsentRows records={records.filter(({ body }) => body.payments.some(isListed))} />;
}

export function UnsentDuePayments({ due }: { due: Schemas['DueDetail'] }) {
  const isForDue = ({ installmentIds }: PaymentInput) =>
    due.installments.some(({ id }) => installmentIds.includes(id));
  return <UnsentPayments isListed={isForDue} />;
}

export function UnsentChildPayments({ childId }: { childId: string }) {
  return <UnsentPayments isListed={(payment) => payment.childId === childId} />;
}
