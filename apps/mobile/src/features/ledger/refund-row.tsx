import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { useIsTreasurer } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

import { EntryRow, VoidedBadge } from './entry-row';

interface RefundRowProps {
  refund: Schemas['Refund'];
  /** For a list of the whole class's refunds. */
  showsChild?: boolean;
}

export function RefundRow({ refund, showsChild = false }: RefundRowProps) {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormat();
  const isTreasurer = useIsTreasurer();
  const write = useWrite();
  const kindName = t(`ledger.${refund.kind}.name`);
  const voiding = {
    label: t(`ledger.${refund.kind}.void`),
    message: t(`ledger.${refund.kind}.voidMessage`, { amount: formatAmount(refund.amount) }),
    save: (reason: string) =>
      write('post', '/classes/{classId}/refunds/{refundId}/void', {
        ids: { refundId: refund.id },
        body: { reason },
      }),
  };
  return (
    <EntryRow
      icon="arrow-undo-outline"
      tone="warning"
      title={showsChild ? refund.childName : kindName}
      subtitle={joinDetails(
        showsChild && kindName,
        formatDay(refund.date, 'short'),
        t(`payments.methods.${refund.method}`).toLowerCase(),
      )}
      amount={-refund.amount}
      isCancelled={refund.voided}
      badge={refund.voided && <VoidedBadge />}
      note={refund.note}
      reason={refund.voidReason}
      actions={[
        showsChild && {
          label: t('children.account.open'),
          icon: 'person-outline',
          onPress: () => router.push(`/child/${refund.childId}`),
        },
      ]}
      voiding={isTreasurer && !refund.voided && voiding}
    />
  );
}
