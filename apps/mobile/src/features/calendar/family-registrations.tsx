import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { RowContent } from '@/components/row';
import { Section } from '@/components/section';
import { Caption } from '@/components/text';
import { Avatar } from '@/components/tile';

import { RegistrationBadge } from './badges';
import { type EventDetail, isActiveRegistration, type Registration } from './events';
import { useRegistrationActions } from './use-registration-actions';

function RegistrationCard(props: { event: EventDetail; registration: Registration }) {
  const { event, registration } = props;
  const { childName, state, waitingPosition } = registration;
  const { t } = useTranslation();
  const { isBusy, endRegistration } = useRegistrationActions(event);
  return (
    <Card>
      <RowContent
        leading={<Avatar name={childName} />}
        title={childName}
        trailing={<RegistrationBadge state={state} waitingPosition={waitingPosition} />}
      />
      {state === 'requested' && (
        <Caption>
          {waitingPosition ? t('calendar.trip.waitingHint') : t('calendar.trip.requestedHint')}
        </Caption>
      )}
      {isActiveRegistration(registration) && !isPast(event.start) && (
        <Button
          variant="outline"
          label={t('calendar.trip.withdraw.action')}
          accessibilityLabel={`${t('calendar.trip.withdraw.action')}: ${childName}`}
          isBusy={isBusy}
          onPress={() => endRegistration(registration, 'withdraw')}
        />
      )}
    </Card>
  );
}

export function FamilyRegistrations({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const registrations = event.trip?.registrations ?? [];
  if (registrations.length === 0) return null;
  return (
    <Section title={t('calendar.trip.ownSignUps')}>
      {registrations.map((registration) => (
        <RegistrationCard key={registration.id} event={event} registration={registration} />
      ))}
    </Section>
  );
}
