import type { QueryClient } from '@tanstack/react-query';

import { CLASSES_KEY, getClassKey } from '@/api/query-client';
import { NOTIFICATIONS_KEY } from '@/features/notifications/queries';

/** One write can publish several events, and a statement import dozens. */
const COALESCING_WINDOW_MS = 300;

export interface Invalidator {
  invalidateClass(classId: string): void;
  invalidateAll(): void;
  cancel(): void;
}

/** Invalidates queries at most once per window, however many events arrive in it. */
export function createInvalidator(queryClient: QueryClient): Invalidator {
  const classIds = new Set<string>();
  let isEverythingStale = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushInvalidations() {
    const queryKeys = isEverythingStale
      ? [undefined]
      : [CLASSES_KEY, NOTIFICATIONS_KEY, ...[...classIds].map((classId) => getClassKey(classId))];
    for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
    classIds.clear();
    isEverythingStale = false;
    timer = undefined;
  }

  function scheduleFlush() {
    timer ??= setTimeout(flushInvalidations, COALESCING_WINDOW_MS);
  }

  return {
    invalidateClass(classId) {
      classIds.add(classId);
      scheduleFlush();
    },
    invalidateAll() {
      isEverythingStale = true;
      scheduleFlush();
    },
    cancel: () => clearTimeout(timer),
  };
}
