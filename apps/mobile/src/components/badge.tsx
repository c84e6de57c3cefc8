import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, type Tone, tones } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A status is always an icon, a word and a color together. */
export function Badge({ label, icon, tone }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={13} />
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: size.badge,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
