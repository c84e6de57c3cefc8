import { useTranslation } from 'react-i18next';

import type { SaveStatus } from '@/offline/records';
import { useCreateRecord } from '@/offline/use-create-record';

import type { CommentValues } from './schemas';

const SUMMARY_MAX_LENGTH = 120;

function truncateBody(body: string): string {
  const characters = [...body];
  if (characters.length <= SUMMARY_MAX_LENGTH) return body;
  return `${characters.slice(0, SUMMARY_MAX_LENGTH).join('')}…`;
}

export function useCreateComment(announcement: { id: string; title: string }) {
  const { t } = useTranslation();
  const createComment = useCreateRecord('comment');
  return (id: string, body: string, draft?: CommentValues): Promise<SaveStatus> =>
    createComment({
      id,
      ids: { announcementId: announcement.id },
      body: { id, body },
      summary: {
        title: truncateBody(body),
        details: t('board.comments.summary', { title: announcement.title }),
      },
      draft,
    });
}
