import type { RouteEstimate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import {
  isTimed,
  listTripConnections,
  listWaypoints,
  type Connection,
  type TimedTrip,
} from '@/entities/trip';
import {
  listConnectionLegs,
  useRouteEstimate,
  useRoutePrefetch,
  useSchedule,
  useTripConnections,
} from '@/features/schedule';

import { applyEstimate, type Candidate } from './candidate';
import { findPickupAdvice, getLatestPickupAt, moveTrip, type PickupAdvice } from './pickup-range';

export interface FitResult {
  estimate: RouteEstimate | null;
  /** Whether a route that the verdict depends on is being fetched. */
  isLoading: boolean;
  /** Null until the time and both places are known. */
  trip: TimedTrip | null;
  connections: Connection[];
  /** Null when the pick-up time has passed. */
  advice: PickupAdvice | null;
}

export function useFitResult(candidate: Candidate): FitResult {
  const schedule = useSchedule();
  const { airportWaitMin, checkInLeadMin } = useSettings();
  const waypoints = listWaypoints(candidate);
  const route = useRouteEstimate(waypoints);
  const estimated = applyEstimate(candidate, route.estimate, airportWaitMin);
  const trip = isTimed(estimated) && waypoints.length > 0 ? estimated : null;

  const connections = trip ? listTripConnections(schedule, trip) : [];
  const isLoadingConnections = useRoutePrefetch(listConnectionLegs(connections, schedule.now));

  const advice =
    trip && trip.pickupAt >= schedule.now
      ? findPickupAdvice(schedule, trip, getLatestPickupAt(trip, checkInLeadMin))
      : null;
  // Fetches the routes around the suggested time, which then corrects itself if a drive turns out longer.
  useTripConnections(trip && advice?.kind === 'nearest' ? moveTrip(trip, advice.pickupAt) : undefined);

  return {
    estimate: route.estimate,
    isLoading: route.isLoading || isLoadingConnections,
    trip,
    connections,
    advice,
  };
}
