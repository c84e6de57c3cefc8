import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

import { StatusBadge } from './status-badge';

interface InstallmentRowsProps {
  due: Schemas['DueDetail'];
  participant: Schemas['Participant'];
}

/** One child's installments in a due. */
export function InstallmentRows({ due, participant }: InstallmentRowsProps) {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormat();
  return (
    <RowGroup>
      {due.installments.map(({ id, index, dueDate }) => {
        const line = participant.installments.find(({ installmentId }) => installmentId === id);
        if (!line) return null;
        const isPartlyPaid = line.remainingAmount > 0 && line.remainingAmount < line.amount;
        return (
          <Row
            key={id}
            title={joinDetails(
              due.installmentCount > 1 && t('dues.installment', { index }),
              formatAmount(line.amount),
            )}
            subtitle={joinDetails(
              isPartlyPaid && t('dues.remaining', { amount: formatAmount(line.remainingAmount) }),
              t('dues.until', { day: formatDay(dueDate) }),
            )}
            trailing={
              <StatusBadge status={line.status} claimId={line.claimId} dueStatus={due.status} />
            }
          />
        );
      })}
    </RowGroup>
  );
}
