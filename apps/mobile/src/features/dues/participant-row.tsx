import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/action-sheet';
import { Row } from '@/components/row';
import { Avatar } from '@/components/tile';
import { type Format, useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

import { InstallmentRows } from './installment-rows';
import { PrivateAmountSheet } from './private-amount-sheet';
import { StatusBadge } from './status-badge';
import { useParticipantActions } from './use-participant-actions';

type Participant = Schemas['Participant'];

function describeParticipant(participant: Participant, t: TFunction, { formatAmount }: Format) {
  const { amount, claimedAmount, remainingAmount, lastPaymentMethod } = participant;
  if (claimedAmount > 0) return t('dues.claimed', { amount: formatAmount(claimedAmount) });
  if (remainingAmount > 0) return t('dues.remaining', { amount: formatAmount(remainingAmount) });
  const method = lastPaymentMethod && t(`payments.methods.${lastPaymentMethod}`).toLowerCase();
  return joinDetails(formatAmount(amount), method);
}

export function ParticipantRow(props: { due: Schemas['DueDetail']; participant: Participant }) {
  const { due, participant } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [openSheet, setOpenSheet] = useState<'actions' | 'amount' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = useParticipantActions({
    dueId: due.id,
    participant,
    onEditAmount: () => setOpenSheet('amount'),
  });
  const { childName, status, claimId, privateAmount } = participant;
  return (
    <>
      <Row
        leading={<Avatar name={childName} />}
        title={childName}
        subtitle={joinDetails(
          describeParticipant(participant, t, format),
          privateAmount !== null && t('dues.privateAmount.marker'),
        )}
        trailing={<StatusBadge status={status} claimId={claimId} dueStatus={due.status} />}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        title={childName}
        actions={actions}
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
      >
        <InstallmentRows due={due} participant={participant} />
      </ActionSheet>
      {openSheet === 'amount' && <PrivateAmountSheet {...props} onClose={closeSheet} />}
    </>
  );
}
