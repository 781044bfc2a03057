import { useSettings } from '@/entities/settings';
import type { TimedTrip } from '@/entities/trip';
import { useRouteEstimate, useTripConnections } from '@/features/schedule';

import { findApproach, getLeaveByAt } from './day-plan';

/** Null when the trip has started, or the drive to its pick-up is unknown or zero. */
export function useLeaveByAt(trip: TimedTrip): number | null {
  const { homeText, homeLat, homeLng, bufferMin } = useSettings();
  const home = homeText ? { text: homeText, lat: homeLat, lng: homeLng } : null;
  const connections = useTripConnections(trip);
  const approach = trip.status === 'in_progress' ? null : findApproach(trip, connections, home);
  const { estimate } = useRouteEstimate(approach ? [approach.origin, approach.destination] : []);
  return approach && estimate?.durationMin
    ? getLeaveByAt(trip, approach, estimate.durationMin, bufferMin)
    : null;
}
