import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { ApiError, isRetryable, StorageError } from '@/api/errors';
import { waitAtMost } from '@/lib/timeout';

import { getBackoffDelay } from './backoff';
import { loadRecords, removeStoredRecord, removeStoredRecords, storeRecord } from './queue-storage';
import { deleteFiles, keepRecordFiles, type RecordFileStore } from './record-files';
import { findNextRecord, isFailed, type QueuedRecord, type SaveStatus } from './records';
import type { ProgressListener } from './send-record';

/** How long a form waits for the server's answer before it leaves its record pending. */
const FORM_TIMEOUT_MS = 4000;

export type WriteQueue = ReturnType<typeof createWriteQueue>;
export type SubmittedRecord = Omit<QueuedRecord, 'userId' | 'sequence' | 'uploadedFileCount'>;

interface WriteQueueOptions {
  /** Reports each upload through `onProgress`, which throws once sending has to stop. */
  sendRecord(record: QueuedRecord, onProgress: ProgressListener): Promise<void>;
  onSaved(record: QueuedRecord): Promise<void>;
  fileStore: RecordFileStore;
  getErrorMessage(error: unknown): string;
  getRetryDelay?: (failureCount: number) => number;
}

interface QueueState {
  /** The signed-in user's records, in the order of sending. */
  records: QueuedRecord[];
  /** The record whose form still waits for the server. Lists leave it out. */
  awaitedId: string | null;
}

type Outcome = { status: SaveStatus } | { status: 'refused'; error: unknown };

/** Stores new records on the phone, and sends them one at a time until the server answers. */
export function createWriteQueue({
  fileStore,
  getRetryDelay = getBackoffDelay,
  ...options
}: WriteQueueOptions) {
  const store = createStore<QueueState>(() => ({ records: [], awaitedId: null }));
  let owner: { userId: string; loading: Promise<void> } | null = null;
  let reportOutcome: (outcome: Outcome) => void = () => {};
  let lastSequence = 0;
  let failureCount = 0;
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const getRecords = () => store.getState().records;
  const listOthers = (id: string) => getRecords().filter((record) => record.id !== id);
  const findRecord = (id: string) => getRecords().find((record) => record.id === id);
  const isAwaited = (id: string) => store.getState().awaitedId === id;

  function showRecord(record: QueuedRecord): void {
    const records = [...listOthers(record.id), record];
    store.setState({ records: records.sort((first, second) => first.sequence - second.sequence) });
  }

  /** Memory changes first, so that a storage error costs at most one repeated request. */
  async function updateRecord(record: QueuedRecord): Promise<void> {
    if (!findRecord(record.id)) throw new Error(`Record ${record.id} is no longer queued`);
    showRecord(record);
    await storeRecord(record).catch(() => undefined);
  }

  async function addRecord(record: QueuedRecord): Promise<QueuedRecord> {
    try {
      const keptRecord = await keepRecordFiles(fileStore, record);
      await storeRecord(keptRecord);
      return keptRecord;
    } catch (cause) {
      throw new StorageError(`Record ${record.id} could not be stored`, { cause });
    }
  }

  async function removeRecord(record: QueuedRecord): Promise<void> {
    await removeStoredRecord(record);
    store.setState({ records: listOthers(record.id) });
    await deleteFiles(fileStore, record.files);
  }

  async function attemptRecord(record: QueuedRecord): Promise<Outcome> {
    try {
      await options.sendRecord(record, updateRecord);
    } catch (error) {
      const current = findRecord(record.id);
      const isUnauthorized = error instanceof ApiError && error.status === 401;
      if (!current || isUnauthorized || isRetryable(error)) return { status: 'pending' };
      await updateRecord({ ...current, failureMessage: options.getErrorMessage(error) });
      return { status: 'refused', error };
    }
    try {
      await removeRecord(record);
    } catch {
      // The row is still stored. The server answers a repeated request without a second write.
      return { status: 'pending' };
    }
    await options.onSaved(record);
    return { status: 'saved' };
  }

  /** Send what can be sent now, without waiting for the backoff to end. */
  async function sendPending(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    let record: QueuedRecord | undefined;
    while (onlineManager.isOnline() && (record = findNextRecord(getRecords()))) {
      const outcome = await attemptRecord(record);
      if (isAwaited(record.id)) reportOutcome(outcome);
      if (outcome.status === 'pending' && findRecord(record.id)) {
        failureCount += 1;
        retryTimer = setTimeout(() => void sendPending(), getRetryDelay(failureCount));
        break;
      }
      failureCount = 0;
    }
    isSending = false;
  }

  async function waitForOutcome(record: QueuedRecord): Promise<Outcome> {
    const outcome = new Promise<Outcome>((resolve) => (reportOutcome = resolve));
    store.setState({ awaitedId: record.id });
    showRecord(record);
    void sendPending();
    const promptOutcome = await waitAtMost(outcome, FORM_TIMEOUT_MS);
    // A record that has left the queue is saved, even if the screens are still being refreshed.
    return promptOutcome ?? { status: findRecord(record.id) ? 'pending' : 'saved' };
  }

  /**
   * Store a record, or replace the failed one with its id. If it can be sent at once, wait briefly
   * and throw a refusal. Also throws if the phone cannot store it.
   */
  async function submit(submitted: SubmittedRecord): Promise<SaveStatus> {
    const submitter = owner;
    if (!submitter) throw new Error('submit needs a signed-in user');
    await submitter.loading;
    const previous = findRecord(submitted.id);
    // The server may already have a pending record, so its body must not change.
    if (previous && !isFailed(previous)) return 'pending';

    const sequence = previous?.sequence ?? (lastSequence += 1);
    const queueFields = { userId: submitter.userId, sequence, uploadedFileCount: 0 };
    const record = await addRecord({ ...submitted, ...queueFields } as QueuedRecord);
    const isDetached = (file: { id: string }) => !record.files.some(({ id }) => id === file.id);
    await deleteFiles(fileStore, previous?.files.filter(isDetached) ?? []);
    return owner === submitter ? sendSubmitted(record, previous) : 'pending';
  }

  async function sendSubmitted(record: QueuedRecord, previous?: QueuedRecord): Promise<SaveStatus> {
    const earlierRecords = getRecords().filter(({ sequence }) => sequence < record.sequence);
    const isNext = findNextRecord([...earlierRecords, record]) === record;
    if (!isNext || !onlineManager.isOnline() || store.getState().awaitedId) {
      showRecord(record);
      void sendPending();
      return 'pending';
    }
    try {
      const outcome = await waitForOutcome(record);
      if (outcome.status !== 'refused') return outcome.status;
      // The open form still holds the input and the original files.
      if (!previous) await removeRecord(record);
      throw outcome.error;
    } finally {
      store.setState({ awaitedId: null });
    }
  }

  /** Load a user's records and start sending them. */
  function open(userId: string): Promise<void> {
    const loading = loadRecords(userId).then((records) => {
      if (owner?.loading !== loading) return;
      lastSequence = records.at(-1)?.sequence ?? 0;
      store.setState({ records });
      void sendPending();
    });
    owner = { userId, loading };
    return loading;
  }

  /** Stop sending. The records stay stored until their user signs in again. */
  function close(): void {
    owner = null;
    failureCount = 0;
    clearTimeout(retryTimer);
    store.setState({ records: [] });
  }

  return {
    store,
    open,
    close,
    submit,
    sendPending,

    async retry(record: QueuedRecord): Promise<void> {
      const current = findRecord(record.id);
      if (current) await updateRecord({ ...current, failureMessage: undefined });
      void sendPending();
    },

    async discard(record: QueuedRecord): Promise<void> {
      await removeRecord(record);
      void sendPending();
    },

    /** Close the queue, and delete its records and their files. */
    async purge(): Promise<void> {
      const userId = owner?.userId;
      const files = getRecords().flatMap((record) => record.files);
      close();
      if (userId) await removeStoredRecords(userId);
      await deleteFiles(fileStore, files);
    },
  };
}
