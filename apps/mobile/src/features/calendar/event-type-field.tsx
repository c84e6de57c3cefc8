import { type UseFormReturn, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/chips';
import { FieldFrame } from '@/components/form/field-frame';
import { splitWallTime } from '@/lib/wall-time';

import { type EventFormValues, getDefaultTimes } from './event-form-values';
import { EVENT_TYPES, type EventType } from './events';

/** The proposed hours follow the type, unless the user has picked their own. */
export function EventTypeField({
  form,
}: {
  form: UseFormReturn<EventFormValues, unknown, EventFormValues>;
}) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'type' });

  function selectType(newType: EventType) {
    const { type, start, end } = form.getValues();
    const { day } = splitWallTime(start);
    const previousTimes = getDefaultTimes(type, day);
    if (start === previousTimes.start && end === previousTimes.end) {
      const times = getDefaultTimes(newType, day);
      form.setValue('start', times.start);
      form.setValue('end', times.end);
    }
    field.onChange(newType);
  }

  return (
    <FieldFrame label={t('calendar.editor.type')}>
      <Segments
        options={EVENT_TYPES.map((value) => ({ value, label: t(`calendar.types.${value}`) }))}
        value={field.value}
        onChange={selectType}
      />
    </FieldFrame>
  );
}
