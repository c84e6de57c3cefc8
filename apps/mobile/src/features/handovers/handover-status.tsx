import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '@/components/badge';
import { getToday } from '@/lib/dates';

import type { Handover } from './queries';

const APPEARANCES = {
  scheduled: { tone: 'info', icon: 'time-outline' },
  confirmable: { tone: 'warning', icon: 'hourglass-outline' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  voided: { tone: 'neutral', icon: 'ban-outline' },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

export function isConfirmable({ state, date }: Handover): boolean {
  return state === 'scheduled' && date <= getToday();
}

function getStatus(handover: Handover): keyof typeof APPEARANCES {
  if (isConfirmable(handover)) return 'confirmable';
  const isVoided = handover.payments.every((payment) => payment.state === 'voided');
  return handover.state === 'confirmed' && isVoided ? 'voided' : handover.state;
}

export function HandoverBadge({ handover }: { handover: Handover }) {
  const { t } = useTranslation();
  const status = getStatus(handover);
  return <Badge {...APPEARANCES[status]} label={t(`handovers.status.${status}`)} />;
}
