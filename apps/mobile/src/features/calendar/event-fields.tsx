import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { DateTimeField } from '@/components/form/date-time-field';
import { TextField } from '@/components/form/text-field';
import { AttachmentsField } from '@/features/files/attachments-field';
import { shiftWallTime, splitWallTime, toWallTime } from '@/lib/wall-time';

import type { EventFormValues } from './event-form-values';
import { TripFields } from './trip-fields';

interface EventFieldsProps {
  form: UseFormReturn<EventFormValues, unknown, EventFormValues>;
  linkedDue?: Schemas['EventDue'] | null;
}

export function EventFields({ form, linkedDue }: EventFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [type, start] = useWatch({ control, name: ['type', 'start'] });

  /** The event keeps its length, and a payment deadline on the first day stays on it. */
  function moveDependentTimes(newStart: string, previousStart: string) {
    const { end, newDue } = form.getValues();
    form.setValue('end', shiftWallTime(end, previousStart, newStart));
    if (newDue.deadline === splitWallTime(previousStart).day) {
      form.setValue('newDue.deadline', splitWallTime(newStart).day);
    }
    if (form.formState.isSubmitted) void form.trigger(['end', 'signupDeadline']);
  }

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('calendar.editor.title')}
        placeholder={t(`calendar.editor.titlePlaceholders.${type}`)}
      />
      <DateTimeField
        control={control}
        name="start"
        label={t('calendar.editor.start')}
        hint={start < toWallTime(new Date()) ? t('dues.editor.pastDate') : undefined}
        onChange={moveDependentTimes}
      />
      <DateTimeField control={control} name="end" label={t('calendar.editor.end')} />
      <TextField control={control} name="place" label={t('calendar.editor.place')} />
      <TextField
        control={control}
        name="description"
        label={t('calendar.editor.description')}
        multiline
      />
      <AttachmentsField control={control} name="attachments" />
      {type === 'trip' && <TripFields control={control} linkedDue={linkedDue} />}
    </>
  );
}
