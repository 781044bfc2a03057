import type { Routes } from '@/entities/route';
import { createUnsavedTrip, estimateDurationMin, type Trip, type TripInput } from '@/entities/trip';
import type { TripEdit } from '@/features/save-trip';
import { fillRouteFields, getRouteFields } from '@/features/schedule';

import type { MatchedItem, NewItem, ReviewItem } from './review-items';

/** What saving an item writes, and the trip that results. */
export interface PlannedEdit extends TripEdit {
  trip: Trip;
}

interface EstimateContext {
  routes: Routes;
  airportWaitMin: number;
}

/** An estimate that the driver entered during review takes precedence. */
function planNewTrip({ order, values }: NewItem, { routes, airportWaitMin }: EstimateContext): PlannedEdit {
  const estimates = fillRouteFields(createUnsavedTrip(order.tripId, values), routes, airportWaitMin);
  const fields = { ...values, ...estimates };
  return { tripId: order.tripId, fields, trip: createUnsavedTrip(order.tripId, fields) };
}

function getChangedEstimates(
  { trip, update }: MatchedItem,
  { routes, airportWaitMin }: EstimateContext,
): Partial<TripInput> {
  const nextTrip = { ...trip, ...update };
  const estimates = getRouteFields(nextTrip, routes, airportWaitMin);
  if ('originText' in update || 'destText' in update || 'stops' in update) {
    return { estKm: null, ...(nextTrip.direction !== 'charter' && { estDurationMin: null }), ...estimates };
  }
  if (trip.estDurationMin === null)
    return { ...estimates, ...(trip.estKm !== null && { estKm: trip.estKm }) };
  // The drive is the same, and only the wait for an arriving passenger can differ.
  const waitChangeMin =
    estimateDurationMin(nextTrip, 0, airportWaitMin) - estimateDurationMin(trip, 0, airportWaitMin);
  return { estDurationMin: Math.max(trip.estDurationMin + waitChangeMin, 1) };
}

export function planEdit(item: ReviewItem, context: EstimateContext): PlannedEdit | null {
  if (item.kind === 'unmatched') return null;
  if (item.kind === 'new') return planNewTrip(item, context);
  const fields = { ...item.update, ...(item.kind === 'change' && getChangedEstimates(item, context)) };
  return { tripId: item.trip.id, fields, trip: { ...item.trip, ...fields } };
}
