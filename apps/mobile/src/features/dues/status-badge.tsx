import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge, type BadgeProps } from '@/components/badge';

type Status = Schemas['ChildLine']['status'] | 'claimed' | 'unpaid';

export const STATUS_APPEARANCES: Record<Status, Omit<BadgeProps, 'label'>> = {
  paid: { tone: 'success', icon: 'checkmark-circle' },
  claimed: { tone: 'info', icon: 'hourglass-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle' },
  partial: { tone: 'warning', icon: 'contrast' },
  open: { tone: 'neutral', icon: 'ellipse-outline' },
  unpaid: { tone: 'neutral', icon: 'remove-circle-outline' },
};

interface StatusBadgeProps {
  status: Schemas['ChildLine']['status'];
  claimId?: string | null;
  /** Nothing is owed on a closed due, so its remainder is neither open nor overdue. */
  dueStatus?: Schemas['DueDetail']['status'];
}

function getShownStatus({ status, claimId, dueStatus }: StatusBadgeProps): Status {
  if (claimId) return 'claimed';
  return dueStatus === 'closed' && status !== 'paid' ? 'unpaid' : status;
}

export function StatusBadge(props: StatusBadgeProps) {
  const { t } = useTranslation();
  const status = getShownStatus(props);
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`dues.status.${status}`)} />;
}

export function ClosedBadge() {
  const { t } = useTranslation();
  return <Badge tone="neutral" icon="lock-closed" label={t('dues.closed')} />;
}
