import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SegmentsField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { TextField } from '@/components/form/text-field';
import { Notice } from '@/components/notice';
import { listUnique } from '@/lib/collections';
import { getToday } from '@/lib/dates';
import { createOptionalTextSchema } from '@/lib/schemas';

import type { Debt } from './debts';

export const NOTE_MAX_LENGTH = 200;
const METHODS = ['transfer', 'cash'] as const;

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
    <>
      <SegmentsField
        control={props.control}
        name={'method' as FieldPath<Values>}
        label={t('payments.method')}
        options={METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }))}
      />
      <DateField
        control={props.control}
        name={'date' as FieldPath<Values>}
        label={props.dateLabel ?? t('payments.date')}
        maximumDay={getToday()}
      />
    </>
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
    />
  );
}

/** Offers the open claims among `debts`, so that the same money is not recorded twice. */
export function OpenClaimsNotice({ debts }: { debts: Debt[] }) {
  const { t } = useTranslation();
  const claimIds = listUnique(debts.flatMap((debt) => debt.claimId ?? []));
  if (claimIds.length === 0) return null;
  return (
    <Notice
      tone="info"
      icon="hourglass-outline"
      message={t('payments.openClaims', { count: claimIds.length })}
      onPress={() => router.push({ pathname: '/claims', params: { claimId: claimIds[0] } })}
    />
  );
}
