import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';

import { lightColors, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Icon } from './icon';
import { Caption, Text } from './text';
import { Touchable } from './touchable';

const MIN_TEXT_WIDTH = 130;

interface RowContentProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Drops below the text when both do not fit on one line. */
  trailing?: ReactNode;
  /** An icon or a switch that always stays at the end of the row. */
  accessory?: ReactNode;
}

export function RowContent({ title, subtitle, leading, trailing, accessory }: RowContentProps) {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.content}>
      {leading}
      <View style={styles.wrapping}>
        <View style={[styles.text, { flexBasis }]}>
          <Text variant="strong">{title}</Text>
          {typeof subtitle === 'string' ? !!subtitle && <Caption>{subtitle}</Caption> : subtitle}
        </View>
        {trailing}
      </View>
      {accessory}
    </View>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => unknown;
  accessibilityLabel?: string;
}

/** A row that can be pressed ends in a chevron, unless it has a `trailing` part or an `accessory`. */
export function Row({ onPress, accessibilityLabel, ...content }: RowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  const chevron = <Icon name="chevron-forward" color="secondaryText" size={18} />;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      <RowContent accessory={content.trailing === undefined && chevron} {...content} />
    </Touchable>
  );
}

/** The check mark is always white, so the fill is the darker green in both schemes. */
const CHECKED_COLOR = lightColors.primary;

interface CheckRowProps extends Omit<RowContentProps, 'leading'> {
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckRow({ isChecked, onToggle, ...content }: CheckRowProps) {
  const { colors } = useTheme();
  const borderColor = isChecked ? CHECKED_COLOR : colors.fieldBorder;
  return (
    <View style={styles.checkRow}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={onToggle}
        style={[styles.row, styles.checkRowContent]}
      >
        <RowContent {...content} />
      </Touchable>
      {/* The row is the control, so the box lies over it and takes no touches. */}
      <View aria-hidden style={[styles.checkboxFrame, { borderColor }]}>
        <Checkbox
          value={isChecked}
          color={CHECKED_COLOR}
          style={[styles.checkbox, !isChecked && styles.hidden]}
        />
      </View>
    </View>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing' | 'accessory'> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      aria-label={content.title}
      value={isOn}
      onValueChange={(value) => void onChange(value)}
      trackColor={{ true: colors.primary, false: colors.fieldBorder }}
      thumbColor={colors.onSummary}
    />
  );
  return <Row {...content} accessory={toggle} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 14, paddingVertical: 11, justifyContent: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  checkRow: { justifyContent: 'center' },
  checkRowContent: { paddingLeft: 50 },
  checkboxFrame: {
    position: 'absolute',
    left: 14,
    borderWidth: 2,
    borderRadius: 7,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  checkbox: { width: 20, height: 20 },
  hidden: { opacity: 0 },
});
