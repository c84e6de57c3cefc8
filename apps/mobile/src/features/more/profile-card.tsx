import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { RowGroup } from '@/components/card';
import { TextSheet } from '@/components/form/text-sheet';
import { Row } from '@/components/row';
import { Caption, Text } from '@/components/text';
import { Avatar, IconTile } from '@/components/tile';
import { createDisplayNameSchema, getDisplayNameFieldProps } from '@/features/auth/display-name';
import { useUpdateProfile, useUser } from '@/features/auth/use-session';
import { useCurrentClass } from '@/features/classes/current-class';
import { getUnreadCountQuery } from '@/features/notifications/queries';
import { useServices } from '@/services/provider';

export function ProfileCard() {
  const { t } = useTranslation();
  const { role } = useCurrentClass();
  const user = useUser();
  const updateProfile = useUpdateProfile();
  const count = useQuery(getUnreadCountQuery(useServices().api)).data?.unreadCount ?? 0;
  const [isEditing, setIsEditing] = useState(false);
  if (!user) return null;

  const unreadLabel = t('notifications.unreadCount', { count });
  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={user.displayName} tone="success" />}
          title={user.displayName}
          subtitle={
            <>
              <Caption>{t(`classes.roles.${role}`)}</Caption>
              {!!user.email && <Caption numberOfLines={1}>{user.email}</Caption>}
            </>
          }
          trailing={
            <Text variant="captionStrong" color="primary">
              {t('common.edit')}
            </Text>
          }
          onPress={() => setIsEditing(true)}
        />
        <Row
          leading={<IconTile icon="notifications-outline" tone="warning" />}
          title={t('notifications.title')}
          trailing={
            count > 0 ? <Badge label={unreadLabel} icon="mail-unread" tone="info" /> : undefined
          }
          onPress={() => router.push('/notifications')}
        />
      </RowGroup>
      {isEditing && (
        <TextSheet
          title={t('more.editName')}
          field={getDisplayNameFieldProps(t)}
          schema={createDisplayNameSchema(t)}
          initialText={user.displayName}
          save={(displayName) => updateProfile({ displayName })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
