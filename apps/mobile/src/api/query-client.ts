import { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { isRetryable } from './errors';

const STALE_TIME_MS = 15_000;

/** What a query about one class needs. */
export interface ClassScope {
  api: ApiClient;
  classId: string;
}

export const CLASSES_KEY = ['classes'] as const;
export const ANY_CLASS_KEY = ['class'] as const;

/** Every query about a class starts with this key, so that one write can refresh them all. */
export function getClassKey(classId: string, ...parts: unknown[]): unknown[] {
  return [...ANY_CLASS_KEY, classId, ...parts];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isRetryable(error),
      },
    },
  });
}

/** The options of an infinite query over a cursor-paged list. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};
