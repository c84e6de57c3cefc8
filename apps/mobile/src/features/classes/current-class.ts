import { router } from 'expo-router';
import { createContext, use } from 'react';

import type { ClassScope } from '@/api/query-client';
import type { SchoolClass } from '@/api/types';
import { useServices } from '@/services/provider';

export const CurrentClassContext = createContext<SchoolClass | null>(null);

export function useCurrentClass(): SchoolClass {
  const schoolClass = use(CurrentClassContext);
  if (!schoolClass) throw new Error('useCurrentClass works only in a route under app/(class)');
  return schoolClass;
}

export function useIsTreasurer(): boolean {
  return useCurrentClass().role === 'treasurer';
}

export function useClassScope(): ClassScope {
  return { api: useServices().api, classId: useCurrentClass().id };
}

/** The selected class, or the first one if none is selected or the user has left it. */
export function findCurrentClass(classes: SchoolClass[], selectedClassId: string | null) {
  return classes.find(({ id }) => id === selectedClassId) ?? classes[0];
}

/** Makes a class the current one, and shows its Dashboard. */
export function useOpenClass() {
  const { preferences } = useServices();
  return (classId: string): void => {
    preferences.setState({ selectedClassId: classId });
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  };
}
