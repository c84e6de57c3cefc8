import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { isNotFound } from '@/api/errors';
import { ANY_CLASS_KEY, CLASSES_KEY, getClassKey } from '@/api/query-client';
import type { SchoolClass } from '@/api/types';

function hasLostAccess(previous: SchoolClass, current: SchoolClass | undefined): boolean {
  if (!current || current.role !== previous.role) return true;
  return (
    (previous.permissions.canSeeExpenses && !current.permissions.canSeeExpenses) ||
    (previous.settings.parentsSeeAllPayments && !current.settings.parentsSeeAllPayments) ||
    previous.ownChildren.some(({ id }) => !current.ownChildren.some((child) => child.id === id))
  );
}

function purgeQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // A mounted screen would keep showing a removed query's data.
  void queryClient.resetQueries({ queryKey });
}

/**
 * Drop a class's cached data when the class list shows that the user may see less of it. All of it
 * goes, because the Dashboard, events and reports hold expenses and payments too.
 */
export function purgeOnLostAccess(queryClient: QueryClient, onPurged: () => void): () => void {
  let knownClasses = queryClient.getQueryData<SchoolClass[]>(CLASSES_KEY) ?? [];
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    const isClassQuery = query.queryKey[0] === ANY_CLASS_KEY[0];
    if (isClassQuery && action.type === 'error' && isNotFound(action.error)) {
      void queryClient.invalidateQueries({ queryKey: CLASSES_KEY }, { cancelRefetch: false });
    }

    if (action.type !== 'success' || query.queryKey[0] !== CLASSES_KEY[0]) return;
    const previousClasses = knownClasses;
    knownClasses = queryClient.getQueryData<SchoolClass[]>(CLASSES_KEY) ?? [];
    for (const previous of previousClasses) {
      const current = knownClasses.find(({ id }) => id === previous.id);
      if (!hasLostAccess(previous, current)) continue;
      purgeQueries(queryClient, getClassKey(previous.id));
      onPurged();
    }
  });
}
