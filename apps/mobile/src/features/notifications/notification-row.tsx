import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Row } from '@/components/row';
import { Column } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useFormat } from '@/i18n/use-format';
import { getToday, getWarsawDay } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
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
  const { formatDay } = useFormat();
  const styles = useStyles();
  const { kind, title, body, classLabel, createdAt } = notification;
  const { icon, tone } = getKindDetails(kind);
  const isUnread = !notification.readAt;
  const day = getWarsawDay(createdAt);
  const dayText = day === getToday() ? t('common.today') : formatDay(day);
  const details = joinDetails(
    showsClass && t('classes.name', { label: classLabel }),
    `${dayText}, ${formatWarsawTime(createdAt)}`,
  );

  return (
    <Row
      leading={<IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />}
      title={title}
      subtitle={
        <Column gap="none">
          <Text variant="caption" color={isUnread ? 'text' : 'secondaryText'}>
            {body}
          </Text>
          <Caption>{details}</Caption>
        </Column>
      }
      trailing={
        isUnread && (
          <View role="img" aria-label={t('notifications.unread')} style={styles.unreadMark} />
        )
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStyles((colors) => ({
  unreadMark: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
