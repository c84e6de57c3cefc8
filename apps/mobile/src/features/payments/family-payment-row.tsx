import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { TextButton } from '@/components/button';
import { Row } from '@/components/row';
import { Column } from '@/components/stack';
import { useCurrentClass } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { getFirstName, joinDetails } from '@/lib/text';
import { useAction, useConfirm } from '@/lib/use-action';

import { PaymentStateBadge } from './payment-state-badge';

function WithdrawButton({ claimId }: { claimId: string }) {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const confirm = useConfirm();
  const write = useWrite();

  async function withdrawClaim() {
    const isConfirmed = await confirm({
      title: t('payments.withdraw.title'),
      message: t('payments.withdraw.message'),
      confirmLabel: t('payments.withdraw.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write('post', '/classes/{classId}/claims/{claimId}/withdraw', { ids: { claimId } });
  }

  return (
    <TextButton label={t('payments.withdraw.action')} onPress={() => runAction(withdrawClaim)} />
  );
}

export function FamilyPaymentRow({ payment }: { payment: Schemas['Payment'] }) {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormat();
  const { ownChildren } = useCurrentClass();
  const child = ownChildren.find(({ id }) => id === payment.childId);
  return (
    <Row
      title={formatAmount(payment.amount)}
      subtitle={joinDetails(
        ownChildren.length > 1 && child && getFirstName(child.name),
        formatDay(payment.date),
        t(`payments.methods.${payment.method}`).toLowerCase(),
        payment.reason,
      )}
      trailing={
        <Column gap="none" align="flex-end">
          <PaymentStateBadge state={payment.state} />
          {payment.state === 'claimed' && payment.isOwn && payment.claimId && (
            <WithdrawButton claimId={payment.claimId} />
          )}
        </Column>
      }
    />
  );
}
