import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Button } from '@/components/button';
import { RowGroup, SummaryCard } from '@/components/card';
import { Segments } from '@/components/chips';
import { EmptyState } from '@/components/empty-state';
import { FieldFrame } from '@/components/form/field-frame';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-states';
import { Row } from '@/components/row';
import { Footer, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SummaryFigure } from '@/components/summary-figure';
import { Amount } from '@/components/text';
import { Avatar } from '@/components/tile';
import { useToast } from '@/components/toast';
import { useClassScope } from '@/features/classes/current-class';
import { sumDebts, useClassDebts } from '@/features/payments/debts';
import { listMethodOptions, type PaymentMethod } from '@/features/payments/payment-fields';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';
import { useAction, useConfirm } from '@/lib/use-action';

import { getSettlementQuery } from './queries';

function SettlementLine({ line }: { line: Schemas['SettlementLine'] }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { childName, refundAmount, payoutAmount } = line;
  return (
    <Row
      leading={<Avatar name={childName} />}
      title={childName}
      subtitle={
        refundAmount > 0 && t('reports.settlement.refund', { amount: formatAmount(refundAmount) })
      }
      trailing={<Amount value={refundAmount + payoutAmount} />}
    />
  );
}

/** Shares are equal whatever a family owes, so the treasurer is told before booking them. */
function ArrearsNotice() {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const debts = useClassDebts().data?.debts ?? [];
  const amount = sumDebts(debts.filter((debt) => debt.installment.dueStatus === 'open'));
  if (amount === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('reports.settlement.arrears', { amount: formatAmount(amount) })}
      onPress={() => router.push('/reports/overview')}
    />
  );
}

/** Returns an ending class's money to its families, down to a balance of exactly zero. */
export function SettlementScreen() {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const write = useWrite();
  const confirm = useConfirm();
  const showToast = useToast();
  const { isBusy, runAction } = useAction();
  const query = useQuery(getSettlementQuery(useClassScope()));
  const [method, setMethod] = useState<PaymentMethod>('transfer');
  const bookableSettlement = query.data?.refusalMessage === null ? query.data : undefined;

  async function bookSettlement({ fingerprint, balance, lines }: Schemas['Settlement']) {
    const isConfirmed = await confirm({
      title: t('reports.settlement.confirmTitle', { amount: formatAmount(balance) }),
      message: t('reports.settlement.confirmMessage', { count: lines.length }),
      confirmLabel: t('reports.settlement.confirm'),
    });
    if (!isConfirmed) return;
    try {
      await write('post', '/classes/{classId}/settlement', { body: { fingerprint, method } });
    } catch (error) {
      // The proposal may be out of date, and the next attempt needs the current one.
      void query.refetch();
      throw error;
    }
    showToast(t('reports.settlement.booked'));
  }

  function renderSettlement(settlement: Schemas['Settlement']) {
    const { balance, shortfall, refusalMessage, pendingPaymentCount, lines } = settlement;
    const pendingNotice = pendingPaymentCount > 0 && (
      <Notice
        tone="info"
        icon="hourglass-outline"
        message={t('reports.settlement.pending', { count: pendingPaymentCount })}
        onPress={() => router.push('/claims')}
      />
    );
    if (balance === 0 && shortfall === 0) {
      return (
        <>
          {pendingNotice}
          <EmptyState
            icon="checkmark-done"
            title={t('reports.settlement.settledTitle')}
            message={t('reports.settlement.settledMessage')}
            action={{
              label: t('reports.settlement.showPayouts'),
              onPress: () => router.push('/credits'),
            }}
          />
        </>
      );
    }
    return (
      <>
        <SummaryCard>
          <SummaryFigure
            label={t('reports.balance')}
            amount={balance}
            caption={t('reports.settlement.intro')}
          />
        </SummaryCard>
        {pendingNotice}
        {refusalMessage ? (
          <Notice tone="danger" message={refusalMessage} />
        ) : (
          <>
            <ArrearsNotice />
            <FieldFrame label={t('reports.settlement.method')}>
              <Segments options={listMethodOptions(t)} value={method} onChange={setMethod} />
            </FieldFrame>
            <Section title={t('reports.settlement.lines')}>
              <RowGroup>
                {lines.map((line) => (
                  <SettlementLine key={line.childId} line={line} />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </>
    );
  }

  return (
    <Screen title={t('reports.settlement.title')}>
      <QueryView query={query}>{renderSettlement}</QueryView>
      {bookableSettlement && (
        <Footer>
          <Button
            label={joinDetails(
              t('reports.settlement.submit'),
              formatAmount(bookableSettlement.balance),
            )}
            isBusy={isBusy}
            onPress={() => runAction(() => bookSettlement(bookableSettlement))}
          />
        </Footer>
      )}
    </Screen>
  );
}
