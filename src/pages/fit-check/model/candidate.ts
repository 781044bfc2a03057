import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { RouteEstimate } from '@/entities/route';
import {
  createUnsavedTrip,
  estimateDurationMin,
  getDestination,
  getOrigin,
  getPickupDay,
  isTimed,
  reverseDirection,
  type Stop,
  type Trip,
  type TripInput,
} from '@/entities/trip';
import type { AirportLocation } from '@/features/place-search';
import { type DayKey, getDayStart, shiftInstant } from '@/shared/lib/time';

/** The order that is being checked. It keeps every field of a pasted order, shown or not. */
export type Candidate = Trip & Partial<TripInput>;
export type RouteEnd = 'origin' | 'destination';

const AIRPORT_DIRECTIONS = { origin: 'from_airport', destination: 'to_airport' } as const;

export function createCandidate(fields: Partial<TripInput>): Candidate {
  return createUnsavedTrip('fit-check', fields);
}

/** The drop-off moves with the pick-up. The flight keeps its time. */
export function changePickupAt(candidate: Candidate, pickupAt: number): Candidate {
  const shiftMs = pickupAt - (candidate.pickupAt ?? pickupAt);
  const dropoffAt = shiftInstant(candidate.dropoffAt, shiftMs);
  return { ...candidate, pickupAt, pickupDate: null, dropoffAt };
}

/** Moves the pick-up, the drop-off and the flight to another day. */
export function changeDay(candidate: Candidate, day: DayKey): Candidate {
  const dayCount = differenceInCalendarDays(getDayStart(day), getDayStart(getPickupDay(candidate) ?? day));
  const moveInstant = (instant: number | null) =>
    instant === null ? null : addDays(instant, dayCount).getTime();
  return {
    ...candidate,
    pickupDate: isTimed(candidate) ? null : day,
    pickupAt: moveInstant(candidate.pickupAt),
    dropoffAt: moveInstant(candidate.dropoffAt),
    flightAt: moveInstant(candidate.flightAt),
  };
}

function toPlaceFields(end: RouteEnd, place: Stop | null): Partial<Trip> {
  const { text = null, lat = null, lng = null } = place ?? {};
  return end === 'origin'
    ? { originText: text, originLat: lat, originLng: lng }
    : { destText: text, destLat: lat, destLng: lng };
}

/** The direction, airport and terminal follow the place, because "same terminal" skips the drive. */
export function changePlace(
  candidate: Candidate,
  end: RouteEnd,
  place: Stop | null,
  airportLocation: AirportLocation | null,
): Candidate {
  const changed = { ...candidate, ...toPlaceFields(end, place) };
  const isUnchanged = changed.originText === candidate.originText && changed.destText === candidate.destText;
  if (candidate.direction === 'charter') return changed;
  if (airportLocation) return { ...changed, ...airportLocation, direction: AIRPORT_DIRECTIONS[end] };
  if (isUnchanged || candidate.direction !== AIRPORT_DIRECTIONS[end]) return changed;
  return { ...changed, direction: null, airport: null, terminal: null };
}

export function swapPlaces(candidate: Candidate): Candidate {
  return {
    ...candidate,
    ...toPlaceFields('origin', getDestination(candidate)),
    ...toPlaceFields('destination', getOrigin(candidate)),
    stops: [...candidate.stops].reverse(),
    direction: reverseDirection(candidate.direction),
  };
}

export function applyEstimate(
  candidate: Candidate,
  estimate: RouteEstimate | null,
  airportWaitMin: number,
): Candidate {
  if (!estimate) return candidate;
  // A trip that ends where it starts has no route, and its length is unknown.
  if (estimate.durationMin === 0) return { ...candidate, estKm: estimate.km };
  const estDurationMin = estimateDurationMin(candidate, estimate.durationMin, airportWaitMin);
  return { ...candidate, estKm: estimate.km, estDurationMin };
}

/** The fields that have a value. The editor estimates the distance and duration again from the places. */
export function buildPrefill({ id, createdAt, updatedAt, ...fields }: Candidate): Partial<TripInput> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}
