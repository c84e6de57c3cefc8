import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow, radius, size, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';

type ToastKind = 'success' | 'error';
type ShowToast = (message: string, kind?: ToastKind) => void;

const DURATION_MS: Record<ToastKind, number> = { success: 2500, error: 6000 };

const ToastContext = createContext<ShowToast>(() => {});

export function useToast(): ShowToast {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        // It lies over the header, because the row below that is usually the one that changed.
        <View style={[styles.toast, { top: insets.top + spacing.xs }]}>
          <Icon name={toast.kind === 'error' ? 'alert-circle' : 'checkmark-circle'} color="page" />
          <Text variant="captionStrong" color="page" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: size.header - spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
