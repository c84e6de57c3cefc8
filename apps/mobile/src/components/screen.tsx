import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/lib/navigation';
import { size, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Button, type ButtonProps, IconButton } from './button';
import { useTabBarOffset } from './tab-bar';
import { Text } from './text';

/** The header does not scroll, so it must leave room for the content. */
export const HEADER_MAX_FONT_SCALE = 1.3;

const BottomSpaceContext = createContext(0);

/** The padding that keeps scrolling content clear of the tab bar, floating button or home bar. */
export function useContentPadding(): ViewStyle {
  const paddingBottom = use(BottomSpaceContext) + spacing.lg;
  return { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom };
}

interface ScreenProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  hasBackButton?: boolean;
  children: ReactNode;
}

/** A screen pushed onto the stack. Its children are a scrolling view, then an optional Footer. */
export function Screen({ title, actions, hasBackButton = true, children }: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, !hasBackButton && styles.tabHeader]}>
        {hasBackButton && (
          <IconButton label={t('common.back')} icon="chevron-back" onPress={goBack} />
        )}
        <Text
          variant={hasBackButton ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      <BottomSpaceContext value={insets.bottom}>{children}</BottomSpaceContext>
    </View>
  );
}

interface TabScreenProps {
  /** A string is shown as the screen's large title. */
  header: ReactNode;
  actions?: ReactNode;
  floatingButton?: ButtonProps;
  children: ReactNode;
}

export function TabScreen({ header, actions, floatingButton, children }: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarTop = useTabBarOffset() + size.tabBar;
  const bottomSpace = tabBarTop + (floatingButton ? spacing.md + size.button : 0);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, styles.tabHeader]}>
        {typeof header === 'string' ? (
          <Text variant="title" role="heading" style={styles.title}>
            {header}
          </Text>
        ) : (
          header
        )}
        {actions}
      </View>
      <BottomSpaceContext value={bottomSpace}>{children}</BottomSpaceContext>
      {floatingButton && (
        <View style={[styles.floatingButton, { bottom: tabBarTop + spacing.md }]}>
          <Button icon="add" isFloating {...floatingButton} />
        </View>
      )}
    </View>
  );
}

/** Holds a screen's main action within the thumb's reach, and above the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  tabHeader: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  floatingButton: { position: 'absolute', right: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
