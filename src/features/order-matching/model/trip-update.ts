import type { ParsedOrder } from '@/entities/capture';
import type { TripInput } from '@/entities/trip';
import { isSameText } from '@/shared/lib/text';
import { isDeepEqual } from '@/shared/storage';

import { isSameName } from './identity';
import { getNewTimes, isShiftApplicable } from './trip-times';

const MAX_LONG_TEXT_LENGTH = 20_000;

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
    passengerName,
    notes,
    specialNeeds,
    orderText,
    sourceName,
    sourceType,
    direction,
    airport,
    ...otherFields
  } = order.fields;
  // A shift of a time that the trip does not have is kept in the sender's words.
  const isShiftNoted = order.timeShift && !isShiftApplicable(trip, order.timeShift);
  const values: Partial<TripInput> = {
    ...otherFields,
    ...getNewTimes(trip, order),
    // The parser infers these two from the few words of a change, so an inferred value replaces nothing.
    ...(direction && direction !== 'other' && !order.hints.direction && { direction }),
    ...(airport && !order.hints.airport && { airport }),
    ...(isNewText(trip.originText, originText) && { originText, originLat, originLng }),
    ...(isNewText(trip.destText, destText) && { destText, destLat, destLng }),
    ...(isNewText(trip.passengerName, passengerName, isSameName) && { passengerName }),
    notes: appendText(trip.notes, isShiftNoted ? orderText : notes),
    specialNeeds: appendText(trip.specialNeeds, specialNeeds),
  };
  const changedEntries = Object.entries(values).filter(
    ([field, value]) => !isDeepEqual(value, trip[field as keyof TripInput]),
  );
  if (changedEntries.length === 0) return {};
  return { ...Object.fromEntries(changedEntries), orderText: appendText(trip.orderText, orderText) };
}

/** Whether the trip already holds the message of a shift, which would move it a second time. */
export function isRepeatedShift(trip: TripInput, { timeShift, fields: { orderText } }: ParsedOrder): boolean {
  return timeShift !== undefined && orderText !== undefined && (trip.orderText ?? '').includes(orderText);
}
