import { getAmountToCollect, isClosed, isEarned, type Trip } from '@/entities/trip';

export type LedgerOwner = 'source' | 'passenger';

type SectionId = 'unpaid' | 'open' | 'past';

type Row =
  | { kind: 'title'; id: SectionId; tripCount: number }
  | { kind: 'trip'; id: string; trip: Trip; isFirst: boolean; isLast: boolean };

function buildTripRows(trips: readonly Trip[]): Row[] {
  const lastIndex = trips.length - 1;
  return trips.map((trip, index) => ({
    kind: 'trip',
    id: trip.id,
    trip,
    isFirst: index === 0,
    isLast: index === lastIndex,
  }));
}

function buildSection(id: SectionId, trips: readonly Trip[]): Row[] {
  return trips.length === 0 ? [] : [{ kind: 'title', id, tripCount: trips.length }, ...buildTripRows(trips)];
}

function isOwedByPassenger(trip: Trip): boolean {
  return isEarned(trip) && getAmountToCollect(trip) > 0;
}

/** `trips` is oldest first. Open trips keep that order, and closed ones are reversed. */
export function buildLedgerRows(trips: readonly Trip[], owner: LedgerOwner): Row[] {
  const closedTrips = trips.filter(isClosed).reverse();
  const openSection = buildSection(
    'open',
    trips.filter((trip) => !isClosed(trip)),
  );
  if (owner === 'source') return [...buildTripRows(closedTrips), ...openSection];
  return [
    ...buildSection('unpaid', closedTrips.filter(isOwedByPassenger)),
    ...openSection,
    ...buildSection(
      'past',
      closedTrips.filter((trip) => !isOwedByPassenger(trip)),
    ),
  ];
}
