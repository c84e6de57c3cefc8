import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/badge';
import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { CheckRow } from '@/components/row';
import { Column, Inline } from '@/components/stack';
import { Amount, Caption, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { describeInstallment } from '@/features/dues/labels';
import { type Format, useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';
import { size, spacing } from '@/theme/tokens';

import { listShares, type ReviewItem, type Share, type Transfer } from './review';

const BADGES = {
  exact: { tone: 'success', icon: 'checkmark-circle' },
  suggested: { tone: 'warning', icon: 'help-circle' },
  unmatched: { tone: 'neutral', icon: 'remove-circle-outline' },
  edited: { tone: 'info', icon: 'pencil' },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

export function nameSender(transfer: Transfer, t: TFunction): string {
  return transfer.senderName || t('statements.unknownSender');
}

/** Return why the server proposes what it does, and what to check. */
function explainProposal({ proposal }: Transfer, t: TFunction, format: Format): string {
  const { confidence, reason, caveat, record } = proposal;
  if (confidence === 'exact') return '';
  const reasonText = t(`statements.reasons.${reason}`);
  if (!caveat) return reasonText;
  const recordValues = record && {
    day: format.formatDay(record.date),
    amount: format.formatAmount(record.amount),
  };
  return `${reasonText} ${t(`statements.caveats.${caveat}`, { ...recordValues })}`;
}

function ShareLines({ share, hasAmount }: { share: Share; hasAmount: boolean }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  return (
    <Column gap="none">
      <Text variant="captionStrong">
        {joinDetails(share.childName, hasAmount && formatAmount(share.amount))}
      </Text>
      {share.installments.map((installment) => (
        <Caption key={installment.id}>
          {joinDetails(installment.dueTitle, describeInstallment(installment, t))}
        </Caption>
      ))}
      {share.creditAmount > 0 && (
        <Caption>{t('statements.credit', { amount: formatAmount(share.creditAmount) })}</Caption>
      )}
    </Column>
  );
}

function DecisionLines({ decision }: Pick<ReviewItem, 'decision'>) {
  const { t } = useTranslation();
  const shares = listShares(decision);
  return (
    <Column gap="xs" style={styles.decision}>
      {!decision && (
        <Text variant="captionStrong" color="primary">
          {t('statements.assign')}
        </Text>
      )}
      {decision?.kind === 'income' && <Text variant="captionStrong">{decision.title}</Text>}
      {shares.map((share) => (
        <ShareLines key={share.childId} share={share} hasAmount={shares.length > 1} />
      ))}
      {decision && decision.kind !== 'payment' && (
        <Caption color="info">{t(`statements.kinds.${decision.kind}`)}</Caption>
      )}
    </Column>
  );
}

interface TransferCardProps {
  item: ReviewItem;
  onToggle: () => void;
  onEdit: () => void;
}

/** What the bank shows, above what will be booked for it. */
export function TransferCard({ item, onToggle, onEdit }: TransferCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { transfer, decision, isEdited, errorMessage } = item;
  const status = isEdited ? 'edited' : transfer.proposal.confidence;
  const explanation = isEdited ? '' : explainProposal(transfer, t, format);
  return (
    <RowGroup>
      <CheckRow
        title={nameSender(transfer, t)}
        subtitle={joinDetails(format.formatDay(transfer.date, 'short'), transfer.title)}
        trailing={<Amount value={transfer.amount} />}
        isChecked={item.isSelected}
        onToggle={decision ? onToggle : onEdit}
      />
      <Touchable accessibilityHint={t('statements.editHint')} onPress={onEdit} style={styles.body}>
        <Inline gap="xs">
          <Inline grow wrap gap="xs">
            <DecisionLines decision={decision} />
            <Badge {...BADGES[status]} label={t(`statements.status.${status}`)} />
          </Inline>
          <Icon name="chevron-forward" color="secondaryText" size={18} />
        </Inline>
        {!!explanation && (
          <Caption color={decision ? 'warning' : 'secondaryText'}>{explanation}</Caption>
        )}
        {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: {
    minHeight: size.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: spacing.xs,
  },
  decision: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
