import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useClassScope, useIsTreasurer } from '@/features/classes/current-class';

import { FamilyDue } from './family-due';
import { getDueQuery } from './queries';
import { TreasurerDue } from './treasurer-due';

export function DueScreen() {
  const { dueId } = useLocalSearchParams<{ dueId: string }>();
  const query = useQuery(getDueQuery(useClassScope(), dueId));
  return useIsTreasurer() ? <TreasurerDue query={query} /> : <FamilyDue query={query} />;
}
