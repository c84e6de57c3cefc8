import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { Card, RowGroup, SummaryCard } from '@/components/card';
import { QueryView } from '@/components/query-states';
import { Row, RowContent } from '@/components/row';
import { Footer, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SummaryFigure } from '@/components/summary-figure';
import { Avatar, IconTile } from '@/components/tile';
import { type BasketItem, isPayable, sumBasket } from '@/features/basket/basket-items';
import { buildTransferTitle } from '@/features/basket/transfer';
import { TransferDetails } from '@/features/basket/transfer-details';
import { useBasketItems } from '@/features/basket/use-basket-items';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';
import { getDashboardQuery } from '@/features/dashboard/queries';
import { FamilyPaymentRow } from '@/features/payments/family-payment-row';
import { UnsentDuePayments } from '@/features/payments/unsent-payments';
import { useFormat } from '@/i18n/use-format';
import { sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';

import { InstallmentRows } from './installment-rows';
import { describeTerms } from './labels';
import { LinkedEventRow } from './linked-event-row';
import { StatusBadge } from './status-badge';

type Due = Schemas['DueDetail'];

function FamilyDueContent({ due, payableItems }: { due: Due; payableItems: BasketItem[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { recipient } = useCurrentClass();
  const perChild = t('dues.perChild', { amount: format.formatAmount(due.amountPerChild) });
  const terms = joinDetails(perChild, describeTerms(due, t, format));
  return (
    <>
      {due.status === 'closed' ? (
        <Card>
          <RowContent
            leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
            title={t('dues.closedNotice')}
            subtitle={terms}
          />
        </Card>
      ) : (
        <SummaryCard>
          <SummaryFigure
            label={t('dues.leftToPay')}
            amount={sumAmounts(due.participants.map((line) => line.remainingAmount))}
            caption={terms}
          />
        </SummaryCard>
      )}
      <LinkedEventRow due={due} />
      <UnsentDuePayments due={due} />
      {due.participants.map((participant) => (
        <Section
          key={participant.childId}
          title={participant.childName}
          action={{
            label: t('children.account.open'),
            onPress: () => router.push(`/child/${participant.childId}`),
          }}
        >
          <InstallmentRows due={due} participant={participant} />
        </Section>
      ))}
      {due.familyPayments.length > 0 && (
        <Section title={t('payments.title')}>
          <RowGroup>
            {due.familyPayments.map((payment) => (
              <FamilyPaymentRow key={payment.id} payment={payment} />
            ))}
          </RowGroup>
        </Section>
      )}
      {recipient && payableItems.length > 0 && (
        <Section title={t('basket.transferDetails')}>
          <TransferDetails
            transfer={{
              ...recipient,
              amount: sumBasket(payableItems),
              title: buildTransferTitle(payableItems),
            }}
          />
        </Section>
      )}
      {due.classmates.length > 0 && (
        <Section title={t('dues.classmates')}>
          <RowGroup>
            {due.classmates.map(({ name, status }, index) => (
              <Row
                key={index}
                leading={<Avatar name={name} />}
                title={name}
                trailing={<StatusBadge status={status} dueStatus={due.status} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function FamilyDue({ query }: { query: UseQueryResult<Due> }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const installments = useQuery(getDashboardQuery(useClassScope())).data?.familyInstallments;
  const dueId = query.data?.id;
  const payableItems = useBasketItems(installments).filter(
    (item) => isPayable(item) && item.installment.dueId === dueId,
  );

  return (
    <Screen title={query.data?.title ?? t('dues.due')}>
      <QueryView query={query}>
        {(due) => <FamilyDueContent due={due} payableItems={payableItems} />}
      </QueryView>
      {payableItems.length > 0 && (
        <Footer>
          <Button
            icon="qr-code"
            label={t('basket.payAmount', { amount: formatAmount(sumBasket(payableItems)) })}
            onPress={() => router.push({ pathname: '/pay', params: { dueId } })}
          />
        </Footer>
      )}
    </Screen>
  );
}
