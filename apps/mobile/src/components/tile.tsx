import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/lib/text';
import { radius, size, type Tone, tones } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const AVATAR_TONES: Tone[] = ['info', 'success', 'warning', 'neutral'];

/** The tinted square that leads a row. */
export function IconTile({ icon, tone = 'success' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={icon} color={tones[tone].foreground} />
    </View>
  );
}

function getAvatarTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'neutral';
}

interface AvatarProps {
  name: string;
  /** Replaces the initials of `name`. */
  text?: string;
  tone?: Tone;
}

export function Avatar({
  name,
  text = getInitials(name),
  tone = getAvatarTone(name),
}: AvatarProps) {
  const { colors } = useTheme();
  const backgroundColor = colors[tones[tone].background];
  return (
    <View aria-hidden style={[styles.tile, styles.round, { backgroundColor }]}>
      <Text variant="captionStrong" color={tones[tone].foreground} maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.pill },
});
