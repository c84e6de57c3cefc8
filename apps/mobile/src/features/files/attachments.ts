import { z } from 'zod';

import type { LocalFile, MediaAdapter } from '@/adapters/media-types';
import type { Schemas } from '@/api/types';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_FILE_MEGABYTES = 15;
export const PDF_MIME = 'application/pdf';

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** An item of an AttachmentsField: already on the server, or still on the phone. */
export type FormAttachment = Schemas['Attachment'] | LocalFile;

export const attachmentsSchema = z.array(z.custom<FormAttachment>());

export function isLocalFile(attachment: FormAttachment): attachment is LocalFile {
  return !('fileKey' in attachment);
}

export function getFileKey(attachment: FormAttachment): string {
  return isLocalFile(attachment) ? attachment.id : attachment.fileKey;
}

export interface Rejection {
  name: string;
  cause: 'wrongType' | 'tooLarge' | 'corrupt' | 'tooMany';
}

async function prepareFile(
  media: MediaAdapter,
  file: LocalFile,
): Promise<LocalFile | Rejection['cause']> {
  const isImage = file.mime.startsWith('image/');
  if (!isImage && file.mime !== PDF_MIME) return 'wrongType';
  if (file.sizeBytes === 0) return 'corrupt';
  // A converted photo is far below the size limit.
  if (isImage) return media.convertToJpeg(file).catch(() => 'corrupt' as const);
  return file.sizeBytes > MAX_FILE_BYTES ? 'tooLarge' : file;
}

/** Turn up to `maxCount` picked files into ones that the server accepts, and delete the rest. */
export async function prepareFiles(
  media: MediaAdapter,
  pickedFiles: LocalFile[],
  maxCount: number,
): Promise<{ files: LocalFile[]; rejections: Rejection[] }> {
  const files: LocalFile[] = [];
  const rejections: Rejection[] = [];
  // One at a time, because a decoded photo takes tens of megabytes.
  for (const pickedFile of pickedFiles) {
    const result = files.length < maxCount ? await prepareFile(media, pickedFile) : 'tooMany';
    if (typeof result === 'string') rejections.push({ name: pickedFile.name, cause: result });
    else files.push(result);
    if (result !== pickedFile) await media.deleteFile(pickedFile);
  }
  return { files, rejections };
}
