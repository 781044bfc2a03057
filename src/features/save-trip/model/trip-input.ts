import type { Passenger } from '@/entities/passenger';
import { EMPTY_TRIP_FIELDS, type TripFields, type TripInput } from '@/entities/trip';
import { isDeepEqual } from '@/shared/storage';

const INPUT_FIELDS = [
  ...Object.keys(EMPTY_TRIP_FIELDS),
  'passengerName',
  'passengerPhone',
] as (keyof TripInput)[];

/** Completes `fields` with empty values and the contact details of the linked passenger. */
export function toTripInput(fields: Partial<TripFields>, passenger: Passenger | undefined): TripInput {
  return {
    ...EMPTY_TRIP_FIELDS,
    passengerName: passenger?.name ?? null,
    passengerPhone: passenger?.phone ?? null,
    ...fields,
  };
}

/** The fields of `next` that differ from `previous`. */
export function pickChangedInput(previous: TripInput, next: TripInput): Partial<TripInput> {
  const changedFields = INPUT_FIELDS.filter((field) => !isDeepEqual(previous[field], next[field]));
  return Object.fromEntries(changedFields.map((field) => [field, next[field]]));
}
