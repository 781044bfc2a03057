import { reverseDirection, type TripFields } from './trip';

/** What carries over to another booking. Times, the flight, payments and the order message do not. */
const REUSABLE_FIELDS = [
  'direction',
  'originText',
  'originLat',
  'originLng',
  'destText',
  'destLat',
  'destLng',
  'stops',
  'airport',
  'terminal',
  'passengerId',
  'paxCount',
  'luggageCount',
  'childSeats',
  'vehicleType',
  'specialNeeds',
  'signText',
  'notes',
  'sourceId',
  'sourceType',
  'sourceName',
  'fare',
  'paymentMethod',
  'passengerPayableAmount',
  'commissionAmount',
] as const satisfies readonly (keyof TripFields)[];

/** The same booking on a day that the driver has yet to choose. */
export function buildDuplicatePrefill(trip: TripFields): Partial<TripFields> {
  // With a cancellation fee, `passengerPayableAmount` says who pays the fee and not who pays the fare.
  const fields = REUSABLE_FIELDS.filter(
    (field) => field !== 'passengerPayableAmount' || trip.cancellationFee === null,
  );
  return Object.fromEntries(fields.map((field) => [field, trip[field]]));
}

/** The same booking in the opposite direction. */
export function buildReturnPrefill(trip: TripFields): Partial<TripFields> {
  return {
    ...buildDuplicatePrefill(trip),
    direction: reverseDirection(trip.direction),
    originText: trip.destText,
    originLat: trip.destLat,
    originLng: trip.destLng,
    destText: trip.originText,
    destLat: trip.originLat,
    destLng: trip.originLng,
    stops: [...trip.stops].reverse(),
  };
}
