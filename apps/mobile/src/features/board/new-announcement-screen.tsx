import { useTranslation } from 'react-i18next';

import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Screen } from '@/components/screen';
import { Caption } from '@/components/text';
import { useIsTreasurer } from '@/features/classes/current-class';
import { isLocalFile } from '@/features/files/attachments';
import { goBack } from '@/lib/navigation';
import { useCreateRecord, useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';

import { AnnouncementFields, PinField } from './announcement-fields';
import { type AnnouncementValues, createAnnouncementSchema } from './schemas';

export function NewAnnouncementScreen() {
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const createAnnouncement = useCreateRecord('announcement');
  const showSaveStatus = useShowSaveStatus();
  const { id, draft } = useRecordDraft<AnnouncementValues>('announcement');
  const form = useAppForm({
    schema: createAnnouncementSchema(t),
    defaultValues: { title: '', body: '', pinned: false, attachments: [] },
    draft,
    worksOffline: true,
    save(values) {
      const { title, body, pinned, attachments } = values;
      return createAnnouncement({
        id,
        body: { id, title, body, pinned: pinned && isTreasurer },
        files: attachments.filter(isLocalFile),
        summary: { title },
        draft: values,
      });
    },
    onSaved(status) {
      showSaveStatus(status, t('board.posted'));
      goBack();
    },
  });

  return (
    <Screen title={t('board.new')}>
      <Form form={form} submitLabel={t('board.editor.post')}>
        <AnnouncementFields control={form.control} />
        {isTreasurer && <PinField control={form.control} />}
        <Caption>{t('board.editor.audience')}</Caption>
      </Form>
    </Screen>
  );
}
