import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { QueryList } from '@/components/query-states';
import { Row } from '@/components/row';
import { Footer, Screen } from '@/components/screen';
import { Column } from '@/components/stack';
import { Amount, Caption } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useClassScope, useIsTreasurer } from '@/features/classes/current-class';
import { UnsentRows } from '@/features/offline/unsent-rows';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';
import { useUnsentRecords } from '@/offline/use-unsent-records';

import { HandoverBadge } from './handover-status';
import { getHandoversQuery, type Handover } from './queries';

const FILTERS = ['all', 'scheduled', 'confirmed'] as const;

function HandoverRow({ handover }: { handover: Handover }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const childNames = handover.payments.map((payment) => payment.childName).join(', ');
  return (
    <Row
      leading={<IconTile icon="cash-outline" />}
      title={childNames || handover.giverName || t('common.deletedUser')}
      subtitle={
        <Column gap="xs" align="flex-start">
          <Caption>
            {joinDetails(formatDay(handover.date, 'short'), handover.receiptNumber)}
          </Caption>
          <HandoverBadge handover={handover} />
        </Column>
      }
      trailing={<Amount value={handover.amount} />}
      onPress={() =>
        router.push({ pathname: '/handover/[handoverId]', params: { handoverId: handover.id } })
      }
    />
  );
}

export function HandoversScreen() {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId?: string }>();
  const isTreasurer = useIsTreasurer();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const state = filter === 'all' ? undefined : filter;
  const query = useInfiniteQuery(getHandoversQuery(useClassScope(), { state, childId }));
  const unsentRecords = useUnsentRecords('handover').filter(
    ({ body }) => !childId || body.payments.some((payment) => payment.childId === childId),
  );

  return (
    <Screen title={t('handovers.title')}>
      <QueryList
        query={query}
        layout="rows"
        items={query.data?.pages.flatMap((page) => page.results) ?? []}
        getKey={(handover) => handover.id}
        renderItem={(handover) => <HandoverRow handover={handover} />}
        header={
          <>
            {isTreasurer && (
              <Chips
                options={FILTERS.map((value) => ({
                  value,
                  label: t(`handovers.filters.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
            )}
            <UnsentRows records={unsentRecords} />
          </>
        }
        empty={{
          icon: 'cash-outline',
          title: t('handovers.empty.title'),
          message: isTreasurer ? t('handovers.empty.treasurer') : t('handovers.empty.family'),
        }}
      />
      {isTreasurer && (
        <Footer>
          <Button
            label={t('handovers.new')}
            icon="add"
            onPress={() => router.push({ pathname: '/handover/new', params: { childId } })}
          />
        </Footer>
      )}
    </Screen>
  );
}
