import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import type { ButtonProps } from '../button';
import { Text } from '../text';
import { SheetForm } from './form';
import { TextField } from './text-field';
import { useAppForm } from './use-app-form';

interface TextSheetProps {
  title: string;
  message?: string;
  /** `name` is the API's name for the value, so that the server's error lands on the field. */
  field: TextInputProps & { name: string; label: string; hint?: string };
  schema: z.ZodType<string, string>;
  initialText?: string;
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  save: (text: string) => Promise<unknown>;
  worksOffline?: boolean;
  onClose: () => void;
}

/** A sheet that edits one line of text. Mount it only while it is open. */
export function TextSheet({
  message,
  field,
  schema,
  initialText = '',
  save,
  worksOffline,
  ...sheet
}: TextSheetProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: z.record(z.string(), schema),
    defaultValues: { [field.name]: initialText },
    save: (values) => save(values[field.name] ?? ''),
    worksOffline,
    onSaved: sheet.onClose,
  });
  return (
    <SheetForm {...sheet} form={form} submitLabel={sheet.submitLabel ?? t('common.save')}>
      {!!message && <Text color="secondaryText">{message}</Text>}
      <TextField control={form.control} onSubmitEditing={form.submit} {...field} />
    </SheetForm>
  );
}
