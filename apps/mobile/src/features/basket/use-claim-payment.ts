import { useTranslation } from 'react-i18next';

import { joinDueTitles } from '@/features/dues/labels';
import { useFormat } from '@/i18n/use-format';
import { groupBy } from '@/lib/collections';
import { getToday } from '@/lib/dates';
import { deriveId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';
import { useConfirm } from '@/lib/use-action';
import { useCreateRecord, useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';

import { type BasketItem, sumBasket } from './basket-items';
import { buildTransferTitle } from './transfer';

/** Tells the treasurer that the user has paid for `items`, as one payment per child. */
export function useClaimPayment() {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const confirm = useConfirm();
  const showSaveStatus = useShowSaveStatus();
  const createClaim = useCreateRecord('claim');
  const { id } = useRecordDraft('claim');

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
    const summary = {
      title: t('offline.summaries.claim'),
      details: joinDueTitles(items.map((item) => item.installment)),
      amount: sumBasket(items),
    };
    const status = await createClaim({ id, body, summary, draft: items.map((item) => item.key) });
    showSaveStatus(status, t('basket.claim.sent'));
    goBack();
  };
}
