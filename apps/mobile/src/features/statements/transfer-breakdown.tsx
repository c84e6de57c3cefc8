import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { Amount, Text } from '@/components/text';
import { nameInstallment } from '@/features/dues/labels';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

import { listShares, type ReviewItem } from './review';
import { explainProposal } from './transfer-text';

/** The transfer's whole title, and each child's share of it. */
export function TransferBreakdown({ item: { transfer, decision } }: { item: ReviewItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text color="secondaryText">
        {joinDetails(format.formatDay(transfer.date), transfer.title)}
      </Text>
      {!decision && <Text color="secondaryText">{explainProposal(transfer, t, format)}</Text>}
      <RowGroup>
        {listShares(decision).map(({ childId, childName, installments, amount }) => (
          <Row
            key={childId}
            title={childName}
            subtitle={
              installments.map((installment) => nameInstallment(installment, t)).join('\n') ||
              t('ledger.credit')
            }
            trailing={<Amount value={amount} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
