import { View } from 'react-native';

import { radius } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

interface ProgressBarProps {
  value: number;
  /** Drawn after `value` in a second color, such as money that waits for confirmation. */
  pendingValue?: number;
  total: number;
}

/** Decorative: the text beside it gives the numbers. */
export function ProgressBar({ value, pendingValue = 0, total }: ProgressBarProps) {
  const styles = useStyles();
  const getWidth = (part: number) => ({ width: `${total ? (100 * part) / total : 0}%` as const });
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.value, getWidth(value)]} />
      <View style={[styles.pending, getWidth(pendingValue)]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 7,
    flexDirection: 'row',
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  value: { backgroundColor: colors.primary },
  pending: { backgroundColor: colors.infoBar },
}));
