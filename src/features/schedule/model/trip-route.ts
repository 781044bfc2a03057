import { listLegs, sumRouteEstimates, type Leg, type Routes } from '@/entities/route';
import { estimateDurationMin, listWaypoints, type TripFields } from '@/entities/trip';

export function listTripLegs(trip: TripFields): Leg[] {
  return listLegs(listWaypoints(trip));
}

/** The estimates that the cached routes give. A charter lasts as long as it is booked, not as its drive. */
export function getRouteFields(
  trip: TripFields,
  routes: Routes,
  airportWaitMin: number,
): Partial<Pick<TripFields, 'estKm' | 'estDurationMin'>> {
  const estimate = sumRouteEstimates(routes, listTripLegs(trip));
  // A trip that ends where it starts has no route, and its length is unknown.
  if (!estimate || estimate.durationMin === 0) return {};
  if (trip.direction === 'charter') return { estKm: estimate.km };
  return {
    estKm: estimate.km,
    estDurationMin: estimateDurationMin(trip, estimate.durationMin, airportWaitMin),
  };
}

/** The trip's own estimates, and for each empty one what the cached routes give. */
export function fillRouteFields(
  trip: TripFields,
  routes: Routes,
  airportWaitMin: number,
): Pick<TripFields, 'estKm' | 'estDurationMin'> {
  const { estKm = null, estDurationMin = null } = getRouteFields(trip, routes, airportWaitMin);
  return { estKm: trip.estKm ?? estKm, estDurationMin: trip.estDurationMin ?? estDurationMin };
}
