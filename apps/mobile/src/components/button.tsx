import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { type ColorName, floatingShadow, radius, size, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';
import { MAX_FONT_SCALE, Text } from './text';
import { Touchable } from './touchable';

/** A long Polish word cannot wrap, and above this scale it overflows half a row. */
const SHARED_ROW_MAX_FONT_SCALE = 1.3;
/** In a narrower window, measured at the default text size, the label needs the icon's room. */
const ICON_MIN_WINDOW_WIDTHS = { fullRow: 240, sharedRow: 350 };

interface Variant {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'success', background: 'successTint' },
  outline: { foreground: 'text', border: 'fieldBorder' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  plain: { foreground: 'primary' },
  onSummary: { foreground: 'summaryStart', background: 'onSummary' },
} satisfies Record<string, Variant>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a row equally with its neighbors. */
  grow?: boolean;
  isFloating?: boolean;
}

export function Button({ label, icon, variant = 'primary', isBusy, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background, border }: Variant = VARIANTS[variant];
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcon =
    width / fontScale >= ICON_MIN_WINDOW_WIDTHS[props.grow ? 'sharedRow' : 'fullRow'];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={props.isDisabled || isBusy}
      onPress={props.onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        props.grow && styles.grow,
        props.isFloating && styles.floating,
        props.isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && hasRoomForIcon && !isBusy && <Icon name={icon} color={foreground} />}
      <Text
        variant="button"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={props.grow ? SHARED_ROW_MAX_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function IconButton({ label, icon, color, isDisabled, onPress }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.iconButton, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

export function TextButton({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>) {
  return (
    <Touchable onPress={onPress} style={styles.textButton}>
      <Text variant="captionStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, minWidth: 0 },
  grow: { flex: 1 },
  floating: { paddingHorizontal: spacing.xl, borderRadius: 18, boxShadow: floatingShadow },
  disabled: { opacity: 0.45 },
  iconButton: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textButton: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
