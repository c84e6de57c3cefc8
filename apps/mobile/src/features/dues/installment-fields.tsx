import { get, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { DateField } from '@/components/form/date-field';
import { FieldError } from '@/components/form/field-frame';
import { FieldRow } from '@/components/form/field-row';
import { AmountField } from '@/components/form/text-field';
import { Column, Inline } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { sumTypedAmounts } from '@/features/payments/child-payment-values';
import { useFormat } from '@/i18n/use-format';
import { getToday } from '@/lib/dates';

import { type DueForm, MAX_INSTALLMENT_COUNT } from './due-form-values';
import { useInstallmentEdits } from './use-installment-edits';

const AMOUNT_MIN_WIDTH = 132;
const DATE_MIN_WIDTH = 112;

function InstallmentRow({ form, index }: { form: DueForm; index: number }) {
  const { t } = useTranslation();
  const { control } = form;
  const dueDate = useWatch({ control, name: `installments.${index}.dueDate` });
  return (
    <FieldRow minWidths={[AMOUNT_MIN_WIDTH, DATE_MIN_WIDTH]}>
      <AmountField
        control={control}
        name={`installments.${index}.amount`}
        label={t('dues.installment', { index: index + 1 })}
        returnKeyType="done"
        onChangeText={() => form.formState.isSubmitted && void form.trigger('installments')}
      />
      <DateField
        control={control}
        name={`installments.${index}.dueDate`}
        label={t('dues.editor.installmentDate', { index: index + 1 })}
        hint={dueDate < getToday() ? t('dues.editor.pastDate') : undefined}
        isCompact
      />
    </FieldRow>
  );
}

/** A separate component, so that typing an amount does not re-render the other installments. */
function InstallmentTotal({ form: { control } }: { form: DueForm }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const total = useWatch({ control, name: 'installments', compute: sumTypedAmounts });
  return <Caption>{t('common.total', { amount: formatAmount(total) })}</Caption>;
}

function InstallmentSumError({ form: { control } }: { form: DueForm }) {
  const { errors } = useFormState({ control, name: 'installments' });
  return (
    <FieldError
      message={get(errors, 'installments.root.message') ?? errors.installments?.message}
    />
  );
}

export function InstallmentFields({ form }: { form: DueForm }) {
  const { t } = useTranslation();
  const { splitAmount, setInstallmentCount } = useInstallmentEdits(form);
  const installmentIds = useWatch({
    control: form.control,
    name: 'installments',
    compute: (installments) => installments.map(({ id }) => id),
  });
  const count = installmentIds.length;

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
          onPress={() => setInstallmentCount(count - 1)}
        />
        <Text variant="heading">{count}</Text>
        <IconButton
          label={t('dues.editor.addInstallment')}
          icon="add-circle-outline"
          color="primary"
          isDisabled={count === MAX_INSTALLMENT_COUNT}
          onPress={() => setInstallmentCount(count + 1)}
        />
      </Inline>
      {count > 1 && (
        <>
          {installmentIds.map((id, index) => (
            <InstallmentRow key={id} form={form} index={index} />
          ))}
          <InstallmentSumError form={form} />
          <Inline justify="space-between" gap="xs" wrap>
            <InstallmentTotal form={form} />
            <TextButton label={t('dues.editor.splitEqually')} onPress={splitAmount} />
          </Inline>
        </>
      )}
    </Card>
  );
}
