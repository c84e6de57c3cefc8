import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '@/api/errors';
import { useWrite } from '@/api/use-write';
import { useToast } from '@/components/toast';
import { useFormat } from '@/i18n/use-format';
import { useNewId } from '@/lib/ids';
import { useAction, useConfirm } from '@/lib/use-action';

import {
  buildBooking,
  createReviewItems,
  filterSelected,
  getErrorsByFingerprint,
  MAX_BOOKING_COUNT,
  type ReviewItem,
  sumBalanceIncrease,
  type Transfer,
} from './review';

/** Holds the decisions on `transfers`, and books the selected ones after one confirmation. */
export function useReview(transfers: Transfer[], onBooked: () => void) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const write = useWrite();
  const confirm = useConfirm();
  const showToast = useToast();
  const { isBusy, runAction } = useAction();
  const id = useNewId();
  const [items, setItems] = useState(() => createReviewItems(transfers));
  const [errorMessage, setErrorMessage] = useState<string>();
  const selectedItems = filterSelected(items);
  const count = selectedItems.length;

  function updateItem(updatedItem: ReviewItem) {
    const { fingerprint } = updatedItem.transfer;
    setErrorMessage(undefined);
    setItems((items) =>
      items.map((item) =>
        item.transfer.fingerprint === fingerprint
          ? { ...updatedItem, errorMessage: undefined }
          : item,
      ),
    );
  }

  function showBookingError(error: unknown) {
    const fields = error instanceof ApiError ? error.fields : {};
    const errors = getErrorsByFingerprint(selectedItems, fields);
    setItems((items) =>
      items.map((item) => ({ ...item, errorMessage: errors.get(item.transfer.fingerprint) })),
    );
    if (errors.size === 0) setErrorMessage(getErrorMessage(error, t));
  }

  function confirmBooking(): Promise<boolean> {
    const linkedCount = selectedItems.filter((item) => item.decision.kind === 'link').length;
    const skippedCount = items.length - count;
    const sentences = [
      t('statements.confirm.total', { amount: formatAmount(sumBalanceIncrease(selectedItems)) }),
      linkedCount > 0 && t('statements.confirm.linked', { count: linkedCount }),
      skippedCount > 0 && t('statements.confirm.skipped', { count: skippedCount }),
    ];
    return confirm({
      title: t('statements.confirm.title', { count }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('statements.confirm.submit'),
    });
  }

  async function bookSelectedItems() {
    if (count > MAX_BOOKING_COUNT) {
      setErrorMessage(t('statements.review.tooMany', { maxCount: MAX_BOOKING_COUNT }));
      return;
    }
    if (!(await confirmBooking())) return;
    setErrorMessage(undefined);
    try {
      const { bookedCount, linkedCount } = await write('post', '/classes/{classId}/statements', {
        body: { id, transfers: selectedItems.map(buildBooking) },
        idempotencyKey: id,
      });
      showToast(t('statements.booked', { count: bookedCount + linkedCount }));
      onBooked();
    } catch (error) {
      showBookingError(error);
    }
  }

  return {
    items,
    selectedItems,
    updateItem,
    errorMessage,
    isBooking: isBusy,
    submit: () => runAction(bookSelectedItems),
  };
}
