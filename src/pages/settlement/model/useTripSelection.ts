import { useMemo, useState } from 'react';

import { type Trip } from '@/entities/trip';
import { listTripsUpToMonth } from '@/features/customer-records';
import type { DayKey } from '@/shared/lib/time';

import { canSettle, isWaitingForPassenger } from './settlement';

export type TripSelection = ReturnType<typeof useTripSelection>;

const toIdSet = (trips: readonly Trip[]) => new Set(trips.map(({ id }) => id));

/** With `month`, only the trips up to the end of that month start selected. */
export function useTripSelection(trips: readonly Trip[], month: DayKey | undefined) {
  // Waiting trips start selected too, so that one joins the settlement as soon as its passenger has paid.
  const [selectedIds, setSelectedIds] = useState(() =>
    toIdSet(month ? listTripsUpToMonth(trips, month) : trips),
  );
  const waitingTrips = useMemo(() => trips.filter(isWaitingForPassenger), [trips]);
  const unsettledTrips = useMemo(() => trips.filter(canSettle), [trips]);
  const selectedTrips = useMemo(
    () => unsettledTrips.filter(({ id }) => selectedIds.has(id)),
    [unsettledTrips, selectedIds],
  );

  function toggleTrip(tripId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(tripId)) nextIds.add(tripId);
    setSelectedIds(nextIds);
  }

  const selectTrips = (nextTrips: readonly Trip[]) => setSelectedIds(toIdSet(nextTrips));

  return { waitingTrips, unsettledTrips, selectedTrips, selectedIds, toggleTrip, selectTrips };
}
