import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Form } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useEditForm } from '@/components/form/use-edit-form';
import { Notice } from '@/components/notice';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { useClassScope } from '@/features/classes/current-class';
import { useUploadAttachments } from '@/features/files/use-upload-attachments';

import { createDescriptionSchema, ExpenseDetailsFields } from './expense-fields';
import { getExpenseQuery } from './queries';

function EditExpenseForm({ expense }: { expense: Schemas['ExpenseDetail'] }) {
  const { t } = useTranslation();
  const write = useWrite();
  const uploadAttachments = useUploadAttachments();
  // The version that the fields started from, so that a refetch cannot hide another's edit.
  const [version] = useState(expense.version);
  const { title, category, note, event, attachments } = expense;

  const form = useEditForm({
    schema: createDescriptionSchema(t),
    defaultValues: { title, category, note, eventId: event?.id ?? '', files: attachments },
    save: async ({ files, ...values }) =>
      write('patch', '/classes/{classId}/expenses/{expenseId}', {
        ids: { expenseId: expense.id },
        body: { ...values, version, fileKeys: await uploadAttachments(files) },
      }),
  });

  return (
    <Form form={form} submitLabel={t('common.save')}>
      <Notice message={t('expenses.fixedAmount')} />
      <TextField control={form.control} name="title" label={t('expenses.title')} />
      <ExpenseDetailsFields control={form.control} linkedEvent={event} />
    </Form>
  );
}

export function EditExpenseScreen() {
  const { t } = useTranslation();
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  return (
    <Screen title={t('expenses.edit')}>
      <QueryGate query={useQuery(getExpenseQuery(useClassScope(), expenseId))}>
        {(expense) => <EditExpenseForm expense={expense} />}
      </QueryGate>
    </Screen>
  );
}
