import { getReceivable, isEarned, type Trip } from '@/entities/trip';

export type ReceivableKind = 'due' | 'upcoming';
type Receivables = Record<ReceivableKind, { total: number; trips: Trip[] }>;

/** Every trip with money outstanding, whatever its date. Due ones are newest first, upcoming ones soonest first. */
export function listReceivables(trips: ReadonlyMap<string, Trip>): Receivables {
  const receivables: Receivables = { due: { total: 0, trips: [] }, upcoming: { total: 0, trips: [] } };
  trips.forEach((trip) => {
    const amount = getReceivable(trip);
    if (amount === 0) return;
    const group = isEarned(trip) ? receivables.due : receivables.upcoming;
    group.total += amount;
    group.trips.push(trip);
  });
  const getSortTime = (trip: Trip) => trip.pickupAt ?? Number.MAX_SAFE_INTEGER;
  receivables.due.trips.sort((first, second) => getSortTime(second) - getSortTime(first));
  receivables.upcoming.trips.sort((first, second) => getSortTime(first) - getSortTime(second));
  return receivables;
}
