import { useFormat } from '@/i18n/use-format';
import { generateId } from '@/lib/ids';
import { parseAmountOrZero, splitEqually } from '@/lib/money';

import { type DueForm, type DueFormValues, spreadDueDates } from './due-form-values';

/** The edits that keep the installments consistent with the due's amount and deadline. */
export function useInstallmentEdits(form: DueForm) {
  const { formatAmountInput } = useFormat();

  function setInstallments(installments: DueFormValues['installments']) {
    form.setValue('installments', installments, { shouldDirty: true });
    if (form.formState.isSubmitted) void form.trigger('installments');
  }

  function splitAmount() {
    const { amountPerChild, installments } = form.getValues();
    const total = parseAmountOrZero(amountPerChild);
    const amounts = splitEqually(total, installments.length).map(formatAmountInput);
    setInstallments(
      installments.map((item, index) => ({ ...item, amount: (total > 0 && amounts[index]) || '' })),
    );
  }

  function setInstallmentCount(count: number) {
    const { deadline, installments } = form.getValues();
    setInstallments(
      spreadDueDates(deadline, count).map((dueDate, index) => ({
        id: installments[index]?.id ?? generateId(),
        amount: '',
        dueDate,
      })),
    );
    splitAmount();
  }

  function moveLastDate(dueDate: string) {
    const installments = form.getValues('installments');
    setInstallments(
      installments.map((item) => (item === installments.at(-1) ? { ...item, dueDate } : item)),
    );
  }

  return { splitAmount, setInstallmentCount, moveLastDate };
}
