import {
  getSeverity,
  isActiveConflict,
  type ConflictKind,
  type Connection,
  type ConnectionRules,
} from './connection';
import { CONFLICT_WINDOW_MS, findConnections } from './find-connections';
import { compareByPickup, getEndAt, isScheduled, type TimedTrip } from './interval';
import type { Trip } from './trip';
import type { TripIndex } from './trip-index';

export interface Schedule extends ConnectionRules {
  index: TripIndex;
  now: number;
}

export interface ScheduleRange {
  /** The timed trips of any status that intersect the range, in pick-up order. */
  trips: TimedTrip[];
  /** Every connection of those trips, including those to trips outside the range. */
  connections: Connection[];
  /** The worst active conflict of each trip that has one. */
  conflictByTripId: ReadonlyMap<string, ConflictKind>;
}

function listTripsInWindow(index: TripIndex, startAt: number, endAt: number): TimedTrip[] {
  // The window includes both limits, and listBetween excludes them.
  const marginMs = CONFLICT_WINDOW_MS + 1;
  return index.listBetween(startAt - marginMs, endAt + marginMs).filter(isScheduled);
}

function getWorstConflicts(connections: readonly Connection[], now: number): Map<string, ConflictKind> {
  const conflictByTripId = new Map<string, ConflictKind>();
  for (const connection of connections) {
    if (connection.kind === null || !isActiveConflict(connection, now)) continue;
    for (const { id } of [connection.earlier, connection.later]) {
      const isWorse = getSeverity(connection.kind) > getSeverity(conflictByTripId.get(id) ?? null);
      if (isWorse) conflictByTripId.set(id, connection.kind);
    }
  }
  return conflictByTripId;
}

export function getScheduleRange(schedule: Schedule, startAt: number, endAt: number): ScheduleRange {
  const trips = schedule.index.listBetween(startAt, endAt);
  const tripSet = new Set(trips);
  const firstPickupAt = trips[0]?.pickupAt ?? startAt;
  const lastEndAt = trips.reduce((latest, trip) => Math.max(latest, getEndAt(trip)), startAt);
  const connections = findConnections(
    listTripsInWindow(schedule.index, firstPickupAt, lastEndAt),
    schedule,
    (earlier, later) => tripSet.has(earlier) || tripSet.has(later),
  );
  return { trips, connections, conflictByTripId: getWorstConflicts(connections, schedule.now) };
}

/**
 * Returns the connections that `trip` has, or would have once saved. It replaces the stored trip with its id,
 * as does each of `otherUnsavedTrips`.
 */
export function listTripConnections(
  schedule: Schedule,
  trip: Trip,
  otherUnsavedTrips: readonly Trip[] = [],
): Connection[] {
  if (!isScheduled(trip)) return [];
  const unsavedTrips = [trip, ...otherUnsavedTrips.filter((other) => other.id !== trip.id)];
  const replacedIds = new Set(unsavedTrips.map(({ id }) => id));
  const sortedTrips = listTripsInWindow(schedule.index, trip.pickupAt, getEndAt(trip))
    .filter(({ id }) => !replacedIds.has(id))
    .concat(unsavedTrips.filter(isScheduled))
    .sort(compareByPickup);
  return findConnections(sortedTrips, schedule, (earlier, later) => earlier === trip || later === trip);
}
