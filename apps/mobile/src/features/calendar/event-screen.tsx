import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { QueryView } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { LinkedText } from '@/features/board/linked-text';
import { useClassScope, useIsTreasurer } from '@/features/classes/current-class';
import { AttachmentList } from '@/features/files/attachment-list';
import { UnsentRows } from '@/features/offline/unsent-rows';
import { useUnsentRecords } from '@/offline/use-unsent-records';

import { EventFacts } from './event-facts';
import { EventFooter } from './event-footer';
import { EventMenu } from './event-menu';
import { BilledWithdrawalNotices, CancellationNotices } from './event-notices';
import { EventSummaryCard } from './event-summary-card';
import type { EventDetail } from './events';
import { FamilyRegistrations } from './family-registrations';
import { FinancesCard } from './finances-card';
import { MeetingAnswers } from './meeting-answers';
import { getEventQuery } from './queries';
import { RegistrationList } from './registration-list';
import { SignUpSheet } from './sign-up-sheet';
import { useEligibleChildren } from './use-eligible-children';

function EventFinances({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { id: eventId, finances } = event;
  if (!finances || !(event.trip || event.linkedDue || finances.spentAmount > 0)) return null;
  return (
    <FinancesCard finances={finances}>
      <Button
        variant="tonal"
        icon="add"
        label={t('calendar.finances.addExpense')}
        onPress={() => router.push({ pathname: '/expense/new', params: { eventId } })}
      />
    </FinancesCard>
  );
}

function TripRegistrations({ event, onSignUp }: { event: EventDetail; onSignUp: () => void }) {
  const isTreasurer = useIsTreasurer();
  const canSignUp = useEligibleChildren(event).length > 0;
  if (!isTreasurer) return <FamilyRegistrations event={event} />;
  return <RegistrationList event={event} onSignUp={canSignUp ? onSignUp : undefined} />;
}

export function EventScreen() {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const isTreasurer = useIsTreasurer();
  const query = useQuery(getEventQuery(useClassScope(), eventId));
  const unsentRecords = useUnsentRecords('signUp', 'attendance').filter(
    ({ ids }) => ids.eventId === eventId,
  );
  const [isSigningUp, setIsSigningUp] = useState(false);
  const openSignUp = () => setIsSigningUp(true);
  const { data } = query;

  return (
    <Screen
      title={data && data.type !== 'other' ? t(`calendar.types.${data.type}`) : t('calendar.event')}
      actions={data && isTreasurer && <EventMenu event={data} />}
    >
      <QueryView query={query}>
        {(event) => (
          <>
            {event.cancelled && <CancellationNotices event={event} />}
            {isTreasurer && <BilledWithdrawalNotices event={event} />}
            <UnsentRows records={unsentRecords} />
            <EventSummaryCard event={event} />
            <EventFacts event={event} />
            {!!event.description && (
              <Card>
                <LinkedText>{event.description}</LinkedText>
              </Card>
            )}
            <AttachmentList attachments={event.attachments} />
            <EventFinances event={event} />
            {event.trip && !event.cancelled && (
              <TripRegistrations event={event} onSignUp={openSignUp} />
            )}
            {event.meeting && !event.cancelled && <MeetingAnswers meeting={event.meeting} />}
          </>
        )}
      </QueryView>
      {data && <EventFooter event={data} onSignUp={openSignUp} />}
      {data && isSigningUp && <SignUpSheet event={data} onClose={() => setIsSigningUp(false)} />}
    </Screen>
  );
}
