import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { QueryGate } from '@/components/query-states';
import { NoChildrenState } from '@/features/children/no-children';
import { listChildOptions } from '@/features/children/queries';
import { useClassScope } from '@/features/classes/current-class';
import { useRecordableDebts } from '@/features/offline/unsent-debts';

import type { ClassDebts } from './debts';
import { getUnpaidInstallmentsQuery } from './queries';

const REFETCH_TIMEOUT_MS = 3000;

/** A form takes its defaults once, so it waits for debts that a write is known to have changed. */
function useIsAwaitingDebts(): boolean {
  const queryClient = useQueryClient();
  const options = getUnpaidInstallmentsQuery(useClassScope());
  const { isFetchedAfterMount, failureCount, isPaused } = useQuery(options);
  const [isAwaiting, setIsAwaiting] = useState(
    () => !!queryClient.getQueryState(options.queryKey)?.isInvalidated,
  );
  if (isAwaiting && (isFetchedAfterMount || failureCount > 0 || isPaused)) setIsAwaiting(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsAwaiting(false), REFETCH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isAwaiting;
}

/** Renders a form with `ChildPaymentFields` once the debts are loaded and a child can be chosen. */
export function DebtsGate({ children }: { children: (classDebts: ClassDebts) => ReactNode }) {
  const { childId } = useLocalSearchParams<{ childId?: string }>();
  const query = useRecordableDebts();
  return (
    <QueryGate query={useIsAwaitingDebts() ? { ...query, data: undefined } : query}>
      {(classDebts) =>
        listChildOptions(classDebts.children, childId).length > 0 ? (
          children(classDebts)
        ) : (
          <NoChildrenState />
        )
      }
    </QueryGate>
  );
}
