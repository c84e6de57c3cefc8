import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/button';
import { Divider } from '@/components/card';
import { ChecklistField, SelectField } from '@/components/form/choice-field';
import { SheetForm } from '@/components/form/form';
import { AmountField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Column } from '@/components/stack';
import { nameInstallment } from '@/features/dues/labels';
import { type ClassDebts, filterUnclaimed } from '@/features/payments/debts';
import { useFormat } from '@/i18n/use-format';
import { parseAmountOrZero, splitEqually, sumAmounts } from '@/lib/money';
import { createAmountSchema } from '@/lib/schemas';

import { allocateAmount, suggestInstallmentIds } from './allocation';
import { type EditorProps, listPayerOptions } from './editor';
import { listShares } from './review';

interface ShareValues {
  childId: string;
  installmentIds: string[];
  amount: string;
}

const EMPTY_SHARE: ShareValues = { childId: '', installmentIds: [], amount: '' };

/** Assigns a transfer to one child's installments, or splits it between several children. */
export function PaymentSheet(props: EditorProps & { classDebts: ClassDebts }) {
  const { item, title, classDebts, onSave, onClose } = props;
  const { children, debts } = classDebts;
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput } = useFormat();
  const transferAmount = item.transfer.amount;

  const describeMismatch = (total: number) =>
    t('statements.editor.totalMismatch', {
      total: formatAmount(total),
      amount: formatAmount(transferAmount),
    });
  const shareSchema = z.object({
    childId: z.string().min(1, t('statements.editor.noChild')),
    installmentIds: z.array(z.string()),
    amount: createAmountSchema(t),
  });
  const schema = z.object({ shares: z.array(shareSchema) }).superRefine(({ shares }, context) => {
    const total = sumAmounts(shares.map(({ amount }) => amount));
    if (total === transferAmount) return;
    const path = ['shares', shares.length - 1, 'amount'];
    context.addIssue({ code: 'custom', path, message: describeMismatch(total) });
  });

  const savedShares = listShares(item.decision).map(({ childId, installments, amount }) => ({
    childId,
    installmentIds: installments.map(({ id }) => id),
    amount: formatAmountInput(amount),
  }));
  const form = useAppForm({
    schema,
    defaultValues: {
      shares: savedShares.length
        ? savedShares
        : [{ ...EMPTY_SHARE, amount: formatAmountInput(transferAmount) }],
    },
    save: async (values) =>
      onSave({
        kind: 'payment',
        shares: values.shares.map(({ childId, installmentIds, amount }) => ({
          childId,
          childName: children.find(({ id }) => id === childId)?.name ?? '',
          ...allocateAmount(filterUnclaimed(debts, childId), installmentIds, amount),
        })),
      }),
    onSaved: onClose,
  });
  const { control } = form;
  const { fields, replace } = useFieldArray({ control, name: 'shares' });
  const shares = useWatch({ control, name: 'shares' });
  const isSplit = fields.length > 1;

  function splitBetween(newShares: ShareValues[]) {
    const amounts = splitEqually(transferAmount, newShares.length).map(formatAmountInput);
    form.clearErrors();
    replace(newShares.map((share, index) => ({ ...share, amount: amounts[index] ?? '' })));
  }

  function renderShare(
    { childId, installmentIds, amount: amountText }: ShareValues,
    index: number,
  ) {
    const amount = parseAmountOrZero(amountText);
    const childDebts = filterUnclaimed(debts, childId);
    const { creditAmount } = allocateAmount(childDebts, installmentIds, amount);
    const number = index + 1;
    return (
      <>
        <SelectField
          control={control}
          name={`shares.${index}.childId`}
          label={
            isSplit ? t('statements.editor.nthChild', { number }) : t('statements.editor.child')
          }
          options={listPayerOptions(children, t).filter(
            ({ value }) => value === childId || !shares.some((share) => share.childId === value),
          )}
          onChange={(selectedId) =>
            form.setValue(
              `shares.${index}.installmentIds`,
              suggestInstallmentIds(filterUnclaimed(debts, selectedId), amount),
            )
          }
        />
        {isSplit && (
          <AmountField
            control={control}
            name={`shares.${index}.amount`}
            label={t('statements.editor.nthAmount', { number })}
            onChangeText={() => form.formState.isSubmitted && void form.trigger()}
          />
        )}
        {debts.some((debt) => debt.childId === childId && debt.claimId) && (
          <Notice tone="info" icon="hourglass-outline" message={t('statements.editor.hasClaim')} />
        )}
        {childDebts.length > 0 && (
          <ChecklistField
            control={control}
            name={`shares.${index}.installmentIds`}
            label={t('statements.editor.installments')}
            options={childDebts.map(({ installment, remainingAmount }) => ({
              value: installment.id,
              label: nameInstallment(installment, t),
              description: t('dues.remaining', { amount: formatAmount(remainingAmount) }),
            }))}
          />
        )}
        {!!childId && creditAmount > 0 && (
          <Notice message={t('statements.credit', { amount: formatAmount(creditAmount) })} />
        )}
        {isSplit && (
          <Button
            variant="plain"
            label={t('statements.editor.removeChild', { number })}
            onPress={() => splitBetween(shares.filter((_, other) => other !== index))}
          />
        )}
      </>
    );
  }

  return (
    <SheetForm title={title} form={form} submitLabel={t('common.done')} onClose={onClose}>
      {fields.map((field, index) => (
        <Column key={field.id}>
          {index > 0 && <Divider />}
          {renderShare(shares[index] ?? field, index)}
        </Column>
      ))}
      {fields.length < children.length && (
        <Button
          variant="tonal"
          icon="people-outline"
          label={isSplit ? t('statements.editor.addChild') : t('statements.editor.split')}
          onPress={() => splitBetween([...shares, EMPTY_SHARE])}
        />
      )}
    </SheetForm>
  );
}
