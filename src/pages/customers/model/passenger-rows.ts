import type { Passenger, Passengers } from '@/entities/passenger';
import { getAmountToCollect, getLedgerTime, isEarned, type Trip } from '@/entities/trip';
import { sortByName } from '@/features/customer-records';
import { resolveMergedRecord } from '@/shared/lib/merge';

import { addToTripCounts, type TripCounts } from './trip-counts';

export const PASSENGER_SORTS = ['recent', 'tripCount', 'debt', 'name'] as const;

export type PassengerSort = (typeof PASSENGER_SORTS)[number];

export interface PassengerRow extends TripCounts {
  passenger: Passenger;
  /** Ignores cancelled trips; 0 without any other. */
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
      row = { passenger, tripCount: 0, openTripCount: 0, latestTripAt: 0, debt: 0 };
      rows.push(row);
      rowsById.set(passenger.id, row);
    }
    if (record !== passenger) rowsById.set(record.id, row);
  });
  for (const trip of trips) {
    const row = rowsById.get(trip.passengerId);
    if (!row) continue;
    if (isEarned(trip)) row.debt += getAmountToCollect(trip);
    addToTripCounts(row, trip);
    if (trip.status !== 'cancelled') row.latestTripAt = Math.max(row.latestTripAt, getLedgerTime(trip));
  }
  return rows;
}

export function sortPassengerRows(rows: readonly PassengerRow[], sort: PassengerSort): PassengerRow[] {
  if (sort === 'name') return sortByName(rows, (row) => row.passenger);
  const field = sort === 'recent' ? 'latestTripAt' : sort;
  return [...rows].sort((first, second) => second[field] - first[field]);
}
