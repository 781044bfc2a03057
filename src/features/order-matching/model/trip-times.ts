import type { OrderFields, ParsedOrder, TimeShift } from '@/entities/capture';
import { getPickupDay, type TripInput } from '@/entities/trip';
import {
  combineDayAndTime,
  DAY_MS,
  getDayStart,
  getMinuteOfDay,
  MINUTE_MS,
  shiftInstant,
  toDayKey,
} from '@/shared/lib/time';

import { getOrderDay } from './identity';

type Times = Pick<TripInput, 'pickupAt' | 'pickupDate' | 'dropoffAt' | 'flightAt'>;

const DAY_MIN = DAY_MS / MINUTE_MS;

function getClockDistanceMin(first: number, second: number): number {
  const distanceMin = Math.abs(getMinuteOfDay(first) - getMinuteOfDay(second));
  return Math.min(distanceMin, DAY_MIN - distanceMin);
}

/** "5:30" for a trip at 17:00 means 17:30: a guessed half of the day gives way to the nearer one. */
function resolveHalfDays(trip: Times, { fields, hints }: ParsedOrder): OrderFields {
  const resolvedFields = { ...fields };
  for (const field of ['pickupAt', 'dropoffAt', 'flightAt'] as const) {
    const [oldAt, guessedAt, hint] = [trip[field], fields[field], hints[field]];
    const otherAt = hint?.reasonCode === 'half_day_guessed' ? hint.alternativeValue : null;
    if (oldAt === null || guessedAt === undefined || typeof otherAt !== 'number') continue;
    if (getClockDistanceMin(otherAt, oldAt) < getClockDistanceMin(guessedAt, oldAt))
      resolvedFields[field] = otherAt;
  }
  return resolvedFields;
}

/** A time written without a date means the occurrence that is nearest to the trip's old time. */
function moveNear(instant: number | undefined, reference: number | null): number | undefined {
  if (instant === undefined || reference === null) return instant;
  const sameDayInstant = combineDayAndTime(toDayKey(reference), getMinuteOfDay(instant));
  const dayShift =
    Math.abs(sameDayInstant - reference) > 0.75 * DAY_MS ? Math.sign(reference - sameDayInstant) : 0;
  return sameDayInstant + dayShift * DAY_MS;
}

function readNewTimes(trip: Times, order: ParsedOrder): Pick<OrderFields, keyof Times> {
  const { matchFields, spans } = order;
  const fields = resolveHalfDays(trip, order);
  const isDateWritten = spans.pickupDate !== undefined || getOrderDay(matchFields) !== null;
  if (isDateWritten || (fields.pickupAt ?? fields.flightAt ?? fields.dropoffAt) === undefined) {
    // A date that only names the trip is not a new date.
    return fields.pickupDate === getOrderDay(matchFields) ? { ...fields, pickupDate: undefined } : fields;
  }
  const reference =
    trip.pickupAt ?? (trip.pickupDate === null ? null : getDayStart(trip.pickupDate) + DAY_MS / 2);
  return {
    pickupAt: moveNear(fields.pickupAt, reference),
    dropoffAt: moveNear(fields.dropoffAt, trip.dropoffAt ?? reference),
    flightAt: moveNear(fields.flightAt, trip.flightAt ?? reference),
  };
}

function getNewPickupAt(trip: TripInput, next: Pick<OrderFields, keyof Times>): number | null {
  const isLandingTimeOnly = (next.pickupAt ?? next.flightAt) === next.flightAt;
  if (trip.direction === 'from_airport' && next.flightAt && trip.flightAt && isLandingTimeOnly) {
    return shiftInstant(trip.pickupAt, next.flightAt - trip.flightAt) ?? next.pickupAt ?? null;
  }
  if (next.pickupAt) return next.pickupAt;
  if (!next.pickupDate || trip.pickupAt === null) return trip.pickupAt;
  // The pick-up can be on the eve of a flight that stays on its day.
  if (next.flightAt && trip.flightAt && toDayKey(trip.flightAt) === next.pickupDate) return trip.pickupAt;
  return combineDayAndTime(next.pickupDate, getMinuteOfDay(trip.pickupAt));
}

/** The drop-off moves with the pick-up, and the flight moves with it by whole days. */
function applyWrittenTimes(trip: TripInput, order: ParsedOrder): Times {
  const next = readNewTimes(trip, order);
  const pickupAt = getNewPickupAt(trip, next);
  const pickupDate = pickupAt === null ? (next.pickupDate ?? trip.pickupDate) : null;
  const [oldDay, newDay] = [getPickupDay(trip), getPickupDay({ pickupAt, pickupDate })];
  const dayShiftMs = oldDay && newDay ? getDayStart(newDay) - getDayStart(oldDay) : 0;
  const shiftMs = pickupAt !== null && trip.pickupAt !== null ? pickupAt - trip.pickupAt : dayShiftMs;
  const isAcrossMidnight = Math.abs(shiftMs) < DAY_MS / 4;
  return {
    pickupAt,
    pickupDate,
    dropoffAt: next.dropoffAt ?? shiftInstant(trip.dropoffAt, shiftMs),
    flightAt: next.flightAt ?? shiftInstant(trip.flightAt, isAcrossMidnight ? 0 : dayShiftMs),
  };
}

/** An arrival's delay moves the whole trip. A departure's moves only the flight: check-in may not wait. */
function listShiftedFields({ direction }: TripInput, { field }: TimeShift) {
  if (field === 'pickupAt') return ['pickupAt', 'dropoffAt'] as const;
  return direction === 'to_airport'
    ? (['flightAt'] as const)
    : (['pickupAt', 'dropoffAt', 'flightAt'] as const);
}

export function isShiftApplicable(trip: TripInput, shift: TimeShift): boolean {
  return listShiftedFields(trip, shift).some((field) => trip[field] !== null);
}

/** The times of `trip` after the change `order`. */
export function getNewTimes(trip: TripInput, order: ParsedOrder): Times {
  const times = applyWrittenTimes(trip, order);
  const { timeShift } = order;
  if (!timeShift) return times;
  for (const field of listShiftedFields(trip, timeShift))
    times[field] = shiftInstant(times[field], timeShift.minutes * MINUTE_MS);
  return times;
}
