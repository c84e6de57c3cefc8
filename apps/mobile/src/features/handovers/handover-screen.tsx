import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-states';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Column, Inline } from '@/components/stack';
import { Amount, Caption } from '@/components/text';
import { Avatar } from '@/components/tile';
import { useClassScope } from '@/features/classes/current-class';
import { nameInstallment } from '@/features/dues/labels';
import { PaymentStateBadge } from '@/features/payments/payment-state-badge';
import { useFormat } from '@/i18n/use-format';

import { HandoverActions } from './handover-actions';
import { HandoverBadge } from './handover-status';
import { getHandoverQuery, type Handover } from './queries';

function PaymentRow({ payment }: { payment: Handover['payments'][number] }) {
  const { t } = useTranslation();
  const purposes = payment.installments.map((installment) => nameInstallment(installment, t));
  return (
    <Row
      leading={<Avatar name={payment.childName} />}
      title={payment.childName}
      subtitle={
        <Column gap="xs" align="flex-start">
          <Caption>{purposes.join('\n') || t('handovers.credit')}</Caption>
          {payment.state === 'voided' && <PaymentStateBadge state={payment.state} />}
        </Column>
      }
      trailing={<Amount value={payment.amount} />}
    />
  );
}

function HandoverDetails({ handover }: { handover: Handover }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const deletedUser = t('common.deletedUser');
  return (
    <>
      <Card>
        <Inline wrap justify="space-between" gap="sm">
          <Column gap="none">
            <Caption>{formatDay(handover.date, 'full')}</Caption>
            <Amount value={handover.amount} variant="title" />
          </Column>
          <HandoverBadge handover={handover} />
        </Inline>
      </Card>
      {handover.state === 'scheduled' && <Notice tone="info" message={t('handovers.notCounted')} />}
      <RowGroup>
        <DetailRow label={t('handovers.giver')} value={handover.giverName || deletedUser} />
        <DetailRow label={t('handovers.receiver')} value={handover.receiverName || deletedUser} />
        {!!handover.receiptNumber && (
          <DetailRow label={t('handovers.receiptNumber')} value={handover.receiptNumber} />
        )}
      </RowGroup>
      {handover.payments.length > 0 && (
        <Section title={t('payments.forWhat')}>
          <RowGroup>
            {handover.payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function HandoverScreen() {
  const { t } = useTranslation();
  const { handoverId } = useLocalSearchParams<{ handoverId: string }>();
  const query = useQuery(getHandoverQuery(useClassScope(), handoverId));
  return (
    <Screen title={t('handovers.detailTitle')}>
      <QueryView query={query}>{(handover) => <HandoverDetails handover={handover} />}</QueryView>
      {query.data && <HandoverActions handover={query.data} />}
    </Screen>
  );
}
