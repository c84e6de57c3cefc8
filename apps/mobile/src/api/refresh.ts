import type { QueryClient } from '@tanstack/react-query';

import { waitAtMost } from '@/lib/timeout';

import { ANY_CLASS_KEY, CLASSES_KEY, getClassKey } from './query-client';

const REFRESH_TIMEOUT_MS = 3000;

/** Refetch what a write may have changed. A lost connection pauses a refetch, hence the timeout. */
export async function refreshAfterWrite(queryClient: QueryClient, classId?: string): Promise<void> {
  const refetches = Promise.all([
    queryClient.invalidateQueries({ queryKey: CLASSES_KEY }),
    queryClient.invalidateQueries({ queryKey: classId ? getClassKey(classId) : ANY_CLASS_KEY }),
  ]);
  await waitAtMost(refetches, REFRESH_TIMEOUT_MS);
}
