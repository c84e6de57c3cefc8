import type { TFunction } from 'i18next';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { SelectField } from '@/components/form/choice-field';
import { TextField } from '@/components/form/text-field';
import { EventField } from '@/features/calendar/event-field';
import { attachmentsSchema } from '@/features/files/attachments';
import { AttachmentsField } from '@/features/files/attachments-field';
import { createOptionalTextSchema, createTextSchema } from '@/lib/schemas';

import { CATEGORIES } from './categories';

export const TITLE_MAX_LENGTH = 60;
const NOTE_MAX_LENGTH = 200;

/** The inputs that can still be edited once an expense is recorded. */
export function createDescriptionSchema(t: TFunction) {
  return z.object({
    title: createTextSchema(t, TITLE_MAX_LENGTH),
    category: z.enum(CATEGORIES),
    note: createOptionalTextSchema(t, NOTE_MAX_LENGTH),
    eventId: z.string().transform((id) => id || null),
    files: attachmentsSchema,
  });
}

/** The fields of `createDescriptionSchema` that follow the title. */
export function ExpenseDetailsFields<Values extends FieldValues>(props: {
  control: Control<Values, unknown, unknown>;
  linkedEvent?: Schemas['ExpenseEvent'] | null;
}) {
  const { t } = useTranslation();
  const getField = (name: string) => ({ control: props.control, name: name as FieldPath<Values> });
  return (
    <>
      <SelectField
        {...getField('category')}
        label={t('expenses.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`expenses.categories.${value}`) }))}
      />
      <AttachmentsField {...getField('files')} />
      <EventField {...getField('eventId')} linkedEvent={props.linkedEvent} />
      <TextField
        {...getField('note')}
        label={t('expenses.note')}
        hint={t('expenses.noteHint')}
        returnKeyType="done"
      />
    </>
  );
}
