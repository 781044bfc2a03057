import { getDayStart } from '@/shared/lib/time';

import { getBilledAmount, getDistanceKm, getReceivable, getTotalCosts, isEarned } from './money';
import { type Trip, type TripFields } from './trip';

/** Amounts and kilometres cover only completed trips and cancellation fees. */
export interface TripTotals {
  fare: number;
  /** Includes commission. */
  costs: number;
  net: number;
  /** Due now; it excludes the fares of upcoming trips. */
  receivable: number;
  completedCount: number;
  /** With or without a fee. */
  cancelledCount: number;
  km: number;
}

/** Accepts trips of any status. */
export function sumTrips(trips: Iterable<TripFields>): TripTotals {
  const totals = { fare: 0, costs: 0, receivable: 0, completedCount: 0, cancelledCount: 0, km: 0 };
  for (const trip of trips) {
    if (trip.status === 'completed') totals.completedCount += 1;
    if (trip.status === 'cancelled') totals.cancelledCount += 1;
    if (!isEarned(trip)) continue;
    totals.fare += getBilledAmount(trip) ?? 0;
    totals.costs += getTotalCosts(trip);
    totals.receivable += getReceivable(trip);
    totals.km += getDistanceKm(trip);
  }
  return { ...totals, net: totals.fare - totals.costs };
}

/** Hundredths per km over the completed trips that have both a fare and a distance; null without any. */
export function getNetPerKm(trips: readonly TripFields[]): number | null {
  const { net, km } = sumTrips(trips.filter((trip) => trip.fare !== null && getDistanceKm(trip) > 0));
  return km > 0 ? Math.round(net / km) : null;
}

/** An undated draft can be cancelled with a fee, so it falls back to `createdAt` and still belongs to a month. */
export function getLedgerTime(trip: Trip): number {
  return trip.pickupAt ?? (trip.pickupDate === null ? trip.createdAt : getDayStart(trip.pickupDate));
}
