import { useInfiniteQuery } from '@tanstack/react-query';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { SegmentsField, SelectField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { DateTimeField } from '@/components/form/date-time-field';
import { AmountField, TextField } from '@/components/form/text-field';
import { SwitchRow } from '@/components/row';
import { Section } from '@/components/section';
import { useClassScope } from '@/features/classes/current-class';
import { MAX_INSTALLMENT_COUNT } from '@/features/dues/due-form-values';
import { getDuesQuery } from '@/features/dues/queries';
import { useFormat } from '@/i18n/use-format';
import { addDaysToDay, getToday } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { splitWallTime } from '@/lib/wall-time';

import { buildInstallments, DUE_CHOICES, type EventFormValues } from './event-form-values';

interface TripFieldsProps {
  control: Control<EventFormValues, unknown, unknown>;
  linkedDue?: Schemas['EventDue'] | null;
}

function proposeSignupDeadline(start: string): string {
  const previousDay = addDaysToDay(splitWallTime(start).day, -1);
  return previousDay > getToday() ? `${previousDay}T20:00` : start;
}

function SignUpFields({ control }: TripFieldsProps) {
  const { t } = useTranslation();
  const start = useWatch({ control, name: 'start' });
  const { field: deadline } = useController({ control, name: 'signupDeadline' });
  return (
    <Section title={t('calendar.trip.signUps')}>
      <TextField
        control={control}
        name="capacity"
        label={t('calendar.editor.capacity')}
        placeholder={t('calendar.editor.noLimit')}
        inputMode="numeric"
      />
      <RowGroup>
        <SwitchRow
          title={t('calendar.editor.hasSignupDeadline')}
          subtitle={!deadline.value && t('calendar.editor.noSignupDeadline')}
          isOn={!!deadline.value}
          onChange={(isOn) => deadline.onChange(isOn ? proposeSignupDeadline(start) : '')}
        />
      </RowGroup>
      {!!deadline.value && (
        <DateTimeField
          control={control}
          name="signupDeadline"
          label={t('calendar.editor.signupDeadline')}
        />
      )}
    </Section>
  );
}

function InstallmentCountField({ control }: TripFieldsProps) {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormat();
  const installments = buildInstallments(useWatch({ control, name: 'newDue' }));
  const schedule = installments.map(({ amount, dueDate }) =>
    joinDetails(formatAmount(amount), t('calendar.until', { day: formatDay(dueDate) })),
  );
  const options = Array.from({ length: MAX_INSTALLMENT_COUNT }, (_, index) => ({
    value: String(index + 1),
    label:
      index === 0
        ? t('calendar.editor.singlePayment')
        : t('dues.installmentCount', { count: index + 1 }),
  }));
  return (
    <SelectField
      control={control}
      name="newDue.installmentCount"
      label={t('calendar.editor.installments')}
      hint={
        schedule.length > 1
          ? [...schedule, t('calendar.editor.installmentsHint')].join('\n')
          : undefined
      }
      options={options}
    />
  );
}

function DueFields({ control, linkedDue }: TripFieldsProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const dueChoice = useWatch({ control, name: 'dueChoice' });
  const pages = useInfiniteQuery(getDuesQuery(useClassScope(), 'open')).data?.pages ?? [];
  const otherDues = pages.flatMap((page) => page.results).filter(({ id }) => id !== linkedDue?.id);
  const dues = linkedDue ? [linkedDue, ...otherDues] : otherDues;
  const choices = DUE_CHOICES.filter((choice) => choice !== 'existing' || dues.length > 0);
  return (
    <Section title={t('calendar.editor.cost')}>
      <SegmentsField
        control={control}
        name="dueChoice"
        label={t('dues.due')}
        hint={dueChoice === 'none' ? undefined : t('calendar.editor.dueHint')}
        options={choices.map((value) => ({ value, label: t(`calendar.editor.dues.${value}`) }))}
      />
      {dueChoice === 'new' && (
        <>
          <AmountField
            control={control}
            name="newDue.amountPerChild"
            label={t('dues.editor.amountPerChild')}
            returnKeyType="done"
          />
          <DateField control={control} name="newDue.deadline" label={t('calendar.editor.payBy')} />
          <InstallmentCountField control={control} />
        </>
      )}
      {dueChoice === 'existing' && (
        <SelectField
          control={control}
          name="linkedDueId"
          label={t('calendar.editor.linkedDue')}
          options={dues.map(({ id, title, amountPerChild }) => ({
            value: id,
            label: title,
            description: t('dues.perChild', { amount: formatAmount(amountPerChild) }),
          }))}
        />
      )}
    </Section>
  );
}

export function TripFields(props: TripFieldsProps) {
  return (
    <>
      <SignUpFields {...props} />
      <DueFields {...props} />
    </>
  );
}
