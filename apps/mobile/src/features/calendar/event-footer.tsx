import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Footer } from '@/components/screen';
import { Caption } from '@/components/text';
import { useIsTreasurer } from '@/features/classes/current-class';

import { AnswerButtons } from './answer-buttons';
import { canAnswer, type EventDetail } from './events';
import { useOwnAnswer } from './use-attendance';
import { useEligibleChildren } from './use-eligible-children';
import { useRegistrationActions } from './use-registration-actions';

function AnswerFooter({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { answer } = useOwnAnswer(event);
  return (
    <Footer>
      <Caption align="center">{t(`calendar.meeting.ownAnswer.${answer ?? 'none'}`)}</Caption>
      <AnswerButtons event={event} />
    </Footer>
  );
}

/** Confirms the requests that fit in the free seats, which are the earliest ones. */
function ConfirmationFooter({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { isBusy, confirmRegistrations } = useRegistrationActions(event);
  const requests = (event.trip?.registrations ?? []).filter(
    ({ state, waitingPosition }) => state === 'requested' && waitingPosition === null,
  );
  if (requests.length === 0) return null;
  const names = requests.map(({ childName }) => childName).join(', ');
  return (
    <Footer>
      <Caption align="center" numberOfLines={2}>
        {t('calendar.trip.awaitingNames', { names })}
      </Caption>
      <Button
        icon="checkmark"
        label={t('calendar.trip.confirmAll', { count: requests.length })}
        isBusy={isBusy}
        onPress={() => confirmRegistrations(requests)}
      />
    </Footer>
  );
}

/** The event's main action for this user, if there is one. */
export function EventFooter({ event, onSignUp }: { event: EventDetail; onSignUp: () => void }) {
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const eligibleChildren = useEligibleChildren(event);
  if (event.cancelled) return null;
  if (canAnswer(event)) return <AnswerFooter event={event} />;
  if (isTreasurer) return <ConfirmationFooter event={event} />;
  if (eligibleChildren.length === 0) return null;
  return (
    <Footer>
      <Button icon="person-add-outline" label={t('calendar.signUp.action')} onPress={onSignUp} />
    </Footer>
  );
}
