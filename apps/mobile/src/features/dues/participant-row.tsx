import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/action-sheet';
import { Row } from '@/components/row';
import { Avatar } from '@/components/tile';
import { type Format, useFormat } from '@/i18n/use-format';

import { InstallmentRows } from './installment-rows';
import { StatusBadge } from './status-badge';

type Participant = Schemas['Participant'];

function describeParticipant(participant: Participant, t: TFunction, { formatAmount }: Format) {
  const { amount, claimedAmount, remainingAmount } = participant;
  if (claimedAmount > 0) return t('dues.claimed', { amount: formatAmount(claimedAmount) });
  if (remainingAmount > 0) return t('dues.remaining', { amount: formatAmount(remainingAmount) });
  return formatAmount(amount);
}

export function ParticipantRow(props: { due: Schemas['DueDetail']; participant: Participant }) {
  const { due, participant } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { childId, childName, status, claimId, remainingAmount, claimedAmount } = participant;
  return (
    <>
      <Row
        leading={<Avatar name={childName} />}
        title={childName}
        subtitle={describeParticipant(participant, t, format)}
        trailing={<StatusBadge status={status} claimId={claimId} />}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={childName}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          claimId !== null && {
            label: t('payments.claims.review'),
            icon: 'hourglass-outline',
            onPress: () => router.push({ pathname: '/claims', params: { claimId } }),
          },
          remainingAmount > claimedAmount && {
            label: t('payments.record'),
            icon: 'cash-outline',
            onPress: () =>
              router.push({ pathname: '/payment/new', params: { childId, dueId: due.id } }),
          },
        ]}
      >
        <InstallmentRows due={due} participant={participant} />
      </ActionSheet>
    </>
  );
}
