import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Row } from '@/components/row';
import { Column } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { IconTile } from '@/components/tile';
import { formatWarsawTime } from '@/lib/wall-time';
import { radius } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { getKindDetails } from './kinds';

interface NotificationRowProps {
  notification: Schemas['Notification'];
  showsClass: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, showsClass, onPress }: NotificationRowProps) {
  const { t } = useTranslation();

  const styles = useStyles();
  const { kind, title, body, classLabel, createdAt } = notification;
  const { icon, tone } = getKindDetails(kind);
  const isUnread = !notification.readAt;

  return (
    <Row
      leading={<IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />}
      title={title}
      subtitle={
        <Column gap="none">
          <Text variant="caption" color={isUnread ? 'text' : 'secondaryText'}>
            {body}
          </Text>
          {showsClass && <Caption>{t('classes.name', { label: classLabel })}</Caption>}
        </Column>
      }
      accessory={
        <Column gap="xs" align="flex-end">
          <Caption maxFontSizeMultiplier={1.2}>{formatWarsawTime(createdAt)}</Caption>
          {isUnread && (
            <View role="img" aria-label={t('notifications.unread')} style={styles.unreadMark} />
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStyles((colors) => ({
  unreadMark: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
