import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { Badge, type BadgeProps } from '@/components/badge';
import { RowGroup } from '@/components/card';
import type { IconName } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Column } from '@/components/stack';
import { Amount, Caption } from '@/components/text';
import { IconTile } from '@/components/tile';
import {
  isFailed,
  listBlockedRecords,
  type QueuedRecord,
  type RecordKind,
} from '@/offline/records';
import { useAllUnsentRecords } from '@/offline/use-unsent-records';

import { useUnsentActions } from './use-unsent-actions';

const KIND_ICONS: Record<RecordKind, IconName> = {
  due: 'wallet-outline',
  payment: 'card-outline',
  claim: 'hourglass-outline',
  handover: 'cash-outline',
  expense: 'receipt-outline',
  event: 'calendar-outline',
  signUp: 'bus-outline',
  attendance: 'people-outline',
  announcement: 'megaphone-outline',
  comment: 'chatbubble-outline',
};

function UnsentBadge({ record }: { record: QueuedRecord }) {
  const { t } = useTranslation();
  const badge: BadgeProps = isFailed(record)
    ? { label: t('offline.failed'), icon: 'alert-circle', tone: 'danger' }
    : { label: t('offline.pending'), icon: 'cloud-upload-outline', tone: 'neutral' };
  return <Badge {...badge} />;
}

interface UnsentRowProps {
  record: QueuedRecord;
  actions?: SheetAction[];
}

export function UnsentRow({ record, actions = [] }: UnsentRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const recordActions = useUnsentActions(record);
  const isBlocked = listBlockedRecords(useAllUnsentRecords()).includes(record);
  const { title, details, amount, icon = KIND_ICONS[record.kind], tone = 'info' } = record.summary;
  const { failureMessage } = record;

  const subtitle = (
    <Column gap="xs" align="flex-start">
      {!!details && <Caption>{details}</Caption>}
      <UnsentBadge record={record} />
      {!!failureMessage && <Caption color="danger">{failureMessage}</Caption>}
      {isBlocked && <Caption>{t('offline.blocked')}</Caption>}
    </Column>
  );
  return (
    <>
      <Row
        leading={<IconTile icon={icon} tone={failureMessage ? 'danger' : tone} />}
        title={title}
        subtitle={subtitle}
        trailing={
          amount === undefined ? undefined : <Amount value={amount} color="secondaryText" />
        }
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={isFailed(record) ? recordActions : [...actions, ...recordActions]}
      >
        <Notice
          tone={failureMessage ? 'danger' : 'neutral'}
          message={failureMessage ?? t(isBlocked ? 'offline.blocked' : 'offline.pendingHint')}
        />
      </ActionSheet>
    </>
  );
}

interface UnsentRowsProps<Item extends QueuedRecord> {
  /** Usually from `useUnsentRecords`, filtered to what the list is about. */
  records: Item[];
  /** Further actions for a pending record, such as recording a payment for a due. */
  listActions?: (record: Item) => SheetAction[];
}

/** A card of pending and failed records, for a list's header. It is nothing without records. */
export function UnsentRows<Item extends QueuedRecord>(props: UnsentRowsProps<Item>) {
  return (
    <RowGroup>
      {props.records.map((record) => (
        <UnsentRow key={record.id} record={record} actions={props.listActions?.(record)} />
      ))}
    </RowGroup>
  );
}
