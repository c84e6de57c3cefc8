import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Notice } from '@/components/notice';
import { CheckRow } from '@/components/row';
import { Column, Inline } from '@/components/stack';
import { Amount, Caption, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';
import { radius, size, spacing, type Tone, tones } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import type { ReviewItem } from './review';
import {
  describeEffect,
  describePurpose,
  explainProposal,
  nameDecision,
  nameSender,
} from './transfer-text';

const APPEARANCES = {
  exact: { tone: 'success', icon: 'checkmark-circle' },
  suggested: { tone: 'warning', icon: 'help-circle' },
  unmatched: { tone: 'neutral', icon: 'remove-circle-outline' },
  edited: { tone: 'info', icon: 'pencil' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function DecisionButton({ item, onPress }: { item: ReviewItem; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { transfer, decision, isEdited, errorMessage } = item;
  const status = isEdited ? 'edited' : transfer.proposal.confidence;
  const { tone, icon } = APPEARANCES[status];
  const { foreground, background } = tones[tone];
  const effect = describeEffect(decision, t, format);
  const explanation = status === 'suggested' && explainProposal(transfer, t, format);

  return (
    <Touchable
      accessibilityHint={t('statements.editHint')}
      onPress={onPress}
      style={[styles.decision, { backgroundColor: colors[background] }]}
    >
      <Inline gap="sm">
        <Icon name={icon} color={foreground} />
        <Column grow gap="none">
          <Text variant="captionStrong" numberOfLines={1}>
            {nameDecision(decision, t)}
          </Text>
          <Text variant="label" color={foreground} numberOfLines={1}>
            {joinDetails(t(`statements.status.${status}`), describePurpose(decision, t))}
          </Text>
          {!!effect && <Caption color="text">{effect}</Caption>}
          {!!explanation && <Caption color="text">{explanation}</Caption>}
        </Column>
        <Icon name="chevron-forward" color={foreground} size={16} />
      </Inline>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Touchable>
  );
}

interface TransferCardProps {
  item: ReviewItem;
  onToggle: () => void;
  onEdit: () => void;
}

/** What the bank shows, above what will be booked for it. `TransferMenu` has both in full. */
export function TransferCard({ item, onToggle, onEdit }: TransferCardProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { transfer, decision } = item;
  return (
    <RowGroup>
      <View>
        <CheckRow
          title={nameSender(transfer, t)}
          subtitle={
            <Caption numberOfLines={1}>
              {joinDetails(formatDay(transfer.date, 'short'), transfer.title)}
            </Caption>
          }
          trailing={<Amount value={transfer.amount} />}
          isChecked={item.isSelected}
          onToggle={decision ? onToggle : onEdit}
        />
        <DecisionButton item={item} onPress={onEdit} />
      </View>
    </RowGroup>
  );
}

const MARGIN = 6;

const styles = StyleSheet.create({
  decision: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    margin: MARGIN,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radius.card - MARGIN,
  },
});
