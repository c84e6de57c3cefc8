import type { TFunction } from 'i18next';
import { z } from 'zod';

import { attachmentsSchema } from '@/features/files/attachments';
import { createTextSchema } from '@/lib/schemas';

const TITLE_MAX_LENGTH = 100;
const BODY_MAX_LENGTH = 4000;
const COMMENT_MAX_LENGTH = 1000;

export function createCommentSchema(t: TFunction) {
  return z.object({ body: createTextSchema(t, COMMENT_MAX_LENGTH) });
}

export function createAnnouncementSchema(t: TFunction) {
  return z.object({
    title: createTextSchema(t, TITLE_MAX_LENGTH),
    body: createTextSchema(t, BODY_MAX_LENGTH),
    pinned: z.boolean(),
    attachments: attachmentsSchema,
  });
}

export type CommentValues = z.infer<ReturnType<typeof createCommentSchema>>;
export type AnnouncementValues = z.infer<ReturnType<typeof createAnnouncementSchema>>;
