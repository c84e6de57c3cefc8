import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { Badge } from '@/components/badge';
import { RowGroup } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { ReasonSheet } from '@/components/form/reason-sheet';
import type { IconName } from '@/components/icon';
import { Row } from '@/components/row';
import { Column } from '@/components/stack';
import { Amount, Caption } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useToast } from '@/components/toast';
import type { Tone } from '@/theme/tokens';

export interface Voiding {
  label: string;
  /** Names the effect on the balance. */
  message: string;
  save: (reason: string) => Promise<unknown>;
}

interface EntryRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Negative for money that left the fund. */
  amount: number;
  /** A voided or rejected entry is struck through. */
  isCancelled: boolean;
  badge?: ReactNode;
  note?: string;
  reason: string;
  actions?: (SheetAction | false)[];
  /** `false` where the user cannot void the entry. */
  voiding: Voiding | false;
  /** More details for the entry's sheet. */
  children?: ReactNode;
}

export function VoidedBadge() {
  const { t } = useTranslation();
  return <Badge tone="neutral" icon="ban-outline" label={t('ledger.voided')} />;
}

/** A payment, refund or income. It opens a sheet with its details and corrections. */
export function EntryRow({ title, note, reason, actions = [], voiding, ...props }: EntryRowProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  // Kept in state, because the `voiding` prop turns false before the sheet has closed.
  const [activeVoiding, setActiveVoiding] = useState<Voiding | null>(null);
  const content = {
    title,
    subtitle: (
      <Column gap="xs" align="flex-start">
        <Caption>{props.subtitle}</Caption>
        {props.badge}
      </Column>
    ),
    leading: <IconTile icon={props.icon} tone={props.isCancelled ? 'neutral' : props.tone} />,
    trailing: (
      <Amount
        value={props.amount}
        color={props.isCancelled ? 'secondaryText' : 'text'}
        style={props.isCancelled && styles.cancelled}
      />
    ),
  };

  return (
    <>
      <Row {...content} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={t('ledger.details')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          ...actions,
          voiding && {
            label: voiding.label,
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => setActiveVoiding(voiding),
          },
        ]}
      >
        <RowGroup>
          <Row {...content} />
          {!!note && <DetailRow label={t('payments.note')} value={note} />}
          {!!reason && <DetailRow label={t('common.reason')} value={reason} />}
        </RowGroup>
        {props.children}
      </ActionSheet>
      {activeVoiding && (
        <ReasonSheet
          title={activeVoiding.label}
          message={activeVoiding.message}
          placeholder={t('ledger.voidPlaceholder')}
          submitLabel={activeVoiding.label}
          save={async (voidReason) => {
            await activeVoiding.save(voidReason);
            showToast(t('ledger.entryVoided'));
          }}
          onClose={() => setActiveVoiding(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ cancelled: { textDecorationLine: 'line-through' } });
