import type { Schemas } from '@/api/types';
import { useUnsentRecords } from '@/offline/use-unsent-records';

import type { EventDetail } from './events';

/** The children whom the user can sign up, without those in an unsent sign-up. */
export function useEligibleChildren(event: EventDetail): Schemas['EligibleChild'][] {
  const unsentChildIds = useUnsentRecords('signUp')
    .filter(({ ids }) => ids.eventId === event.id)
    .flatMap(({ body }) => body.registrations.map(({ childId }) => childId));
  return (event.trip?.eligibleChildren ?? []).filter(({ id }) => !unsentChildIds.includes(id));
}
