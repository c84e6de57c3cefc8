import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow, radius, size, spacing } from '@/theme/tokens';
import { createStyles, useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface TabBarItem {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** The distance from the bottom of the screen to the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

export function TabBar({ items }: { items: TabBarItem[] }) {
  const styles = useStyles();
  const { page } = useTheme().colors;
  const bottom = useTabBarOffset();
  return (
    <>
      <LinearGradient
        colors={[`${page}00`, page]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + size.tabBar }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {items.map(({ label, icon, isSelected, onPress }) => {
          const color = isSelected ? 'success' : 'secondaryText';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={onPress}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} color={color} size={22} />
              <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: size.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  // The basis follows the label, so that six tabs fit a narrow phone without being cut.
  tab: {
    flexGrow: 1,
    minWidth: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radius.pill,
  },
  selectedTab: { backgroundColor: colors.successTint },
}));
