import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Form } from '@/components/form/form';
import { useEditForm } from '@/components/form/use-edit-form';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { useClassScope } from '@/features/classes/current-class';
import { useUploadAttachments } from '@/features/files/use-upload-attachments';

import { AnnouncementFields } from './announcement-fields';
import { getAnnouncementQuery } from './queries';
import { createAnnouncementSchema } from './schemas';

function EditAnnouncementForm({ announcement }: { announcement: Schemas['Announcement'] }) {
  const { t } = useTranslation();
  const write = useWrite();
  const uploadAttachments = useUploadAttachments();
  // The edit keeps the version that it started from, so that it cannot undo a newer change.
  const [{ id, version, title, body, pinned, attachments }] = useState(announcement);
  const form = useEditForm({
    schema: createAnnouncementSchema(t),
    defaultValues: { title, body, pinned, attachments },
    save: async (values) =>
      write('put', '/classes/{classId}/announcements/{announcementId}', {
        ids: { announcementId: id },
        body: {
          title: values.title,
          body: values.body,
          version,
          fileKeys: await uploadAttachments(values.attachments),
        },
      }),
  });
  return (
    <Form form={form} submitLabel={t('common.save')}>
      <AnnouncementFields control={form.control} />
    </Form>
  );
}

export function EditAnnouncementScreen() {
  const { t } = useTranslation();
  const { announcementId } = useLocalSearchParams<{ announcementId: string }>();
  const query = useQuery(getAnnouncementQuery(useClassScope(), announcementId));
  return (
    <Screen title={t('board.edit')}>
      <QueryGate query={query}>
        {(announcement) => <EditAnnouncementForm announcement={announcement} />}
      </QueryGate>
    </Screen>
  );
}
