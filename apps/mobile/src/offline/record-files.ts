import type { FileStore, LocalFile } from '@/adapters/media-types';

import type { QueuedRecord } from './records';

export type RecordFileStore = Pick<FileStore, 'keepFile' | 'deleteFile'>;

/** Return `record` with lasting copies of its files, in its draft too. */
export async function keepRecordFiles(
  fileStore: RecordFileStore,
  record: QueuedRecord,
): Promise<QueuedRecord> {
  const files = await Promise.all(record.files.map((file) => fileStore.keepFile(file)));
  const replaceFile = (_key: string, value: Partial<LocalFile> | null | undefined) =>
    files.find((file) => file.id === value?.id) ?? value;
  return JSON.parse(JSON.stringify(record, replaceFile)) as QueuedRecord;
}

/** A copy that cannot be deleted only takes space, so this never throws. */
export async function deleteFiles(fileStore: RecordFileStore, files: LocalFile[]): Promise<void> {
  await Promise.allSettled(files.map((file) => fileStore.deleteFile(file)));
}
