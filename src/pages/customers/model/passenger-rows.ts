import type { Passenger, Passengers } from '@/entities/passenger';
import { getAmountToCollect, getLedgerTime, isEarned, type Trip } from '@/entities/trip';
import { getFoldedName } from '@/features/customer-records';
import { resolveMergedRecord } from '@/shared/lib/merge';

export const PASSENGER_SORTS = ['recent', 'tripCount', 'debt', 'name'] as const;

export type PassengerSort = (typeof PASSENGER_SORTS)[number];

export interface PassengerRow {
  passenger: Passenger;
  /** Excludes cancelled trips, as `latestTripAt` does. */
  tripCount: number;
  /** 0 without trips. */
  latestTripAt: number;
  debt: number;
}

/** One row for each passenger who was not merged into another, in one pass over the trips. */
export function buildPassengerRows(passengers: Passengers, trips: Iterable<Trip>): PassengerRow[] {
  const rows: PassengerRow[] = [];
  const rowsById = new Map<string | null, PassengerRow>();
  passengers.forEach((record) => {
    const passenger = record.mergedIntoId === null ? record : resolveMergedRecord(passengers, record.id)!;
    let row = rowsById.get(passenger.id);
    if (!row) {
      row = { passenger, tripCount: 0, latestTripAt: 0, debt: 0 };
      rows.push(row);
      rowsById.set(passenger.id, row);
    }
    if (record !== passenger) rowsById.set(record.id, row);
  });
  for (const trip of trips) {
    const row = rowsById.get(trip.passengerId);
    if (!row) continue;
    if (isEarned(trip)) row.debt += getAmountToCollect(trip);
    if (trip.status === 'cancelled') continue;
    row.tripCount += 1;
    row.latestTripAt = Math.max(row.latestTripAt, getLedgerTime(trip));
  }
  return rows;
}

function sortByName(rows: readonly PassengerRow[]): PassengerRow[] {
  // Passengers without a name come last.
  return rows
    .map((row) => ({ row, name: getFoldedName(row.passenger) || '\uFFFF' }))
    .sort((first, second) => (first.name < second.name ? -1 : +(first.name > second.name)))
    .map(({ row }) => row);
}

export function sortPassengerRows(rows: readonly PassengerRow[], sort: PassengerSort): PassengerRow[] {
  if (sort === 'name') return sortByName(rows);
  const field = sort === 'recent' ? 'latestTripAt' : sort;
  return [...rows].sort((first, second) => second[field] - first[field]);
}
