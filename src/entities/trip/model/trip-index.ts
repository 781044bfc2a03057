import { DAY_MS } from '@/shared/lib/time';

import { compareByPickup, getEndAt, isTimed, type TimedTrip } from './interval';
import type { Trip } from './trip';

/** Finds trips by time without scanning the history. */
export interface TripIndex {
  /** The trips of any status whose interval intersects `[startAt, endAt)`, in pick-up order. */
  listBetween(startAt: number, endAt: number): TimedTrip[];
  /** The trips that have no pick-up time. */
  listUntimed(): Trip[];
}

interface MutableTripIndex extends TripIndex {
  replaceTrip(previous: Trip | undefined, next: Trip | undefined): void;
}

export function createTripIndex(trips: Iterable<Trip>): MutableTripIndex {
  // Keyed by UTC day, so the index stays valid when the device changes time zone.
  const tripsByUtcDay = new Map<number, Map<string, TimedTrip>>();
  const longTrips = new Map<string, TimedTrip>();
  const untimedTrips = new Map<string, Trip>();

  function getBucket(trip: Trip): Map<string, Trip> {
    if (!isTimed(trip)) return untimedTrips;
    if (getEndAt(trip) - trip.pickupAt > DAY_MS) return longTrips;
    const utcDay = Math.floor(trip.pickupAt / DAY_MS);
    const bucket = tripsByUtcDay.get(utcDay) ?? new Map<string, TimedTrip>();
    tripsByUtcDay.set(utcDay, bucket);
    return bucket;
  }

  function replaceTrip(previous: Trip | undefined, next: Trip | undefined): void {
    if (previous) getBucket(previous).delete(previous.id);
    if (next) getBucket(next).set(next.id, next);
  }

  function listBetween(startAt: number, endAt: number): TimedTrip[] {
    const matches: TimedTrip[] = [];
    const addIfIntersecting = (trip: TimedTrip) => {
      if (trip.pickupAt < endAt && (trip.pickupAt >= startAt || getEndAt(trip) > startAt)) matches.push(trip);
    };
    const firstDay = Math.floor(startAt / DAY_MS) - 1;
    const lastDay = Math.floor(endAt / DAY_MS);
    if (lastDay - firstDay > tripsByUtcDay.size) {
      tripsByUtcDay.forEach((bucket) => bucket.forEach(addIfIntersecting));
    } else {
      for (let day = firstDay; day <= lastDay; day++) tripsByUtcDay.get(day)?.forEach(addIfIntersecting);
    }
    longTrips.forEach(addIfIntersecting);
    return matches.sort(compareByPickup);
  }

  for (const trip of trips) replaceTrip(undefined, trip);
  return { listBetween, listUntimed: () => [...untimedTrips.values()], replaceTrip };
}
