import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { QueryList } from '@/components/query-states';
import { Footer, Screen } from '@/components/screen';
import { useClassScope } from '@/features/classes/current-class';

import { InvitationCard } from './invitation-card';
import { NewInvitationSheet } from './new-invitation-sheet';
import { getInvitationsQuery } from './queries';

export function InvitationsScreen() {
  const { t } = useTranslation();
  const query = useQuery(getInvitationsQuery(useClassScope()));
  const [isCreating, setIsCreating] = useState(false);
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
        <Button icon="add" label={t('invitations.new')} onPress={() => setIsCreating(true)} />
      </Footer>
      {isCreating && <NewInvitationSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
