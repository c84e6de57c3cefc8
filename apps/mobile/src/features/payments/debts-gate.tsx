import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryGate } from '@/components/query-states';
import { NoChildrenState } from '@/features/children/no-children';
import { listChildOptions } from '@/features/children/queries';
import { useRecordableDebts } from '@/features/offline/unsent-debts';

import type { ClassDebts } from './debts';

/** Renders a form with `ChildPaymentFields` once the debts are loaded and a child can be chosen. */
export function DebtsGate({ children }: { children: (classDebts: ClassDebts) => ReactNode }) {
  const { childId } = useLocalSearchParams<{ childId?: string }>();
  return (
    <QueryGate query={useRecordableDebts()}>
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
