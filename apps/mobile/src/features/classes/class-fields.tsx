/** The fields shared by the forms that create and edit a class. They need a FormProvider. */

import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, BankAccountField, TextField } from '@/components/form/text-field';
import { Section } from '@/components/section';
import { EqualColumns } from '@/components/stack';

import type { ClassFormValues } from './class-schema';

export function ClassNameFields({ hasSchoolYear }: { hasSchoolYear?: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<ClassFormValues>();
  return (
    <>
      <TextField
        control={control}
        name="school"
        label={t('classes.fields.school')}
        placeholder={t('classes.fields.schoolPlaceholder')}
      />
      <EqualColumns gap="md">
        <TextField
          control={control}
          name="label"
          label={t('classes.fields.label')}
          placeholder={t('classes.fields.labelPlaceholder')}
          autoCapitalize="characters"
        />

        {hasSchoolYear && (
          <TextField control={control} name="schoolYear" label={t('classes.fields.schoolYear')} />
        )}
      </EqualColumns>
    </>
  );
}

interface ClassMoneyFieldsProps {
  accountNotice?: ReactNode;
  budgetHint: string;
}

export function ClassMoneyFields({ accountNotice, budgetHint }: ClassMoneyFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ClassFormValues>();
  return (
    <Section title={t('classes.create.money')}>
      <BankAccountField
        control={control}
        name="bankAccount"
        label={t('classes.fields.bankAccount')}
        hint={t('classes.fields.bankAccountHint')}
      />
      {accountNotice}
      <TextField
        control={control}
        name="accountHolder"
        label={t('classes.fields.accountHolder')}
        autoCapitalize="words"
      />
      <AmountField
        control={control}
        name="startingBudget"
        label={t('classes.fields.startingBudget')}
        hint={budgetHint}
      />
    </Section>
  );
}
