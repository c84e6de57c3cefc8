import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = 'text', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
