import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/button';
import { RowGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-states';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { IconTile } from '@/components/tile';
import { useSignOut } from '@/features/auth/use-session';
import { joinDetails } from '@/lib/text';
import { useServices } from '@/services/provider';

import { ClassAvatar } from './class-avatar';
import { useOpenClass } from './current-class';
import { getClassesQuery } from './queries';

export function ClassPickerScreen() {
  const { t } = useTranslation();
  const query = useQuery(getClassesQuery(useServices().api));
  const openClass = useOpenClass();
  const signOut = useSignOut();
  const hasClasses = !!query.data?.length;

  return (
    <Screen
      title={t('classes.picker.title')}
      hasBackButton={hasClasses}
      actions={
        !hasClasses && (
          <IconButton label={t('auth.signOut')} icon="log-out-outline" onPress={signOut} />
        )
      }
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
            {!hasClasses && (
              <Button
                variant="plain"
                label={t('more.deleteAccount.title')}
                onPress={() => router.push('/delete-account')}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
