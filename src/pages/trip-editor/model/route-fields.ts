import type { RouteEstimate } from '@/entities/route';
import { estimateDurationMin, type TripFields } from '@/entities/trip';
import { MINUTE_MS } from '@/shared/lib/time';

const PICKUP_STEP_MS = 5 * MINUTE_MS;

/** The trip's own distance and duration, with the route's in place of an empty one. */
export function getRouteFields(
  trip: Pick<TripFields, 'direction' | 'pickupAt' | 'flightAt' | 'estKm' | 'estDurationMin'>,
  estimate: RouteEstimate | null,
  airportWaitMin: number,
): Pick<TripFields, 'estKm' | 'estDurationMin'> {
  // A trip that ends where it starts has no route, and its length is unknown.
  const route = estimate?.durationMin === 0 ? null : estimate;
  return {
    estKm: trip.estKm ?? route?.km ?? null,
    estDurationMin:
      trip.estDurationMin ?? (route && estimateDurationMin(trip, route.durationMin, airportWaitMin)),
  };
}

/** The latest pick-up, on a multiple of five minutes, that reaches the airport in time for check-in. */
export function suggestPickupAt(flightAt: number, checkInLeadMin: number, driveMin: number): number {
  return Math.floor((flightAt - (checkInLeadMin + driveMin) * MINUTE_MS) / PICKUP_STEP_MS) * PICKUP_STEP_MS;
}
