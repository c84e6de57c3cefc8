import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SheetForm } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { createTextSchema } from '@/lib/schemas';

import type { EditorProps } from './editor';

const TITLE_MAX_LENGTH = 60;

export function IncomeSheet({ item: { decision }, title, onSave, onClose }: EditorProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: z.object({ title: createTextSchema(t, TITLE_MAX_LENGTH) }),
    // The bank's title is not copied in: it may name a child, and parents read this one.
    defaultValues: { title: decision?.kind === 'income' ? decision.title : '' },
    save: async (values) => onSave({ kind: 'income', ...values }),
    onSaved: onClose,
  });
  return (
    <SheetForm title={title} form={form} submitLabel={t('common.done')} onClose={onClose}>
      <TextField
        control={form.control}
        name="title"
        label={t('statements.editor.incomeTitle')}
        placeholder={t('statements.editor.incomePlaceholder')}
        onSubmitEditing={form.submit}
      />
    </SheetForm>
  );
}
