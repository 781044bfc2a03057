import {
  getAmountToCollect,
  getFareOwedBySource,
  getLedgerTime,
  getUnpaidCommission,
  isEarned,
  type Trip,
} from '@/entities/trip';
import { getDayRange, getMonthEnd, getMonthStart, type DayKey } from '@/shared/lib/time';

export interface BalanceTotals {
  unpaidFare: number;
  unpaidCommission: number;
  /** Positive when the source owes the driver. */
  balance: number;
}

export function sortOldestFirst(trips: readonly Trip[]): Trip[] {
  return trips
    .map((trip) => ({ trip, time: getLedgerTime(trip) }))
    .sort((first, second) => first.time - second.time || (first.trip.id < second.trip.id ? -1 : 1))
    .map(({ trip }) => trip);
}

/** `month` is any day of the month. Later trips are in neither list. */
export function splitByMonth(
  trips: readonly Trip[],
  month: DayKey,
): { earlierTrips: Trip[]; monthTrips: Trip[] } {
  const { start, end } = getDayRange(getMonthStart(month), getMonthEnd(month));
  const earlierTrips: Trip[] = [];
  const monthTrips: Trip[] = [];
  for (const trip of trips) {
    const time = getLedgerTime(trip);
    if (time < end) (time < start ? earlierTrips : monthTrips).push(trip);
  }
  return { earlierTrips, monthTrips };
}

export function listTripsUpToMonth(trips: readonly Trip[], month: DayKey): Trip[] {
  const { earlierTrips, monthTrips } = splitByMonth(trips, month);
  return earlierTrips.concat(monthTrips);
}

export function sumBalance(trips: readonly Trip[]): BalanceTotals {
  let unpaidFare = 0;
  let unpaidCommission = 0;
  for (const trip of trips) {
    unpaidFare += getFareOwedBySource(trip);
    unpaidCommission += getUnpaidCommission(trip);
  }
  return { unpaidFare, unpaidCommission, balance: unpaidFare - unpaidCommission };
}

/** What passengers owe now, without the part that a source pays and without upcoming trips. */
export function sumPassengerDebt(trips: readonly Trip[]): number {
  let debt = 0;
  for (const trip of trips) if (isEarned(trip)) debt += getAmountToCollect(trip);
  return debt;
}
