import type { Connection } from './connection';
import { getEndAt } from './interval';
import { getDestination, getOrigin } from './places';
import type { Stop, Trip } from './trip';

/** With more free time than this, the driver is assumed to go home between trips. */
const RETURN_HOME_GAP_MIN = 4 * 60;

export interface Approach {
  origin: Stop;
  destination: Stop;
  /** When the driver is free to leave; null from home. */
  freeAt: number | null;
}

/** The empty drive to the pick-up of `trip`: from the last drop-off, or from home after a long break. */
export function findApproach(
  trip: Trip,
  connections: readonly Connection[],
  home: Stop | null,
): Approach | null {
  const previous = connections
    .filter(({ later, gapMin }) => later.id === trip.id && gapMin < RETURN_HOME_GAP_MIN)
    .sort((first, second) => first.gapMin - second.gapMin)[0]?.earlier;
  const origin = previous ? getDestination(previous) : home;
  const destination = getOrigin(trip);
  const freeAt = previous && previous.status !== 'completed' ? getEndAt(previous) : null;
  return origin && destination ? { origin, destination, freeAt } : null;
}
