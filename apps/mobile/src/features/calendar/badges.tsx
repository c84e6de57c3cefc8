import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';

import type { Answer, Registration } from './events';

const ANSWER_STYLES = {
  yes: { icon: 'checkmark', tone: 'success' },
  no: { icon: 'close', tone: 'neutral' },
} as const;

const REGISTRATION_STYLES = {
  requested: { icon: 'hourglass-outline', tone: 'info' },
  confirmed: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'danger' },
  withdrawn: { icon: 'arrow-undo', tone: 'neutral' },
} as const;

export function AnswerBadge({ answer }: { answer: Answer }) {
  const { t } = useTranslation();
  return <Badge {...ANSWER_STYLES[answer]} label={t(`calendar.meeting.answers.${answer}`)} />;
}

interface RegistrationBadgeProps {
  state: Registration['state'];
  waitingPosition?: number | null;
}

export function RegistrationBadge({ state, waitingPosition }: RegistrationBadgeProps) {
  const { t } = useTranslation();
  if (waitingPosition) {
    const label = t('calendar.trip.waitingPosition', { waitingPosition });
    return <Badge icon="list" tone="warning" label={label} />;
  }
  return <Badge {...REGISTRATION_STYLES[state]} label={t(`calendar.trip.states.${state}`)} />;
}
