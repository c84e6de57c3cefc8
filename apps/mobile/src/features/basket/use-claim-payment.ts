import { useTranslation } from 'react-i18next';

import { useCreateRecord } from '@/api/use-create-record';
import { useToast } from '@/components/toast';
import { useFormat } from '@/i18n/use-format';
import { groupBy } from '@/lib/collections';
import { getToday } from '@/lib/dates';
import { deriveId, useNewId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';
import { useConfirm } from '@/lib/use-action';

import { type BasketItem, sumBasket } from './basket-items';
import { buildTransferTitle } from './transfer';

/** Tells the treasurer that the user has paid for `items`, as one payment per child. */
export function useClaimPayment() {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const confirm = useConfirm();
  const showToast = useToast();
  const createClaim = useCreateRecord('claim');
  const id = useNewId();

  return async (items: BasketItem[]): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('basket.claim.title'),
      message: t('basket.claim.message', { amount: formatAmount(sumBasket(items)) }),
      confirmLabel: t('basket.claim.confirm'),
      cancelLabel: t('basket.claim.cancel'),
    });
    if (!isConfirmed) return;

    const payments = groupBy(items, (item) => item.child.id).map(([childId, childItems]) => ({
      id: deriveId(id, childId),
      childId,
      installmentIds: childItems.map((item) => item.installment.id),
      amount: sumBasket(childItems),
    }));
    const body = { id, payments, date: getToday(), transferTitle: buildTransferTitle(items) };
    await createClaim({ id, body });
    showToast(t('basket.claim.sent'));
    goBack();
  };
}
