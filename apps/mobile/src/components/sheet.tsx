import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { IconButton } from './button';
import { Text } from './text';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called on iOS, once the sheet has left the screen. */
  onDismiss?: () => void;
  /** The main action, which stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, isOpen, onClose, onDismiss, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { marginTop: insets.top + spacing.xxl }]}>
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton label={t('common.close')} icon="close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    // In the dark theme, the sheet is nearly as dark as the dimmed screen behind it.
    boxShadow: `0 0 0 1px ${colors.border}`,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
