import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Amount, Caption } from '@/components/text';
import { useFormat } from '@/i18n/use-format';

import { RefundSheet } from './refund-sheet';
import type { Refund } from './refunds';

export function RefundList(props: { refunds: Refund[]; onChange: (refunds: Refund[]) => void }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const [editedRefund, setEditedRefund] = useState<Refund>();
  return (
    <Section title={t('calendar.cancellation.refunds')}>
      <Caption>{t('calendar.cancellation.refundsHint')}</Caption>
      <RowGroup>
        {props.refunds.map((refund) => (
          <Row
            key={refund.childId}
            title={refund.childName}
            subtitle={
              refund.refundAmount < refund.paidAmount &&
              t('calendar.paid', { amount: formatAmount(refund.paidAmount) })
            }
            trailing={<Amount value={refund.refundAmount} />}
            accessory={<Icon name="create-outline" color="primary" size={18} />}
            onPress={() => setEditedRefund(refund)}
          />
        ))}
      </RowGroup>
      {editedRefund && (
        <RefundSheet {...props} refund={editedRefund} onClose={() => setEditedRefund(undefined)} />
      )}
    </Section>
  );
}
