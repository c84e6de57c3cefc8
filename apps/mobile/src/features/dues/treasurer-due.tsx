import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionMenu } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chips } from '@/components/chips';
import { ProgressBar } from '@/components/progress-bar';
import { QueryList } from '@/components/query-states';
import { Footer, Screen } from '@/components/screen';
import { Column, Inline } from '@/components/stack';
import { Amount, Caption } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

import { describeTerms } from './labels';
import { ParticipantRow } from './participant-row';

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

function DueMenu({ due }: { due: Due }) {
  const { t } = useTranslation();
  return (
    <ActionMenu
      title={due.title}
      actions={[
        {
          label: t('dues.clone'),
          description: t('dues.cloneHint'),
          icon: 'copy-outline',
          onPress: () => router.push({ pathname: '/due/new', params: { cloneId: due.id } }),
        },
      ]}
    />
  );
}

export function TreasurerDue({ query }: { query: UseQueryResult<Due> }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const due = query.data;
  const all = due?.participants ?? [];
  const participants = {
    all,
    unpaid: all.filter(({ status }) => status !== 'paid'),
    paid: all.filter(({ status }) => status === 'paid'),
  };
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
        renderItem={(participant) => <ParticipantRow due={due!} participant={participant} />}
        header={
          due?.progress && (
            <>
              <CollectionCard due={due} progress={due.progress} />
              <Chips options={options} value={filter} onChange={setFilter} />
            </>
          )
        }
        empty={{
          icon: filter === 'unpaid' ? 'checkmark-done' : 'people-outline',
          title: t(`dues.noParticipants.${filter}.title`),
          message: t(`dues.noParticipants.${filter}.message`),
        }}
      />
      {due && participants.unpaid.length > 0 && (
        <Footer>
          <Button
            icon="add"
            label={t('payments.record')}
            onPress={() => router.push({ pathname: '/payment/batch', params: { dueId: due.id } })}
          />
        </Footer>
      )}
    </Screen>
  );
}
