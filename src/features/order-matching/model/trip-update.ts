import type { OrderFields, ParsedOrder } from '@/entities/capture';
import { getPickupDay, type TripInput } from '@/entities/trip';
import { isSameText } from '@/shared/lib/text';
import {
  combineDayAndTime,
  DAY_MS,
  getDayStart,
  getMinuteOfDay,
  shiftInstant,
  toDayKey,
} from '@/shared/lib/time';
import { isDeepEqual } from '@/shared/storage';

import { getOrderDay, isSameName } from './identity';

type Times = Pick<TripInput, 'pickupAt' | 'pickupDate' | 'dropoffAt' | 'flightAt'>;

const MAX_LONG_TEXT_LENGTH = 20_000;

/** A time written without a date means the occurrence that is nearest to the trip's old time. */
function moveNear(instant: number | undefined, reference: number | null): number | undefined {
  if (instant === undefined || reference === null) return instant;
  const sameDayInstant = combineDayAndTime(toDayKey(reference), getMinuteOfDay(instant));
  const dayShift =
    Math.abs(sameDayInstant - reference) > 0.75 * DAY_MS ? Math.sign(reference - sameDayInstant) : 0;
  return sameDayInstant + dayShift * DAY_MS;
}

function readNewTimes(
  trip: Times,
  { fields, matchFields, spans }: ParsedOrder,
): Pick<OrderFields, keyof Times> {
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
function getNewTimes(trip: TripInput, order: ParsedOrder): Times {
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

function appendText(text: string | null, addition: string | undefined): string | null {
  if (!addition || text?.includes(addition)) return text;
  const joinedText = text ? `${text}\n${addition}` : addition;
  return joinedText.length > MAX_LONG_TEXT_LENGTH ? text : joinedText;
}

function isNewText(oldText: string | null, text: string | undefined, isSame = isSameText): text is string {
  return text !== undefined && (oldText === null || !isSame(oldText, text));
}

/** The values of `trip` that a change order alters; empty if the trip is already up to date. */
export function getTripUpdate(trip: TripInput, order: ParsedOrder): Partial<TripInput> {
  const {
    originText,
    originLat = null,
    originLng = null,
    destText,
    destLat = null,
    destLng = null,
    ...rest
  } = order.fields;
  const {
    passengerName,
    notes,
    specialNeeds,
    orderText,
    sourceName,
    sourceType,
    direction,
    airport,
    ...otherFields
  } = rest;
  const values: Partial<TripInput> = {
    ...otherFields,
    ...getNewTimes(trip, order),
    // The parser infers these two from the few words of a change, so an inferred value replaces nothing.
    ...(direction && direction !== 'other' && !order.hints.direction && { direction }),
    ...(airport && !order.hints.airport && { airport }),
    ...(isNewText(trip.originText, originText) && { originText, originLat, originLng }),
    ...(isNewText(trip.destText, destText) && { destText, destLat, destLng }),
    ...(isNewText(trip.passengerName, passengerName, isSameName) && { passengerName }),
    notes: appendText(trip.notes, notes),
    specialNeeds: appendText(trip.specialNeeds, specialNeeds),
  };
  const changedEntries = Object.entries(values).filter(
    ([field, value]) => !isDeepEqual(value, trip[field as keyof TripInput]),
  );
  if (changedEntries.length === 0) return {};
  return { ...Object.fromEntries(changedEntries), orderText: appendText(trip.orderText, orderText) };
}
