import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Form } from '@/components/form/form';
import { useEditForm } from '@/components/form/use-edit-form';
import { Notice } from '@/components/notice';
import { useFormat } from '@/i18n/use-format';
import { extractAccountDigits, formatBankAccount } from '@/lib/bank-account';

import { ClassMoneyFields, ClassNameFields } from './class-fields';
import { createClassSchema } from './class-schema';
import { useUpdateClass } from './use-update-class';

type Details = Schemas['Recipient'] & { school: string; label: string; startingBudget: number };

/** Sending only these keeps what another treasurer changed while the form was open. */
function pickChangedValues(values: Details, initialValues: Details): Partial<Details> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name as keyof Details],
    ),
  );
}

export function ClassDetailsForm({ details }: { details: Details }) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  const updateClass = useUpdateClass();
  const [initialValues] = useState(details);
  const form = useEditForm({
    schema: createClassSchema(t).omit({ schoolYear: true, children: true }),
    defaultValues: {
      ...initialValues,
      startingBudget: formatAmountInput(initialValues.startingBudget),
      bankAccount: formatBankAccount(initialValues.bankAccount),
    },
    save: (values) => updateClass(pickChangedValues(values, initialValues)),
  });
  const isAccountChanged = useWatch({
    control: form.control,
    name: 'bankAccount',
    compute: (text) => extractAccountDigits(text) !== initialValues.bankAccount,
  });

  return (
    <Form
      form={form}
      submitLabel={isAccountChanged ? t('classes.details.saveAndNotify') : t('common.save')}
    >
      <FormProvider {...form}>
        <ClassNameFields />
        <ClassMoneyFields
          budgetHint={t('classes.details.startingBudgetHint')}
          accountNotice={
            <Notice
              tone={isAccountChanged ? 'warning' : 'neutral'}
              icon="shield-checkmark-outline"
              message={t('classes.details.accountWarning')}
            />
          }
        />
      </FormProvider>
    </Form>
  );
}
