import type { Schemas } from '@/api/types';
import { useCurrentClass } from '@/features/classes/current-class';
import { useEditedRecordId } from '@/offline/use-create-record';
import { useUnsentRecords } from '@/offline/use-unsent-records';

import { type BasketItem, listBasketItems } from './basket-items';

/** What the user's children owe. An item in an unsent claim counts as claimed. */
export function useBasketItems(installments: Schemas['UnpaidInstallment'][] = []): BasketItem[] {
  const editedId = useEditedRecordId();
  const claims = useUnsentRecords('claim').filter(({ id }) => id !== editedId);
  return listBasketItems(installments, useCurrentClass().ownChildren).map((item) => {
    const claim = claims.find(({ body }) =>
      body.payments.some(
        ({ childId, installmentIds }) =>
          childId === item.child.id && installmentIds.includes(item.installment.id),
      ),
    );
    return claim ? { ...item, claimId: claim.id } : item;
  });
}
