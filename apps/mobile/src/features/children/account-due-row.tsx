import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Row } from '@/components/row';
import { IconTile } from '@/components/tile';
import { getDueIcon } from '@/features/dues/due-icon';
import { StatusBadge } from '@/features/dues/status-badge';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

export function AccountDueRow({ due }: { due: Schemas['AccountDue'] }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const isClosed = due.dueStatus === 'closed';
  const claimId = due.installments.find((line) => line.claimId)?.claimId;
  return (
    <Row
      leading={<IconTile icon={getDueIcon(due.title)} tone={isClosed ? 'neutral' : 'success'} />}
      title={due.title}
      subtitle={joinDetails(
        due.remainingAmount > 0
          ? t('dues.remaining', { amount: formatAmount(due.remainingAmount) })
          : formatAmount(due.amount),
        isClosed && t('dues.closed'),
      )}
      trailing={<StatusBadge status={due.status} claimId={claimId} dueStatus={due.dueStatus} />}
      onPress={() => router.push(`/due/${due.id}`)}
    />
  );
}
