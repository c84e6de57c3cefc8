import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionMenu } from '@/components/action-sheet';
import { RowGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { QueryView } from '@/components/query-states';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { IconTile } from '@/components/tile';
import { useSignOut } from '@/features/auth/use-session';
import { joinDetails } from '@/lib/text';
import { useServices } from '@/services/provider';

import { ClassAvatar } from './class-avatar';
import { findCurrentClass, useOpenClass } from './current-class';
import { getClassesQuery } from './queries';

/** A user without a class cannot reach these actions under More. */
function AccountMenu() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ActionMenu
      title={t('more.groups.account')}
      actions={[
        { label: t('auth.signOut'), icon: 'log-out-outline', onPress: signOut },
        {
          label: t('more.deleteAccount.title'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: () => router.push('/delete-account'),
        },
      ]}
    />
  );
}

export function ClassPickerScreen() {
  const { t } = useTranslation();
  const { api, preferences } = useServices();
  const query = useQuery(getClassesQuery(api));
  const selectedClassId = useStore(preferences, (state) => state.selectedClassId);
  const currentClassId = findCurrentClass(query.data ?? [], selectedClassId)?.id;
  const openClass = useOpenClass();
  const hasClasses = !!query.data?.length;

  return (
    <Screen
      title={t('classes.picker.title')}
      hasBackButton={hasClasses}
      actions={!hasClasses && <AccountMenu />}
    >
      <QueryView query={query}>
        {(classes) => (
          <>
            {!hasClasses && (
              <EmptyState
                icon="school-outline"
                title={t('classes.picker.emptyTitle')}
                message={t('classes.picker.emptyMessage')}
              />
            )}
            <RowGroup>
              {classes.map(({ id, label, school, schoolYear, role }) => (
                <Row
                  key={id}
                  leading={<ClassAvatar label={label} />}
                  title={t('classes.name', { label })}
                  subtitle={joinDetails(t(`classes.roles.${role}`), school, schoolYear)}
                  {...(id === currentClassId && {
                    accessory: <Icon name="checkmark-circle" color="primary" size={22} />,
                  })}
                  onPress={() => openClass(id)}
                />
              ))}
            </RowGroup>
            <RowGroup>
              <Row
                leading={<IconTile icon="add" />}
                title={t('classes.create.title')}
                subtitle={t('classes.picker.createHint')}
                onPress={() => router.push('/classes/new')}
              />
              <Row
                leading={<IconTile icon="key-outline" tone="info" />}
                title={t('classes.join.title')}
                subtitle={t('classes.picker.joinHint')}
                onPress={() => router.push('/join')}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
