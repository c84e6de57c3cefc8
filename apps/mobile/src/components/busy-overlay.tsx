import Spinner from 'react-native-loading-spinner-overlay';

import { useTheme } from '@/theme/use-theme';

/** Blocks the whole screen. Where a button started the work, its own `isBusy` is enough. */
export function BusyOverlay({ isVisible }: { isVisible: boolean }) {
  const { colors } = useTheme();
  return <Spinner visible={isVisible} color={colors.onSummary} overlayColor={colors.scrim} />;
}
