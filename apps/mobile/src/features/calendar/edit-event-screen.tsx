import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api/use-write';
import { Form } from '@/components/form/form';
import { useEditForm } from '@/components/form/use-edit-form';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { useClassScope } from '@/features/classes/current-class';
import { useUploadAttachments } from '@/features/files/use-upload-attachments';

import { EventFields } from './event-fields';
import { buildEventTerms, createEventSchema, getStoredEventValues } from './event-form-values';
import type { EventDetail } from './events';
import { getEventQuery } from './queries';

function EditEventForm(props: { event: EventDetail }) {
  const { t } = useTranslation();
  const write = useWrite();
  const uploadAttachments = useUploadAttachments();
  // The edit keeps the version that it started from, so that it cannot undo a newer change.
  const [event] = useState(props.event);
  const [defaultValues] = useState(() => getStoredEventValues(event));
  const form = useEditForm({
    schema: createEventSchema(t),
    defaultValues,
    save: async (values) =>
      write('put', '/classes/{classId}/events/{eventId}', {
        ids: { eventId: event.id },
        body: {
          ...buildEventTerms(values, event.linkedDue?.id),
          version: event.version,
          fileKeys: await uploadAttachments(values.attachments),
        },
      }),
  });
  return (
    <Form form={form} submitLabel={t('common.save')}>
      <EventFields form={form} linkedDue={event.linkedDue} />
    </Form>
  );
}

export function EditEventScreen() {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useQuery(getEventQuery(useClassScope(), eventId));
  return (
    <Screen title={t('calendar.edit')}>
      <QueryGate query={query}>{(event) => <EditEventForm event={event} />}</QueryGate>
    </Screen>
  );
}
