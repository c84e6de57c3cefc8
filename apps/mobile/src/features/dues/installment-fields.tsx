import { get, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { DateField } from '@/components/form/date-field';
import { FieldError } from '@/components/form/field-frame';
import { AmountField } from '@/components/form/text-field';
import { Column, Inline } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { getToday } from '@/lib/dates';
import { generateId } from '@/lib/ids';
import { parseAmountOrZero, splitEqually, sumAmounts } from '@/lib/money';

import {
  type DueFormValues,
  type DueTerms,
  MAX_INSTALLMENT_COUNT,
  spreadDueDates,
} from './due-form-values';

export type DueForm = UseFormReturn<DueFormValues, unknown, DueTerms>;

/** The edits that keep the installments in step with the due's amount and deadline. */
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

  function setCount(count: number) {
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

  return { splitAmount, setCount, moveLastDate };
}

function InstallmentRow({ form, index }: { form: DueForm; index: number }) {
  const { t } = useTranslation();
  const { control } = form;
  const dueDate = useWatch({ control, name: `installments.${index}.dueDate` });
  return (
    <Inline align="flex-start">
      <Column grow>
        <AmountField
          control={control}
          name={`installments.${index}.amount`}
          label={t('dues.installment', { index: index + 1 })}
          onChangeText={() => form.formState.isSubmitted && void form.trigger('installments')}
        />
      </Column>
      <Column grow>
        <DateField
          control={control}
          name={`installments.${index}.dueDate`}
          label={t('dues.editor.installmentDate', { index: index + 1 })}
          hint={dueDate < getToday() ? t('dues.editor.pastDate') : undefined}
          isCompact
        />
      </Column>
    </Inline>
  );
}

export function InstallmentFields({ form }: { form: DueForm }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { splitAmount, setCount } = useInstallmentEdits(form);
  const installments = useWatch({ control: form.control, name: 'installments' });
  const { errors } = useFormState({ control: form.control, name: 'installments' });
  const count = installments.length;
  const total = sumAmounts(installments.map(({ amount }) => parseAmountOrZero(amount)));

  return (
    <Card>
      <Inline gap="none">
        <Column grow gap="none">
          <Text variant="strong">{t('dues.editor.installments')}</Text>
          {count === 1 && <Caption>{t('dues.editor.singlePayment')}</Caption>}
        </Column>
        <IconButton
          label={t('dues.editor.removeInstallment')}
          icon="remove-circle-outline"
          color="primary"
          isDisabled={count === 1}
          onPress={() => setCount(count - 1)}
        />
        <Text variant="heading">{count}</Text>
        <IconButton
          label={t('dues.editor.addInstallment')}
          icon="add-circle-outline"
          color="primary"
          isDisabled={count === MAX_INSTALLMENT_COUNT}
          onPress={() => setCount(count + 1)}
        />
      </Inline>
      {count > 1 && (
        <>
          {installments.map(({ id }, index) => (
            <InstallmentRow key={id} form={form} index={index} />
          ))}
          <FieldError
            message={get(errors, 'installments.root.message') ?? errors.installments?.message}
          />
          <Inline justify="space-between" gap="xs" wrap>
            <Caption>{t('common.total', { amount: formatAmount(total) })}</Caption>
            <TextButton label={t('dues.editor.splitEqually')} onPress={splitAmount} />
          </Inline>
        </>
      )}
    </Card>
  );
}
