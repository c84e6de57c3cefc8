import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { GroupLabel } from '@/components/section';
import { Amount } from '@/components/text';
import { useIsTreasurer } from '@/features/classes/current-class';
import { describeInstallment, joinDueTitles } from '@/features/dues/labels';
import { EntryRow } from '@/features/ledger/entry-row';
import { useFormat } from '@/i18n/use-format';
import { sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';

import { PaymentNoteSheet } from './payment-note-sheet';
import { PaymentStateBadge } from './payment-state-badge';

type Payment = Schemas['AccountPayment'];

function AllocationRows({ payment: { amount, allocations } }: { payment: Payment }) {
  const { t } = useTranslation();
  const surplus = amount - sumAmounts(allocations.map((allocation) => allocation.amount));
  return (
    <>
      <GroupLabel>{t('payments.forWhat')}</GroupLabel>
      <RowGroup>
        {allocations.map((allocation) => (
          <Row
            key={allocation.installment.id}
            title={allocation.installment.dueTitle}
            subtitle={describeInstallment(allocation.installment, t)}
            trailing={<Amount value={allocation.amount} />}
          />
        ))}
        {surplus > 0 && <Row title={t('ledger.credit')} trailing={<Amount value={surplus} />} />}
      </RowGroup>
    </>
  );
}

export function AccountPaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormat();
  const isTreasurer = useIsTreasurer();
  const write = useWrite();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { state, claimId } = payment;
  const isConfirmed = state === 'confirmed';
  const dueTitles = joinDueTitles(payment.allocations.map(({ installment }) => installment));
  const voiding = {
    label: t('payments.void'),
    message: t('payments.voidMessage', { amount: formatAmount(payment.amount) }),
    save: (reason: string) =>
      write('post', '/classes/{classId}/payments/{paymentId}/void', {
        ids: { paymentId: payment.id },
        body: { reason },
      }),
  };

  return (
    <>
      <EntryRow
        icon={payment.method === 'cash' ? 'cash-outline' : 'card-outline'}
        tone={isConfirmed ? 'success' : 'info'}
        title={dueTitles || t('payments.payment')}
        subtitle={joinDetails(
          formatDay(payment.date, 'short'),
          t(`payments.methods.${payment.method}`).toLowerCase(),
        )}
        amount={payment.amount}
        isCancelled={state === 'voided' || state === 'rejected'}
        badge={!isConfirmed && <PaymentStateBadge state={state} />}
        note={payment.note}
        reason={payment.reason}
        actions={[
          isTreasurer &&
            state === 'claimed' && {
              label: t('payments.claims.review'),
              icon: 'hourglass-outline',
              onPress: () => router.push({ pathname: '/claims', params: { claimId } }),
            },
          isTreasurer && {
            label: t('payments.editNote'),
            icon: 'create-outline',
            onPress: () => setIsEditingNote(true),
          },
        ]}
        voiding={isTreasurer && isConfirmed && voiding}
      >
        {isConfirmed && <AllocationRows payment={payment} />}
      </EntryRow>
      {isEditingNote && (
        <PaymentNoteSheet payment={payment} onClose={() => setIsEditingNote(false)} />
      )}
    </>
  );
}
