import { useTranslation } from 'react-i18next';

import { generateId } from '@/lib/ids';
import { isFailed } from '@/offline/records';
import { useCreateRecord, useShowSaveStatus } from '@/offline/use-create-record';
import { useUnsentRecords } from '@/offline/use-unsent-records';

import type { Answer, EventSummary } from './events';

/** The user's latest answer, which may still be waiting for a connection. */
export function useOwnAnswer(event: EventSummary): { answer: Answer | null; isPending: boolean } {
  const pendingRecord = useUnsentRecords('attendance')
    .filter((record) => record.ids.eventId === event.id && !isFailed(record))
    .at(-1);
  return { answer: pendingRecord?.body.answer ?? event.ownAnswer, isPending: !!pendingRecord };
}

export function useSaveAnswer(event: EventSummary) {
  const { t } = useTranslation();
  const createAttendance = useCreateRecord('attendance');
  const showSaveStatus = useShowSaveStatus();
  return async (answer: Answer): Promise<void> => {
    const status = await createAttendance({
      id: generateId(),
      ids: { eventId: event.id },
      body: { answer },
      summary: { title: t(`calendar.meeting.ownAnswer.${answer}`), details: event.title },
    });
    showSaveStatus(status, t('calendar.meeting.saved'));
  };
}
