import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Badge } from '@/components/badge';
import { RowGroup } from '@/components/card';
import { SheetForm } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Avatar, IconTile } from '@/components/tile';
import { DISPLAY_NAME_MAX_LENGTH } from '@/features/auth/name-screen';
import { useUpdateProfile, useUser } from '@/features/auth/use-session';
import { useCurrentClass } from '@/features/classes/current-class';
import { getUnreadCountQuery } from '@/features/notifications/queries';
import { createTextSchema } from '@/lib/schemas';
import { joinDetails } from '@/lib/text';
import { useServices } from '@/services/provider';

function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: z.object({ displayName: createTextSchema(t, DISPLAY_NAME_MAX_LENGTH) }),
    defaultValues: { displayName },
    save: useUpdateProfile(),
    onSaved: onClose,
  });
  return (
    <SheetForm
      title={t('more.editName')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.name.label')}
        hint={t('auth.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </SheetForm>
  );
}

export function ProfileCard() {
  const { t } = useTranslation();
  const { role } = useCurrentClass();
  const user = useUser();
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
          subtitle={joinDetails(t(`classes.roles.${role}`), user.email)}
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
          trailing={count > 0 ? <Badge label={unreadLabel} icon="mail-unread" tone="info" /> : null}
          onPress={() => router.push('/notifications')}
        />
      </RowGroup>
      {isEditing && (
        <NameSheet displayName={user.displayName} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
