import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, tones } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => unknown;
}

export function Notice({ message, tone = 'neutral', icon, onPress }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const defaultIcon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline';
  const notice = (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? defaultIcon} color={foreground} size={18} />
      <Text variant="caption" color={foreground} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" color={foreground} size={16} />}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={onPress}>
      {notice}
    </Touchable>
  ) : (
    notice
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
