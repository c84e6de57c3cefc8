import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { removeStoredCaches } from './cache-storage';
import { type QueuedRecord, RECORD_PATHS } from './records';

/** A release that changes QueuedRecord raises this, and converts older rows in `readRecord`. */
const QUEUE_VERSION = 1;

const rowSchema = z.object({
  version: z.literal(QUEUE_VERSION),
  record: z.looseObject({ kind: z.enum(Object.keys(RECORD_PATHS)), sequence: z.number() }),
});

function getKeyPrefix(userId: string): string {
  return `skarbik.queue.${userId}.`;
}

/** Each record has its own row, so that no row grows and a damaged one affects no other. */
function getRowKey({ userId, id }: QueuedRecord): string {
  return getKeyPrefix(userId) + id;
}

async function listRowKeys(userId: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(userId)));
}

async function readRecord(key: string): Promise<QueuedRecord> {
  const { record } = rowSchema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
  return record as unknown as QueuedRecord;
}

/** Return the user's records in order. A row that this release cannot read stays in storage. */
export async function loadRecords(userId: string): Promise<QueuedRecord[]> {
  const results = await Promise.allSettled((await listRowKeys(userId)).map(readRecord));
  return results
    .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
    .sort((first, second) => first.sequence - second.sequence);
}

export async function storeRecord(record: QueuedRecord): Promise<void> {
  const row = JSON.stringify({ version: QUEUE_VERSION, record });
  try {
    await AsyncStorage.setItem(getRowKey(record), row);
  } catch {
    // The storage may be full. The cache can be fetched again; the record cannot.
    await removeStoredCaches();
    await AsyncStorage.setItem(getRowKey(record), row);
  }
}

export function removeStoredRecord(record: QueuedRecord): Promise<void> {
  return AsyncStorage.removeItem(getRowKey(record));
}

export async function removeStoredRecords(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listRowKeys(userId));
}
