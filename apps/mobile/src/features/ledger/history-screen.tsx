import { useInfiniteQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { RowSegment } from '@/components/card';
import type { IconName } from '@/components/icon';
import { QueryList } from '@/components/query-states';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { GroupLabel } from '@/components/section';
import { Column } from '@/components/stack';
import { Caption } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { groupBy } from '@/lib/collections';
import { formatInWarsaw, getToday, getWarsawDay } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { spacing, type Tone } from '@/theme/tokens';

import { describeEntry, getPersonName, listEntryDetails } from './history-text';
import { getHistoryQuery } from './queries';

type Entry = Schemas['HistoryEntry'];

interface HistoryItem {
  entry: Entry;
  day: string;
  isFirst: boolean;
  isLast: boolean;
}

/** An action gets the appearance of the first pattern that matches its name. */
const APPEARANCES: [RegExp, IconName, Tone][] = [
  [/_(voided|rejected|cancelled|undone|deleted)$/, 'ban-outline', 'danger'],
  [/^bank_account/, 'card-outline', 'warning'],
  [/_(claimed|scheduled|withdrawn)$/, 'hourglass-outline', 'info'],
  [/^(payment|handover|credit)/, 'cash-outline', 'success'],
  [/^income/, 'trending-up-outline', 'success'],
  [/^statement/, 'document-text-outline', 'success'],
  [/^(refund|payout)/, 'arrow-undo-outline', 'warning'],
  [/^expense/, 'receipt-outline', 'warning'],
  [/^(due|participant)/, 'wallet-outline', 'info'],
  [/^(member|role|child)/, 'person-outline', 'neutral'],
];

function EntryIcon({ action }: Pick<Entry, 'action'>) {
  const [, icon, tone] = APPEARANCES.find(([pattern]) => pattern.test(action)) ?? [];
  return <IconTile icon={icon ?? 'school-outline'} tone={tone ?? 'neutral'} />;
}

/** Return the screen of the entry's record, if it has one. */
function getRecordHref({ action, recordId }: Entry): Href | undefined {
  if (action === 'due_deleted') return undefined;
  if (/^(due|participant)_/.test(action)) return `/due/${recordId}`;
  if (/^(credit_|child_(de|re)activated)/.test(action)) return `/child/${recordId}`;
  if (action.startsWith('expense_')) return `/expense/${recordId}`;
  if (action.startsWith('handover_')) return `/handover/${recordId}`;
  return undefined;
}

function HistoryRow({ item: { entry, day, isFirst, isLast } }: { item: HistoryItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = formatInWarsaw(entry.createdAt, 'HH:mm');
  const details = listEntryDetails(entry, t, format);
  const href = getRecordHref(entry);
  return (
    <Column gap="sm" style={isLast && styles.lastRow}>
      {isFirst && (
        <GroupLabel>{day === getToday() ? t('common.today') : format.formatDay(day)}</GroupLabel>
      )}
      <RowSegment isFirst={isFirst} isLast={isLast}>
        <Row
          leading={<EntryIcon action={entry.action} />}
          title={describeEntry(entry, t, format)}
          onPress={href ? () => router.push(href) : undefined}
          subtitle={
            <>
              {details.map((detail) => (
                <Caption key={detail} color="text">
                  {detail}
                </Caption>
              ))}
              <Caption>{joinDetails(getPersonName(entry.actorName, t), time)}</Caption>
            </>
          }
        />
      </RowSegment>
    </Column>
  );
}

function listHistoryItems(entries: Entry[]): HistoryItem[] {
  return groupBy(entries, (entry) => getWarsawDay(entry.createdAt)).flatMap(([day, dayEntries]) =>
    dayEntries.map((entry, index) => ({
      entry,
      day,
      isFirst: index === 0,
      isLast: index === dayEntries.length - 1,
    })),
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getHistoryQuery(useClassScope()));
  return (
    <Screen title={t('ledger.history.title')}>
      <QueryList
        query={query}
        layout="plain"
        items={listHistoryItems(query.data?.pages.flatMap((page) => page.results) ?? [])}
        getKey={({ entry }) => entry.id}
        renderItem={(item) => <HistoryRow item={item} />}
        empty={{
          icon: 'time-outline',
          title: t('ledger.history.emptyTitle'),
          message: t('ledger.history.emptyMessage'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ lastRow: { paddingBottom: spacing.md } });
