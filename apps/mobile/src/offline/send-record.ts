import { ApiError, NetworkError } from '@/api/errors';
import { sendWrite } from '@/api/write';
import { type FileScope, uploadFile } from '@/features/files/upload';
import { waitAtMost } from '@/lib/timeout';

import { type QueuedRecord, RECORD_PATHS } from './records';

/** The client's own timeout ends with the headers, and a stalled body would stop the queue. */
const RESPONSE_TIMEOUT_MS = 30_000;

export type ProgressListener = (record: QueuedRecord) => Promise<void>;

async function postRecord({ api }: FileScope, record: QueuedRecord): Promise<void> {
  const fileKeys = record.files.map((file) => file.id);
  const request = sendWrite(api, {
    idempotencyKey: record.id,
    method: 'post',
    path: RECORD_PATHS[record.kind],
    ids: { classId: record.classId, ...record.ids },
    body: fileKeys.length > 0 ? { ...record.body, fileKeys } : record.body,
  });
  const isAnswered = await waitAtMost(
    request.then(() => true),
    RESPONSE_TIMEOUT_MS,
  );
  if (!isAnswered) throw new NetworkError(`No full response in ${RESPONSE_TIMEOUT_MS} ms`);
}

async function uploadAndPost(scope: FileScope, record: QueuedRecord, onProgress: ProgressListener) {
  let { uploadedFileCount } = record;
  for (const file of record.files.slice(uploadedFileCount)) {
    await uploadFile(scope, record.classId, file);
    uploadedFileCount += 1;
    await onProgress({ ...record, uploadedFileCount });
  }
  await postRecord(scope, record);
}

/** Upload the record's remaining files, then send it. Safe to repeat. */
export async function sendRecord(
  scope: FileScope,
  record: QueuedRecord,
  onProgress: ProgressListener,
): Promise<void> {
  try {
    await uploadAndPost(scope, record, onProgress);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'unknown_file')) throw error;
    // The server deletes uploads that wait too long for their record.
    const restarted = { ...record, uploadedFileCount: 0 };
    await onProgress(restarted);
    await uploadAndPost(scope, restarted, onProgress);
  }
}
