import { getHome, useSettings } from '@/entities/settings';
import { findApproach, type TimedTrip } from '@/entities/trip';
import { useRouteEstimate, useTripConnections } from '@/features/schedule';

import { getLeaveByAt } from './day-plan';

/** Null when the trip has started, or the drive to its pick-up is unknown or zero. */
export function useLeaveByAt(trip: TimedTrip): number | null {
  const settings = useSettings();
  const connections = useTripConnections(trip);
  const approach = trip.status === 'in_progress' ? null : findApproach(trip, connections, getHome(settings));
  const { estimate } = useRouteEstimate(approach ? [approach.origin, approach.destination] : []);
  return approach && estimate?.durationMin
    ? getLeaveByAt(trip, approach, estimate.durationMin, settings.bufferMin)
    : null;
}
