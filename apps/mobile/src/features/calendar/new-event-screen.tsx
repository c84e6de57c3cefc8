import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Screen } from '@/components/screen';
import { isLocalFile } from '@/features/files/attachments';
import { useFormat } from '@/i18n/use-format';
import { addDaysToDay, getToday } from '@/lib/dates';
import { goBack } from '@/lib/navigation';
import type { SaveStatus } from '@/offline/records';
import { useCreateRecord, useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';

import { EventFields } from './event-fields';
import {
  buildEventTerms,
  createEventSchema,
  type EventFormValues,
  getNewEventValues,
  upgradeEventDraft,
} from './event-form-values';
import { EventTypeField } from './event-type-field';
import { EVENT_TYPE_STYLES } from './events';
import { formatDayAndTime } from './labels';

const DEFAULT_DAYS_AHEAD = 7;

function useInitialDay(): string {
  const { day } = useLocalSearchParams();
  return z.iso.date().catch(addDaysToDay(getToday(), DEFAULT_DAYS_AHEAD)).parse(day);
}

export function NewEventScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const createEvent = useCreateRecord('event');
  const showSaveStatus = useShowSaveStatus();
  const { id, draft } = useRecordDraft<EventFormValues>('event');
  const initialDay = useInitialDay();
  const [defaultValues] = useState(() => getNewEventValues(initialDay));
  const form = useAppForm({
    schema: createEventSchema(t),
    defaultValues,
    draft: draft && upgradeEventDraft(draft),
    worksOffline: true,
    save(values): Promise<SaveStatus> {
      const { type, title, attachments } = values;
      const terms = buildEventTerms(values);
      const details = formatDayAndTime(terms.start, format);
      return createEvent({
        id,
        body: { id, type, ...terms },
        files: attachments.filter(isLocalFile),
        summary: { title, details, ...EVENT_TYPE_STYLES[type] },
        draft: values,
      });
    },
    onSaved(status) {
      showSaveStatus(status, t('calendar.created'));
      goBack();
    },
  });

  return (
    <Screen title={t('calendar.new')}>
      <Form form={form} submitLabel={t('calendar.editor.create')}>
        <EventTypeField form={form} />
        <EventFields form={form} />
      </Form>
    </Screen>
  );
}
