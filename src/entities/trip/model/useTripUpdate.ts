import { useCommit } from '@/shared/commit';

import type { Trip, TripFields } from './trip';
import { createTripChange } from './trip-store';

type UpdateTrip = (trip: Trip, fields: Partial<TripFields>, undoMessage?: string) => Promise<boolean>;

/** `useCommit` for the fields of one trip. */
export function useTripUpdate(): UpdateTrip {
  const commit = useCommit();
  return (trip, fields, undoMessage) => commit([createTripChange(trip.id, fields)], undoMessage);
}
