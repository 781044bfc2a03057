import { HOUR_MS } from '@/shared/lib/time';

import { createConnection, type Connection, type ConnectionRules } from './connection';
import { getEndAt, type TimedTrip } from './interval';

export const CONFLICT_WINDOW_MS = 12 * HOUR_MS;

interface Interval {
  trip: TimedTrip;
  endAt: number;
  /** The later trips that this one is checked against. */
  partners: TimedTrip[];
}

/** Pairs each trip with all that it overlaps, the first one after it, and the first with coordinates. */
function pairWithFollowingTrips(intervals: readonly Interval[]): void {
  intervals.forEach(({ endAt, partners }, index) => {
    let hasNextTrip = false;
    for (let laterIndex = index + 1; laterIndex < intervals.length; laterIndex++) {
      const later = intervals[laterIndex]!.trip;
      if (later.pickupAt - endAt > CONFLICT_WINDOW_MS) return;
      const isOverlap = later.pickupAt < endAt;
      const hasCoordinates = later.originLat !== null;
      if (isOverlap || !hasNextTrip || hasCoordinates) partners.push(later);
      if (isOverlap) continue;
      if (hasCoordinates) return;
      hasNextTrip = true;
    }
  });
}

/** Pairs each trip with the latest-ending trip before it, and the latest-ending one with coordinates. */
function pairWithPrecedingTrips(intervals: readonly Interval[]): void {
  const intervalsByEnd = [...intervals].sort((first, second) => first.endAt - second.endAt);
  let endedCount = 0;
  let latest: Interval | undefined;
  let latestWithCoordinates: Interval | undefined;

  const addPartner = (earlier: Interval | undefined, trip: TimedTrip) => {
    if (!earlier || trip.pickupAt - earlier.endAt > CONFLICT_WINDOW_MS) return;
    if (!earlier.partners.includes(trip)) earlier.partners.push(trip);
  };

  for (const { trip } of intervals) {
    while (endedCount < intervalsByEnd.length && intervalsByEnd[endedCount]!.endAt <= trip.pickupAt) {
      latest = intervalsByEnd[endedCount++]!;
      if (latest.trip.destLat !== null) latestWithCoordinates = latest;
    }
    addPartner(latest, trip);
    addPartner(latestWithCoordinates, trip);
  }
}

/**
 * Returns every checked pair of `sortedTrips` (ordered by `compareByPickup`) that `isPairIncluded` accepts.
 * Neighbours with coordinates are checked too, so that a trip without places hides no conflict.
 */
export function findConnections(
  sortedTrips: readonly TimedTrip[],
  rules: ConnectionRules,
  isPairIncluded: (earlier: TimedTrip, later: TimedTrip) => boolean,
): Connection[] {
  const intervals = sortedTrips.map((trip): Interval => ({ trip, endAt: getEndAt(trip), partners: [] }));
  pairWithFollowingTrips(intervals);
  pairWithPrecedingTrips(intervals);

  const connections: Connection[] = [];
  for (const { trip, partners } of intervals) {
    for (const later of partners) {
      if (isPairIncluded(trip, later)) connections.push(createConnection(trip, later, rules));
    }
  }
  return connections;
}
