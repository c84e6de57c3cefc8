import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTextSchema } from '@/lib/schemas';

import { Text } from '../text';
import { SheetForm } from './form';
import { TextField } from './text-field';
import { useAppForm } from './use-app-form';

const REASON_MAX_LENGTH = 200;

interface ReasonSheetProps {
  title: string;
  /** Names the effect of the action. */
  message: string;
  placeholder?: string;
  submitLabel: string;
  save: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why something is being rejected or voided. */
export function ReasonSheet({ message, placeholder, save, ...sheet }: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: z.object({ reason: createTextSchema(t, REASON_MAX_LENGTH) }),
    defaultValues: { reason: '' },
    save: ({ reason }) => save(reason),
    onSaved: sheet.onClose,
  });
  return (
    <SheetForm {...sheet} form={form} submitVariant="danger">
      <Text color="secondaryText">{message}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        placeholder={placeholder}
        onSubmitEditing={form.submit}
      />
    </SheetForm>
  );
}
