import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useFormat } from '@/i18n/use-format';
import { type ColorName, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;

/** As on both platforms, text that is already large grows less than body text. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  amount: 1.3,
  title: 1.4,
  heading: 1.7,
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

export function Caption(props: TextProps) {
  return <Text variant="caption" color="secondaryText" {...props} />;
}

export function Amount({ value, style, ...props }: TextProps & { value: number }) {
  const { formatAmount } = useFormat();
  return (
    <Text variant="strong" style={[styles.amount, style]} {...props}>
      {formatAmount(value)}
    </Text>
  );
}

const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });
