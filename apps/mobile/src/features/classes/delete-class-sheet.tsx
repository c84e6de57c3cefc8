import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useWrite } from '@/api/use-write';
import { SheetForm } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { foldText } from '@/lib/text';

import { useCurrentClass } from './current-class';

/** Deleting cannot be undone, so it takes the typed label rather than one more tap. */
export function DeleteClassSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { label } = useCurrentClass();
  const showToast = useToast();
  const write = useWrite();
  const isLabel = (text: string) => foldText(text.trim()) === foldText(label);
  const form = useAppForm({
    schema: z.object({ label: z.string().refine(isLabel, t('classes.delete.mismatch')) }),
    defaultValues: { label: '' },
    async save() {
      await write('delete', '/classes/{classId}');
      showToast(t('classes.delete.done', { label }));
    },
    onSaved: onClose,
  });

  return (
    <SheetForm
      title={t('classes.delete.title', { label })}
      form={{ ...form, hasUnsavedInput: false }}
      submitLabel={t('classes.delete.submit')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Text color="secondaryText">{t('classes.delete.message')}</Text>
      <TextField
        control={form.control}
        name="label"
        label={t('classes.delete.field', { label })}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </SheetForm>
  );
}
