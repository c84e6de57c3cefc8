import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/action-sheet';
import { RowGroup, SummaryCard } from '@/components/card';
import { QueryList } from '@/components/query-states';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SummaryFigure } from '@/components/summary-figure';
import { Amount } from '@/components/text';
import { Avatar } from '@/components/tile';
import { useClassScope } from '@/features/classes/current-class';
import { sumAmounts } from '@/lib/money';

import { getCreditsQuery, getRefundsQuery } from './queries';
import { RefundRow } from './refund-row';
import { RefundSheet } from './refund-sheet';

type Credit = Schemas['Credit'];

function CreditRow({ credit, onRefund }: { credit: Credit; onRefund: () => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        leading={<Avatar name={credit.childName} />}
        title={credit.childName}
        subtitle={credit.active ? undefined : t('children.inactive')}
        trailing={<Amount value={credit.credit} />}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={credit.childName}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: t('ledger.refund.action'), icon: 'arrow-undo-outline', onPress: onRefund },
          {
            label: t('children.account.open'),
            description: t('ledger.credits.accountHint'),
            icon: 'person-outline',
            onPress: () => router.push(`/child/${credit.childId}`),
          },
        ]}
      />
    </>
  );
}

function CreditOverview(props: { credits: Credit[]; onRefund: (credit: Credit) => void }) {
  const { credits, onRefund } = props;
  const { t } = useTranslation();
  const groups = [
    { title: t('ledger.credits.toRefund'), items: credits.filter((item) => item.toRefund) },
    { title: t('ledger.credits.overpayments'), items: credits.filter((item) => !item.toRefund) },
  ].filter(({ items }) => items.length > 0);
  return (
    <>
      <SummaryCard>
        <SummaryFigure
          label={t('ledger.credits.total')}
          amount={sumAmounts(credits.map(({ credit }) => credit))}
          caption={credits.length > 0 ? t('ledger.credits.totalHint') : t('ledger.credits.none')}
        />
      </SummaryCard>
      {groups.map(({ title, items }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {items.map((credit) => (
              <CreditRow key={credit.childId} credit={credit} onRefund={() => onRefund(credit)} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

export function CreditsScreen() {
  const { t } = useTranslation();
  const scope = useClassScope();
  const creditsQuery = useQuery(getCreditsQuery(scope));
  const refundsQuery = useInfiniteQuery(getRefundsQuery(scope));
  const [selectedCredit, setSelectedCredit] = useState<Credit | null>(null);
  const credits = refundsQuery.data && creditsQuery.data;
  const refunds = (credits && refundsQuery.data?.pages.flatMap((page) => page.results)) ?? [];
  const query = {
    ...refundsQuery,
    data: credits,
    error: refundsQuery.error ?? creditsQuery.error,
    refetch: () => Promise.all([creditsQuery.refetch(), refundsQuery.refetch()]),
  };

  return (
    <Screen title={t('ledger.credits.title')}>
      <QueryList
        query={query}
        layout="rows"
        items={refunds}
        getKey={(refund) => refund.id}
        renderItem={(refund) => <RefundRow key={refund.id} refund={refund} showsChild />}
        header={
          credits && (
            <>
              <CreditOverview credits={credits} onRefund={setSelectedCredit} />
              {refunds.length > 0 && <Section title={t('ledger.refunds')} />}
            </>
          )
        }
        empty={{
          icon: 'arrow-undo-outline',
          tone: 'neutral',
          title: t('ledger.credits.emptyTitle'),
          message: t('ledger.credits.emptyMessage'),
        }}
      />
      {selectedCredit && (
        <RefundSheet kind="refund" child={selectedCredit} onClose={() => setSelectedCredit(null)} />
      )}
    </Screen>
  );
}
