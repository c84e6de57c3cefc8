import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge, type BadgeProps } from '@/components/badge';

type PaymentState = Schemas['Payment']['state'];

const APPEARANCES: Record<PaymentState, Omit<BadgeProps, 'label'>> = {
  claimed: { tone: 'info', icon: 'hourglass-outline' },
  scheduled: { tone: 'info', icon: 'time-outline' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo-outline' },
  voided: { tone: 'neutral', icon: 'ban-outline' },
};

export function PaymentStateBadge({ state }: { state: PaymentState }) {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[state]} label={t(`payments.state.${state}`)} />;
}
