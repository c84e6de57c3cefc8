import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFound } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chips } from '@/components/chips';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { QueryList } from '@/components/query-states';
import { Footer, Screen } from '@/components/screen';
import { Column, Inline } from '@/components/stack';
import { Amount, Caption } from '@/components/text';
import { UnsentDuePayments } from '@/features/payments/unsent-payments';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

import { DueMenu } from './due-menu';
import { describeTerms } from './labels';
import { LinkedEventRow } from './linked-event-row';
import { ParticipantRow } from './participant-row';
import { RemindButton } from './remind-button';

type Due = Schemas['DueDetail'];

const FILTERS = ['all', 'unpaid', 'paid'] as const;

function CollectionCard({ due, progress }: { due: Due; progress: Schemas['DueProgress'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Column gap="none">
        <Caption>{t('dues.collected')}</Caption>
        <Inline justify="space-between" align="baseline" gap="xs" wrap>
          <Amount variant="title" value={progress.collectedAmount} />
          <Caption>
            {t('dues.outOf', { amount: format.formatAmount(progress.expectedAmount) })}
          </Caption>
        </Inline>
      </Column>
      <ProgressBar
        value={progress.collectedAmount}
        pendingValue={progress.claimedAmount}
        total={progress.expectedAmount}
      />
      <Caption>
        {joinDetails(
          t('dues.perChild', { amount: format.formatAmount(due.amountPerChild) }),
          describeTerms(due, t, format),
        )}
      </Caption>
    </Card>
  );
}

export function TreasurerDue({ query }: { query: UseQueryResult<Due> }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  // A deleted due stays in the cache, and must not keep its header and actions.
  const due = isNotFound(query.error) ? undefined : query.data;
  const allParticipants = due?.participants ?? [];
  const participants = {
    all: allParticipants,
    unpaid: allParticipants.filter(({ status }) => status !== 'paid'),
    paid: allParticipants.filter(({ status }) => status === 'paid'),
  };
  const canRemind =
    due?.status === 'open' &&
    allParticipants.some((line) => line.remainingAmount > line.claimedAmount);
  const options = FILTERS.map((value) => ({
    value,
    label: `${t(`dues.participantFilters.${value}`)} ${participants[value].length}`,
  }));

  return (
    <Screen title={due?.title ?? t('dues.due')} actions={due && <DueMenu due={due} />}>
      <QueryList
        query={query}
        layout="rows"
        items={participants[filter]}
        getKey={(participant) => participant.childId}
        renderItem={(participant) => (
          <ParticipantRow key={participant.childId} due={due!} participant={participant} />
        )}
        header={
          due?.progress && (
            <>
              {due.status === 'closed' && (
                <Notice icon="lock-closed" message={t('dues.closedTreasurerNotice')} />
              )}
              <CollectionCard due={due} progress={due.progress} />
              <LinkedEventRow due={due} />
              <UnsentDuePayments due={due} />
              <Chips options={options} value={filter} onChange={setFilter} />
            </>
          )
        }
        empty={{
          icon: filter === 'unpaid' ? 'checkmark-done' : 'people-outline',
          title: t(`dues.noParticipants.${filter}.title`),
          message: t(`dues.noParticipants.${filter}.message`),
          action:
            filter === 'all'
              ? {
                  label: t('dues.participants.add'),
                  onPress: () => router.push(`/due/${due?.id}/participants`),
                }
              : undefined,
        }}
      />
      {due && participants.unpaid.length > 0 && (
        <Footer>
          <Inline gap="sm" align="stretch">
            {canRemind && <RemindButton dueId={due.id} />}
            <Button
              grow
              icon="add"
              label={t('payments.record')}
              onPress={() => router.push({ pathname: '/payment/batch', params: { dueId: due.id } })}
            />
          </Inline>
        </Footer>
      )}
    </Screen>
  );
}
