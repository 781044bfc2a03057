import type { Settings } from '@/entities/settings';
import { getDestination, getOrigin, type Connection, type Stop, type Trip } from '@/entities/trip';

/** After a longer gap the driver is assumed to start from home. */
const MAX_WAIT_MIN = 6 * 60;

export interface EmptyDrive {
  from: 'trip' | 'home';
  /** Empty when the driver is already at the pick-up. */
  waypoints: Stop[];
}

/** The drive without a passenger to the pick-up of `trip`, or null if its start is unknown. */
export function findEmptyDrive(
  trip: Trip,
  connections: readonly Connection[],
  settings: Settings,
): EmptyDrive | null {
  const origin = getOrigin(trip);
  if (!origin) return null;
  const [previous] = connections
    .filter(({ later, gapMin }) => later.id === trip.id && gapMin >= 0 && gapMin < MAX_WAIT_MIN)
    .sort((first, second) => first.gapMin - second.gapMin);

  if (!previous) {
    const { homeText: text, homeLat: lat, homeLng: lng } = settings;
    return text ? { from: 'home', waypoints: [{ text, lat, lng }, origin] } : null;
  }
  if (previous.basis === 'same_terminal' || previous.basis === 'same_address')
    return { from: 'trip', waypoints: [] };
  const dropoff = getDestination(previous.earlier);
  return dropoff && { from: 'trip', waypoints: [dropoff, origin] };
}
