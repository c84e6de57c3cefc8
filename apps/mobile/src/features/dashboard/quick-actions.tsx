import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/icon';
import { Inline } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const ACTIONS = [
  { key: 'due', icon: 'add-circle-outline', href: '/due/new' },
  { key: 'payment', icon: 'cash-outline', href: '/payment/new' },
  { key: 'expense', icon: 'camera-outline', href: '/expense/new' },
  { key: 'statement', icon: 'document-text-outline', href: '/statements' },
] as const satisfies { key: string; icon: IconName; href: Href }[];

export function QuickActions() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Inline gap="sm" align="stretch" wrap>
      {ACTIONS.map(({ key, icon, href }) => (
        <Touchable key={key} onPress={() => router.push(href)} style={styles.action}>
          <Icon name={icon} color="primary" size={22} />
          <Text variant="label" align="center">
            {t(`dashboard.quickActions.${key}`)}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    flexGrow: 1,
    minWidth: 64,
    padding: spacing.xs,
    minHeight: 70,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
