import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '@/components/form/date-field';
import { Form } from '@/components/form/form';
import { AmountField, TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Screen } from '@/components/screen';
import { EqualColumns } from '@/components/stack';
import { isLocalFile } from '@/features/files/attachments';
import { getToday } from '@/lib/dates';
import { goBack } from '@/lib/navigation';
import { createAmountSchema } from '@/lib/schemas';
import type { SaveStatus } from '@/offline/records';
import { useCreateRecord, useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';

import { CATEGORY_TILES } from './categories';
import { createDescriptionSchema, ExpenseDetailsFields } from './expense-fields';

function createExpenseSchema(t: TFunction) {
  return createDescriptionSchema(t).extend({ amount: createAmountSchema(t), date: z.string() });
}

type ExpenseFormValues = z.input<ReturnType<typeof createExpenseSchema>>;

export function NewExpenseScreen() {
  const { t } = useTranslation();
  const { eventId = '' } = useLocalSearchParams<{ eventId?: string }>();
  const createExpense = useCreateRecord('expense');
  const showSaveStatus = useShowSaveStatus();
  const { id, draft } = useRecordDraft<ExpenseFormValues>('expense');

  const form = useAppForm({
    schema: createExpenseSchema(t),
    defaultValues: {
      title: '',
      amount: '',
      date: getToday(),
      category: 'other',
      note: '',
      eventId,
      files: [],
    },
    draft,
    worksOffline: true,
    save: ({ files, ...values }): Promise<SaveStatus> =>
      createExpense({
        id,
        body: { id, ...values },
        files: files.filter(isLocalFile),
        summary: {
          title: values.title,
          amount: -values.amount,
          ...CATEGORY_TILES[values.category],
        },
        draft: form.getValues(),
      }),
    onSaved(status) {
      showSaveStatus(status, t('expenses.recorded'));
      goBack();
    },
  });
  const { control } = form;

  return (
    <Screen title={t('expenses.new')}>
      <Form form={form} submitLabel={t('expenses.save')}>
        <TextField
          control={control}
          name="title"
          label={t('expenses.title')}
          placeholder={t('expenses.titlePlaceholder')}
        />
        <EqualColumns gap="md">
          <AmountField control={control} name="amount" label={t('common.amount')} />

          <DateField
            control={control}
            name="date"
            label={t('expenses.date')}
            maximumDay={getToday()}
            isCompact
          />
        </EqualColumns>
        <ExpenseDetailsFields control={control} />
      </Form>
    </Screen>
  );
}
