import type { Passengers } from '@/entities/passenger';
import type { Trip, TripInput } from '@/entities/trip';
import { foldText, isSameText } from '@/shared/lib/text';

import { compareIdentity, compareValues, getOrderDay, listTripsOnDay, type MatchContext } from './identity';

function isDuplicate(values: Partial<TripInput>, trip: Trip, passengers: Passengers): boolean {
  const { passenger, flight } = compareIdentity(values, trip, passengers);
  if (passenger === 'different' || flight === 'different') return false;
  if (compareValues(values.direction, trip.direction) === 'different') return false;
  if (passenger === 'same' && flight === 'same') return true;

  const time = compareValues(values.pickupAt, trip.pickupAt);
  const origin = compareValues(values.originText, trip.originText, isSameText);
  const destination = compareValues(values.destText, trip.destText, isSameText);
  const isSameRoute = origin === 'same' && destination === 'same';
  if (time === 'same' && (isSameRoute || passenger === 'same' || flight === 'same')) return true;
  if (time === 'unknown' && isSameRoute && flight === 'same') return true;

  // The driver may have corrected the saved trip, but a return leg also shares the text of its message.
  const isPartOf = (orderText: string, savedText: string) =>
    foldText(savedText).includes(foldText(orderText));
  const isOtherLeg = time === 'different' && origin === 'different';
  return !isOtherLeg && compareValues(values.orderText, trip.orderText, isPartOf) === 'same';
}

/** The trip on the same day that `values` was already saved as. A cancelled trip can be booked again. */
export function findDuplicateTrip(values: Partial<TripInput>, context: MatchContext): Trip | undefined {
  const day = getOrderDay(values);
  if (day === null) return undefined;
  return listTripsOnDay(context.index, day).find(
    (trip) => trip.status !== 'cancelled' && isDuplicate(values, trip, context.passengers),
  );
}
