import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, size, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const MAX_SHOWN_COUNT = 99;

export function NotificationBell({ unreadCount }: { unreadCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label =
    unreadCount > 0
      ? t('dashboard.unreadNotifications', { unreadCount })
      : t('dashboard.notifications');
  return (
    <Touchable aria-label={label} onPress={() => router.push('/notifications')} style={styles.bell}>
      <Icon name="notifications-outline" size={22} />
      {unreadCount > 0 && (
        <View style={styles.counter}>
          <Text variant="tab" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bell: {
    width: size.touchTarget,
    height: size.touchTarget,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  counter: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
