import { type ReactNode, type Ref, useState } from 'react';
import { RefreshControl, type RefreshControlProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { useContentPadding } from './screen';

/** Keeps the focused field and its error above a Footer that rides on the keyboard. */
const FOCUSED_FIELD_OFFSET = 120;

export function useRefreshProps(refresh?: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.card,
    onRefresh: () => {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
  };
}

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScrollBody({ children, onRefresh, ref }: ScrollBodyProps) {
  const refreshProps = useRefreshProps(onRefresh);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, useContentPadding()]}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 }, content: { gap: spacing.md } });
