import type { LocalFile } from '@/adapters/media';
import type { WriteBody, WriteIds } from '@/api/write';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme/tokens';

/** The records that may be created without a connection. Stored queues name these kinds. */
export const RECORD_PATHS = {
  due: '/classes/{classId}/dues',
  payment: '/classes/{classId}/payments',
  claim: '/classes/{classId}/claims',
  handover: '/classes/{classId}/handovers',
  expense: '/classes/{classId}/expenses',
  event: '/classes/{classId}/events',
  signUp: '/classes/{classId}/events/{eventId}/registrations',
  attendance: '/classes/{classId}/events/{eventId}/attendance',
  announcement: '/classes/{classId}/announcements',
  comment: '/classes/{classId}/announcements/{announcementId}/comments',
} as const;

export type RecordKind = keyof typeof RECORD_PATHS;
export type RecordBody<Kind extends RecordKind> = WriteBody<'post', (typeof RECORD_PATHS)[Kind]>;
export type RecordIds<Kind extends RecordKind> = WriteIds<'post', (typeof RECORD_PATHS)[Kind]>;

/** `pending` means that the record is stored on the phone and the server does not have it yet. */
export type SaveStatus = 'saved' | 'pending';

/** What the record's row shows until the server has it. */
export interface RecordSummary {
  title: string;
  details?: string;
  /** In grosze; negative for money that leaves the fund. */
  amount?: number;
  /** Defaults to the kind's icon. */
  icon?: IconName;
  tone?: Tone;
}

/** The route of the form that created a record, and what was typed into it. */
export interface RecordDraft {
  pathname: string;
  params: Record<string, string | string[]>;
  values: unknown;
}

interface QueuedRecordOf<Kind extends RecordKind> {
  kind: Kind;
  /** Also the idempotency key. */
  id: string;
  userId: string;
  classId: string;
  /** The position in the order of sending. */
  sequence: number;
  ids: RecordIds<Kind>;
  body: RecordBody<Kind>;
  files: LocalFile[];
  uploadedFileCount: number;
  summary: RecordSummary;
  draft?: RecordDraft;
  /** The server's refusal, or the missing file. A record without one is pending. */
  failureMessage?: string;
}

export type QueuedRecord<Kind extends RecordKind = RecordKind> = {
  [Key in Kind]: QueuedRecordOf<Key>;
}[Kind];

export function isFailed(record: QueuedRecord): boolean {
  return record.failureMessage !== undefined;
}

/** Return every `id` in a request body: the record's own, its installments', and so on. */
function listCreatedIds(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key === 'id' && typeof child === 'string' ? child : listCreatedIds(child),
  );
}

/** Return the pending records that refer, directly or through another, to a failed record. */
export function listBlockedRecords(records: QueuedRecord[]): QueuedRecord[] {
  const missingIds: string[] = [];
  const blockedRecords: QueuedRecord[] = [];
  for (const record of records) {
    if (!isFailed(record)) {
      const request = JSON.stringify([record.ids, record.body]);
      if (!missingIds.some((id) => request.includes(id))) continue;
      blockedRecords.push(record);
    }
    missingIds.push(...listCreatedIds(record.body));
  }
  return blockedRecords;
}

export function findNextRecord(records: QueuedRecord[]): QueuedRecord | undefined {
  const blockedRecords = listBlockedRecords(records);
  return records.find((record) => !isFailed(record) && !blockedRecords.includes(record));
}
