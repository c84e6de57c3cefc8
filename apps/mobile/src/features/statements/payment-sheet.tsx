import type { TFunction } from 'i18next';
import { FormProvider, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/button';
import { SheetForm } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { ChildPaymentFields, usePaymentsForm } from '@/features/payments/child-payment-fields';
import {
  type ChildPaymentValues,
  createChildPaymentSchema,
  sumTypedAmounts,
} from '@/features/payments/child-payment-values';
import { type ClassDebts, filterUnclaimed } from '@/features/payments/debts';
import { useFormat } from '@/i18n/use-format';
import { parseAmountOrZero, splitEqually, sumAmounts } from '@/lib/money';

import { allocateAmount, suggestInstallmentIds } from './allocation';
import { type EditorProps, listPayerOptions } from './editor';
import { listShares, toPaymentInput } from './review';

const EMPTY_PAYMENT: ChildPaymentValues = { childId: '', installmentIds: [], amount: '' };

function createSplitSchema(t: TFunction, transferAmount: number) {
  return z
    .object({ payments: z.array(createChildPaymentSchema(t)) })
    .superRefine(({ payments }, context) => {
      if (sumAmounts(payments.map(({ amount }) => amount)) === transferAmount) return;
      const path = ['payments', payments.length - 1, 'amount'];
      context.addIssue({ code: 'custom', path, message: t('statements.editor.fixAmount') });
    });
}

/** Compares the typed amounts with the transfer. It stays mounted, so that no field moves. */
function SplitStatus({ transferAmount }: { transferAmount: number }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { control } = usePaymentsForm();
  const difference =
    transferAmount - useWatch({ control, name: 'payments', compute: sumTypedAmounts });
  if (difference === 0) {
    return (
      <Notice tone="success" icon="checkmark-circle" message={t('statements.editor.balanced')} />
    );
  }
  const key = difference > 0 ? 'statements.editor.unassigned' : 'statements.editor.excess';
  return <Notice tone="warning" message={t(key, { amount: formatAmount(Math.abs(difference)) })} />;
}

/** Assigns a transfer to one child's installments, or splits it between several children. */
export function PaymentSheet(props: EditorProps & { classDebts: ClassDebts }) {
  const { item, title, classDebts, onSave, onClose } = props;
  const { children, debts } = classDebts;
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  const transferAmount = item.transfer.amount;

  const savedPayments = listShares(item.decision).map((share) => ({
    ...toPaymentInput(share),
    amount: formatAmountInput(share.amount),
  }));
  const form = useAppForm({
    worksOffline: true,
    schema: createSplitSchema(t, transferAmount),
    defaultValues: {
      payments: savedPayments.length
        ? savedPayments
        : [{ ...EMPTY_PAYMENT, amount: formatAmountInput(transferAmount) }],
    },
    save: async ({ payments }) =>
      onSave({
        kind: 'payment',
        shares: payments.map(({ childId, installmentIds, amount }) => ({
          childId,
          childName: children.find(({ id }) => id === childId)?.name ?? '',
          ...allocateAmount(filterUnclaimed(debts, childId), installmentIds, amount),
        })),
      }),
    onSaved: onClose,
  });
  const { fields, replace } = useFieldArray({ control: form.control, name: 'payments' });
  const isSplit = fields.length > 1;

  function splitTransfer(payments: ChildPaymentValues[]) {
    const amounts = splitEqually(transferAmount, payments.length).map(formatAmountInput);
    form.clearErrors();
    replace(payments.map((payment, index) => ({ ...payment, amount: amounts[index] ?? '' })));
  }

  const addPayment = () => splitTransfer([...form.getValues('payments'), EMPTY_PAYMENT]);
  const removePayment = (removedIndex: number) =>
    splitTransfer(form.getValues('payments').filter((_, index) => index !== removedIndex));

  function suggestInstallments(index: number, childId: string) {
    const amount = parseAmountOrZero(form.getValues(`payments.${index}.amount`));
    const installmentIds = suggestInstallmentIds(filterUnclaimed(debts, childId), amount);
    form.setValue(`payments.${index}.installmentIds`, installmentIds);
  }

  return (
    <FormProvider {...form}>
      <SheetForm title={title} form={form} submitLabel={t('common.done')} onClose={onClose}>
        {isSplit && <SplitStatus transferAmount={transferAmount} />}
        {fields.map((field, index) => (
          <ChildPaymentFields
            key={field.id}
            index={index}
            childOptions={listPayerOptions(children, t)}
            debts={debts}
            isAmountFixed={!isSplit}
            renderClaimNotice={() => (
              <Notice
                tone="info"
                icon="hourglass-outline"
                message={t('statements.editor.hasClaim')}
              />
            )}
            onChildChange={(childId) => suggestInstallments(index, childId)}
            onAmountChange={() => form.formState.isSubmitted && void form.trigger()}
            onRemove={isSplit ? () => removePayment(index) : undefined}
          />
        ))}
        {fields.length < children.length && (
          <Button
            variant="plain"
            icon="people-outline"
            label={isSplit ? t('statements.editor.addChild') : t('statements.editor.split')}
            onPress={addPayment}
          />
        )}
      </SheetForm>
    </FormProvider>
  );
}
