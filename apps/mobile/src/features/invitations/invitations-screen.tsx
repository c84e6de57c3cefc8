import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { QueryList } from '@/components/query-states';
import { Footer, Screen } from '@/components/screen';
import { useClassScope } from '@/features/classes/current-class';
import { ROLES } from '@/features/classes/roles';

import { InvitationCard } from './invitation-card';
import { NewInvitationSheet } from './new-invitation-sheet';
import { getInvitationsQuery } from './queries';

export function InvitationsScreen() {
  const { t } = useTranslation();
  const query = useQuery(getInvitationsQuery(useClassScope()));
  const linkedRole = useLocalSearchParams<{ role?: string }>().role;
  // A link with `role` opens the form, unless that role already has a code to share.
  const missingRole =
    query.data &&
    ROLES.find(
      (role) => role === linkedRole && !query.data.some((invitation) => invitation.role === role),
    );
  const [isCreating, setIsCreating] = useState<boolean>();
  return (
    <Screen title={t('invitations.title')}>
      <QueryList
        query={query}
        items={query.data ?? []}
        getKey={(invitation) => invitation.id}
        renderItem={(invitation) => <InvitationCard key={invitation.id} invitation={invitation} />}
        empty={{
          icon: 'mail-open-outline',
          title: t('invitations.emptyTitle'),
          message: t('invitations.emptyMessage'),
        }}
      />
      <Footer>
        <Button
          variant={query.data?.length ? 'tonal' : 'primary'}
          icon="add"
          label={t('invitations.new')}
          onPress={() => setIsCreating(true)}
        />
      </Footer>
      {(isCreating ?? !!missingRole) && (
        <NewInvitationSheet
          initialRole={missingRole ?? 'parent'}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
