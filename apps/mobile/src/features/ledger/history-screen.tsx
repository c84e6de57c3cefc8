import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { GroupedRow } from '@/components/grouped-row';
import type { IconName } from '@/components/icon';
import { QueryList } from '@/components/query-states';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Amount } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { groupBy } from '@/lib/collections';
import { getToday, getWarsawDay } from '@/lib/dates';
import { flattenGroups } from '@/lib/grouped-items';
import type { Tone } from '@/theme/tokens';

import { HistoryEntrySheet } from './history-entry-sheet';
import { summarizeEntry } from './history-text';
import { getHistoryQuery } from './queries';

type Entry = Schemas['HistoryEntry'];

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

function HistoryRow({ entry, onPress }: { entry: Entry; onPress: () => void }) {
  const { t } = useTranslation();
  const { action, subject, amount } = summarizeEntry(entry, t);
  return (
    <Row
      leading={<EntryIcon action={entry.action} />}
      title={subject || action}
      subtitle={subject && action}
      trailing={amount !== undefined && <Amount value={amount} />}
      onPress={onPress}
    />
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const query = useInfiniteQuery(getHistoryQuery(useClassScope()));
  const [selectedEntry, setSelectedEntry] = useState<Entry>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entries = query.data?.pages.flatMap((page) => page.results) ?? [];

  function getDayLabel({ createdAt }: Entry): string {
    const day = getWarsawDay(createdAt);
    return day === getToday() ? t('common.today') : formatDay(day);
  }

  function openEntry(entry: Entry) {
    setSelectedEntry(entry);
    setIsSheetOpen(true);
  }

  return (
    <Screen title={t('ledger.history.title')}>
      <QueryList
        query={query}
        layout="plain"
        items={flattenGroups(groupBy(entries, getDayLabel))}
        getKey={({ item }) => item.id}
        renderItem={(row) => (
          <GroupedRow position={row}>
            <HistoryRow entry={row.item} onPress={() => openEntry(row.item)} />
          </GroupedRow>
        )}
        empty={{
          icon: 'time-outline',
          title: t('ledger.history.emptyTitle'),
          message: t('ledger.history.emptyMessage'),
        }}
      />
      {selectedEntry && (
        <HistoryEntrySheet
          entry={selectedEntry}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
