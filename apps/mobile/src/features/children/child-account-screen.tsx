import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { isNotFound } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { RowGroup, SummaryCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-states';
import { Footer, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SummaryDetails } from '@/components/summary-details';
import { SummaryFigure } from '@/components/summary-figure';
import { useClassScope, useIsTreasurer } from '@/features/classes/current-class';
import { RefundRow } from '@/features/ledger/refund-row';
import { AccountPaymentRow } from '@/features/payments/account-payment-row';
import { UnsentChildPayments } from '@/features/payments/unsent-payments';

import { AccountDueRow } from './account-due-row';
import { ChildCreditCard } from './child-credit-card';
import { ChildMenu } from './child-menu';
import { GuardiansSection } from './guardians-section';
import { getChildAccountQuery } from './queries';
import { listOpenInstallments } from './unpaid-installments';

type Account = Schemas['ChildAccount'];

/** Return the dues that are still owed first, and otherwise the latest deadline first. */
function sortDues(dues: Account['dues']): Account['dues'] {
  const getRank = (due: Schemas['AccountDue']) =>
    due.dueStatus === 'open' && due.remainingAmount > 0 ? 0 : 1;
  return [...dues].sort(
    (first, second) =>
      getRank(first) - getRank(second) || second.deadline.localeCompare(first.deadline),
  );
}

function AccountContent({ account }: { account: Account }) {
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const { summary, dues, payments, refunds } = account;
  const createListAction = (list: 'dues' | 'payments') => ({
    label: t(`children.account.showAll.${list}`),
    onPress: () => router.push(`/child/${summary.childId}/${list}`),
  });
  const sections = [
    {
      title: t('common.tabs.dues'),
      rows: sortDues(dues).map((due) => <AccountDueRow key={due.id} due={due} />),
      action: account.hasMoreDues ? createListAction('dues') : undefined,
    },
    {
      title: t('payments.title'),
      rows: payments.map((payment) => <AccountPaymentRow key={payment.id} payment={payment} />),
      action: account.hasMorePayments ? createListAction('payments') : undefined,
    },
    {
      title: t('ledger.refunds'),
      rows: refunds.map((refund) => <RefundRow key={refund.id} refund={refund} />),
    },
  ].filter(({ rows }) => rows.length > 0);

  return (
    <>
      {!summary.active && <Notice icon="exit-outline" message={t('children.account.inactive')} />}
      <SummaryCard>
        <SummaryFigure
          label={t('dues.leftToPay')}
          amount={account.owedAmount}
          caption={t('children.account.transferLabel', { transferLabel: summary.transferLabel })}
        />
        <SummaryDetails
          figures={[
            { label: t('children.account.paid'), amount: summary.paidAmount },
            { label: t('children.account.refunded'), amount: summary.refundedAmount },
          ]}
        />
      </SummaryCard>
      <ChildCreditCard account={account} />
      <UnsentChildPayments childId={summary.childId} />
      {sections.map(({ title, rows, action }) => (
        <Section key={title} title={title} action={action}>
          <RowGroup>{rows}</RowGroup>
        </Section>
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon="wallet-outline"
          title={t('children.account.emptyTitle')}
          message={t('children.account.emptyMessage')}
        />
      )}
      {isTreasurer && <GuardiansSection childId={summary.childId} />}
    </>
  );
}

function AccountFooter({ account }: { account: Account }) {
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const { childId, active } = account.summary;
  const canPay = listOpenInstallments(account).length > 0;
  if (isTreasurer && (active || canPay)) {
    const recordPayment = () => router.push({ pathname: '/payment/new', params: { childId } });
    return (
      <Footer>
        <Button icon="add" label={t('payments.record')} onPress={recordPayment} />
      </Footer>
    );
  }
  if (!canPay) return null;
  return (
    <Footer>
      <Button icon="qr-code" label={t('basket.pay')} onPress={() => router.push('/pay')} />
    </Footer>
  );
}

export function ChildAccountScreen() {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const query = useQuery(getChildAccountQuery(useClassScope(), childId));
  const account = isNotFound(query.error) ? undefined : query.data;
  return (
    <Screen
      title={account?.summary.childName ?? t('children.account.open')}
      actions={account && <ChildMenu account={account} />}
    >
      <QueryView query={query}>{(data) => <AccountContent account={data} />}</QueryView>
      {account && <AccountFooter account={account} />}
    </Screen>
  );
}
