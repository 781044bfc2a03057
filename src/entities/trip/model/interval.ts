import { type DayKey, MINUTE_MS, shiftInstant, toDayKey } from '@/shared/lib/time';

import type { Trip, TripFields } from './trip';

const DEFAULT_DURATION_MIN = 60;
const MINIMUM_DURATION_MIN = 1;

export type TimedTrip = Trip & { pickupAt: number };
type Timing = Pick<TripFields, 'dropoffAt' | 'estDurationMin'> & { pickupAt: number };

export function isTimed<T extends Pick<TripFields, 'pickupAt'>>(trip: T): trip is T & { pickupAt: number } {
  return trip.pickupAt !== null;
}

/** Whether the trip occupies the driver's time, and so takes part in conflicts. */
export function isScheduled(trip: Trip): trip is TimedTrip {
  return trip.pickupAt !== null && trip.status !== 'cancelled';
}

/** Always later than `pickupAt`, which the conflict finder's ordering relies on. */
export function getEndAt({ pickupAt, dropoffAt, estDurationMin }: Timing): number {
  if (dropoffAt !== null && dropoffAt > pickupAt) return dropoffAt;
  return pickupAt + Math.max(estDurationMin ?? DEFAULT_DURATION_MIN, MINIMUM_DURATION_MIN) * MINUTE_MS;
}

export function isEndGuessed(trip: Pick<TripFields, 'dropoffAt' | 'estDurationMin'>): boolean {
  return trip.dropoffAt === null && trip.estDurationMin === null;
}

export function isTripOver(trip: TimedTrip, now: number): boolean {
  if (trip.status === 'in_progress') return false;
  return trip.status === 'completed' || getEndAt(trip) <= now;
}

export function getPickupDay(trip: Pick<TripFields, 'pickupAt' | 'pickupDate'>): DayKey | null {
  return trip.pickupAt === null ? trip.pickupDate : toDayKey(trip.pickupAt);
}

/** Ties are broken by id, so that every phone orders the trips alike. */
export function compareByPickup(first: TimedTrip, second: TimedTrip): number {
  return first.pickupAt - second.pickupAt || (first.id < second.id ? -1 : 1);
}

/** Moves the flight, pick-up and drop-off times equally, as a delayed arrival does. */
export function shiftTimes(
  trip: TripFields,
  shiftMin: number,
): Pick<TripFields, 'flightAt' | 'pickupAt' | 'dropoffAt'> {
  const shiftMs = shiftMin * MINUTE_MS;
  return {
    flightAt: shiftInstant(trip.flightAt, shiftMs),
    pickupAt: shiftInstant(trip.pickupAt, shiftMs),
    dropoffAt: shiftInstant(trip.dropoffAt, shiftMs),
  };
}

/** The drive, plus for an arrival the wait from the pick-up time until the passenger reaches the kerb. */
export function estimateDurationMin(
  trip: Pick<TripFields, 'direction' | 'pickupAt' | 'flightAt'>,
  driveMin: number,
  airportWaitMin: number,
): number {
  if (trip.direction !== 'from_airport' || trip.pickupAt === null || trip.flightAt === null) return driveMin;
  const waitMin = Math.ceil((trip.flightAt - trip.pickupAt) / MINUTE_MS) + airportWaitMin;
  return driveMin + Math.max(waitMin, 0);
}
