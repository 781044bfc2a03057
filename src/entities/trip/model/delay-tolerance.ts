import { getSpareMin, type Connection } from './connection';
import { isClosed } from './status';
import type { Trip } from './trip';

export interface DelayTolerance {
  /** The longest delay after which every later pick-up is still reachable; negative if one is not now. */
  toleranceMin: number;
  /** True when a later trip has no route estimate, so that the buffer stands in for the drive. */
  isApproximate: boolean;
}

/** Whether the trip is an arrival whose flight can still be delayed. */
export function isDelayable(trip: Trip): boolean {
  return !isClosed(trip) && trip.direction === 'from_airport' && trip.pickupAt !== null;
}

/** Null unless `trip` is a delayable arrival and `connections` holds a trip after it. */
export function getDelayTolerance(trip: Trip, connections: readonly Connection[]): DelayTolerance | null {
  const outgoing = connections.filter(({ earlier }) => earlier.id === trip.id);
  if (!isDelayable(trip) || outgoing.length === 0) return null;
  return {
    toleranceMin: Math.min(...outgoing.map(getSpareMin)),
    isApproximate: outgoing.some(({ basis }) => basis === 'buffer'),
  };
}
