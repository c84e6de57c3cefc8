import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge, type BadgeProps } from '@/components/badge';

type Status = Schemas['ChildLine']['status'] | 'claimed';

const APPEARANCES: Record<Status, Omit<BadgeProps, 'label'>> = {
  paid: { tone: 'success', icon: 'checkmark-circle' },
  claimed: { tone: 'info', icon: 'hourglass-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle' },
  partial: { tone: 'warning', icon: 'contrast' },
  open: { tone: 'neutral', icon: 'ellipse-outline' },
};

interface StatusBadgeProps {
  status: Schemas['ChildLine']['status'];
  claimId?: string | null;
}

export function StatusBadge({ status, claimId }: StatusBadgeProps) {
  const { t } = useTranslation();
  const shownStatus = claimId ? 'claimed' : status;
  return <Badge {...APPEARANCES[shownStatus]} label={t(`dues.status.${shownStatus}`)} />;
}
