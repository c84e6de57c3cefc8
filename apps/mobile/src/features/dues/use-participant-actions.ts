import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import type { SheetAction } from '@/components/action-sheet';
import { useToast } from '@/components/toast';
import { useFormat } from '@/i18n/use-format';
import { sumAmounts } from '@/lib/money';
import { useAction, useConfirm } from '@/lib/use-action';

interface ParticipantActionOptions {
  dueId: string;
  participant: Schemas['Participant'];
  onEditAmount: () => void;
}

function useRemoveParticipant(dueId: string, participant: Schemas['Participant']) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const confirm = useConfirm();
  const showToast = useToast();
  const write = useWrite();
  const { childId, childName, claimedAmount } = participant;
  const paidAmount = participant.amount - participant.remainingAmount;

  async function confirmAndRemove(message: string, { confirmed }: { confirmed: boolean }) {
    const isConfirmed = await confirm({
      title: t('dues.participants.removeTitle'),
      message,
      confirmLabel: t('dues.participants.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write('post', '/classes/{classId}/dues/{dueId}/participants/{childId}/remove', {
      ids: { dueId, childId },
      body: { confirmed },
    });
    showToast(t('dues.participants.removed'));
  }

  return async () => {
    const moneyEffects = [
      paidAmount > 0 && t('dues.participants.released', { amount: formatAmount(paidAmount) }),
      claimedAmount > 0 &&
        t('dues.participants.claimReleased', { amount: formatAmount(claimedAmount) }),
    ].filter(Boolean);
    const message = [t('dues.participants.removeMessage', { childName }), ...moneyEffects];
    try {
      await confirmAndRemove(message.join(' '), { confirmed: moneyEffects.length > 0 });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'participant_has_payments')) throw error;
      // The server knows of money that this screen does not show, such as a scheduled handover.
      await confirmAndRemove(error.message, { confirmed: true });
    }
  };
}

/** What a treasurer can do about one child in a due. */
export function useParticipantActions(options: ParticipantActionOptions): (SheetAction | false)[] {
  const { dueId, participant, onEditAmount } = options;
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { runAction } = useAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const write = useWrite();
  const removeParticipant = useRemoveParticipant(dueId, participant);
  const { childId, claimId, credit } = participant;
  const unpaidLines = participant.installments.filter(
    (line) => line.remainingAmount > 0 && !line.claimId,
  );
  const canPay = unpaidLines.length > 0;

  async function applyCredit() {
    const unpaidAmount = sumAmounts(unpaidLines.map((line) => line.remainingAmount));
    const isConfirmed = await confirm({
      title: t('ledger.apply.title'),
      message: t('ledger.apply.effect', { amount: formatAmount(Math.min(credit, unpaidAmount)) }),
      confirmLabel: t('ledger.apply.action'),
    });
    if (!isConfirmed) return;
    await write('post', '/classes/{classId}/children/{childId}/apply-credit', {
      ids: { childId },
      body: { installmentIds: unpaidLines.map((line) => line.installmentId) },
    });
    showToast(t('ledger.apply.done'));
  }

  return [
    claimId !== null && {
      label: t('payments.claims.review'),
      icon: 'hourglass-outline',
      onPress: () => router.push({ pathname: '/claims', params: { claimId } }),
    },
    canPay && {
      label: t('payments.record'),
      icon: 'add-circle-outline',
      onPress: () => router.push({ pathname: '/payment/new', params: { childId, dueId } }),
    },
    canPay && {
      label: t('dues.participants.recordHandover'),
      icon: 'cash-outline',
      onPress: () => router.push({ pathname: '/handover/new', params: { childId, dueId } }),
    },
    canPay &&
      credit > 0 && {
        label: t('ledger.apply.action'),
        description: t('ledger.apply.available', { amount: formatAmount(credit) }),
        icon: 'swap-horizontal-outline',
        onPress: () => runAction(applyCredit),
      },
    { label: t('dues.privateAmount.action'), icon: 'pricetag-outline', onPress: onEditAmount },
    {
      label: t('children.account.open'),
      icon: 'person-outline',
      onPress: () => router.push(`/child/${childId}`),
    },
    {
      label: t('dues.participants.remove'),
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => runAction(removeParticipant),
    },
  ];
}
