import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { RowGroup } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { useFormat } from '@/i18n/use-format';

import { listEntryDetails, summarizeEntry } from './history-text';

type Entry = Schemas['HistoryEntry'];

interface RecordLink {
  kind: 'due' | 'child' | 'expense' | 'handover';
  href: Href;
}

/** Return the screen of the entry's record, if it has one. */
function getRecordLink({ action, recordId }: Entry): RecordLink | undefined {
  if (action === 'due_deleted') return undefined;
  if (/^(due|participant)_/.test(action)) return { kind: 'due', href: `/due/${recordId}` };
  if (/^(credit_|child_(de|re)activated)/.test(action)) {
    return { kind: 'child', href: `/child/${recordId}` };
  }
  if (action.startsWith('expense_')) return { kind: 'expense', href: `/expense/${recordId}` };
  if (action.startsWith('handover_')) return { kind: 'handover', href: `/handover/${recordId}` };
  return undefined;
}

interface HistoryEntrySheetProps {
  entry: Entry;
  isOpen: boolean;
  onClose: () => void;
}

export function HistoryEntrySheet({ entry, ...sheet }: HistoryEntrySheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const link = getRecordLink(entry);
  const openAction: SheetAction | false = !!link && {
    label: t(`ledger.history.open.${link.kind}`),
    icon: 'open-outline',
    onPress: () => router.push(link.href),
  };
  return (
    <ActionSheet {...sheet} title={summarizeEntry(entry, t).action} actions={[openAction]}>
      <RowGroup>
        {listEntryDetails(entry, t, format).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </RowGroup>
    </ActionSheet>
  );
}
