import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useWrite } from '@/api/use-write';
import { DateField } from '@/components/form/date-field';
import { SheetForm } from '@/components/form/form';
import { AmountField, TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { useToast } from '@/components/toast';
import { getToday } from '@/lib/dates';
import { useNewId } from '@/lib/ids';
import { createAmountSchema, createTextSchema } from '@/lib/schemas';

export const INCOME_TITLE_MAX_LENGTH = 60;

export function IncomeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const write = useWrite();
  const id = useNewId();
  const form = useAppForm({
    schema: z.object({
      title: createTextSchema(t, INCOME_TITLE_MAX_LENGTH),
      amount: createAmountSchema(t),
      date: z.string(),
    }),
    defaultValues: { title: '', amount: '', date: getToday() },
    async save(values) {
      await write('post', '/classes/{classId}/incomes', {
        body: { id, ...values },
        idempotencyKey: id,
      });
      showToast(t('ledger.incomes.done'));
    },
    onSaved: onClose,
  });
  const { control } = form;

  return (
    <SheetForm
      title={t('ledger.incomes.add')}
      form={form}
      submitLabel={t('ledger.incomes.save')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label={t('ledger.incomes.source')}
        placeholder={t('ledger.incomes.sourcePlaceholder')}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        returnKeyType="done"
      />
      <DateField control={control} name="date" label={t('ledger.date')} maximumDay={getToday()} />
    </SheetForm>
  );
}
