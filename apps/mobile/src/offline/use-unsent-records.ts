import { useStore } from 'zustand';

import { useCurrentClass } from '@/features/classes/current-class';
import { useServices } from '@/services/provider';

import type { QueuedRecord, RecordKind } from './records';

/** The user's pending and failed records in every class, oldest first. */
export function useAllUnsentRecords(): QueuedRecord[] {
  const { records, awaitedId } = useStore(useServices().queue.store);
  return records.filter((record) => record.id !== awaitedId);
}

/** The current class's pending and failed records of the given kinds, oldest first. */
export function useUnsentRecords<Kind extends RecordKind>(...kinds: Kind[]): QueuedRecord<Kind>[] {
  const classId = useCurrentClass().id;
  return useAllUnsentRecords().filter(
    (record) => record.classId === classId && kinds.includes(record.kind as Kind),
  ) as QueuedRecord<Kind>[];
}
