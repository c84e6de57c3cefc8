import { useLocalSearchParams } from 'expo-router';

import { useCurrentClass } from '@/features/classes/current-class';

/** Return the route's `schoolYear`, by default the current one. */
export function useSchoolYearParam(): string {
  const currentYear = useCurrentClass().schoolYear;
  return useLocalSearchParams<{ schoolYear?: string }>().schoolYear ?? currentYear;
}
