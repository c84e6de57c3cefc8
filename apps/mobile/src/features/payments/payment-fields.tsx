import type { TFunction } from 'i18next';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SegmentsField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field-row';
import { TextField } from '@/components/form/text-field';
import { getToday } from '@/lib/dates';
import { createOptionalTextSchema } from '@/lib/schemas';

export const NOTE_MAX_LENGTH = 200;
const METHODS = ['transfer', 'cash'] as const;

export type PaymentMethod = (typeof METHODS)[number];

export function listMethodOptions(t: TFunction) {
  return METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }));
}

export function createPaymentDetailsSchema(t: TFunction) {
  return z.object({
    date: z.string(),
    method: z.enum(METHODS),
    note: createOptionalTextSchema(t, NOTE_MAX_LENGTH),
  });
}

export function getDefaultPaymentDetails() {
  return { date: getToday(), method: 'transfer' as const, note: '' };
}

/** With `NoteField`, the fields of `createPaymentDetailsSchema`. */
export function MethodAndDateFields<Values extends FieldValues>(props: {
  control: Control<Values, unknown, unknown>;
  dateLabel?: string;
}) {
  const { t } = useTranslation();
  return (
    <FieldRow minWidths={[164, 112]}>
      <SegmentsField
        control={props.control}
        name={'method' as FieldPath<Values>}
        label={t('payments.method')}
        options={listMethodOptions(t)}
      />
      <DateField
        control={props.control}
        name={'date' as FieldPath<Values>}
        label={props.dateLabel ?? t('payments.date')}
        maximumDay={getToday()}
        isCompact
      />
    </FieldRow>
  );
}

export function NoteField<Values extends FieldValues>(props: {
  control: Control<Values, unknown, unknown>;
}) {
  const { t } = useTranslation();
  return (
    <TextField
      control={props.control}
      name={'note' as FieldPath<Values>}
      label={t('payments.note')}
      hint={t('payments.noteHint')}
      returnKeyType="done"
    />
  );
}
