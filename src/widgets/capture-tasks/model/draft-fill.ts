import type { Order, OrderFields } from '@/entities/capture';
import { getPickupDay, type TripInput } from '@/entities/trip';
import { toDayKey } from '@/shared/lib/time';

type Field = keyof TripInput;

/** If the driver has decided one field of a group, the message's values for the others could contradict it. */
const FIELD_GROUPS: readonly (readonly Field[])[] = [
  ['originText', 'originLat', 'originLng'],
  ['destText', 'destLat', 'destLng'],
  ['passengerId', 'passengerName', 'passengerPhone'],
  ['sourceId', 'sourceName', 'sourceType'],
];

const AMOUNTS_WITHIN_FARE = ['passengerPayableAmount', 'amountPaid'] as const;

function isEmpty(value: unknown): boolean {
  return value === null || (Array.isArray(value) && value.length === 0);
}

function listProtectedFields(
  draft: TripInput,
  touchedFields: readonly string[],
  fields: OrderFields,
): Set<Field> {
  const isDecided = (field: Field) => touchedFields.includes(field) || !isEmpty(draft[field]);
  const protectedFields = [
    ...(Object.keys(draft) as Field[]).filter(isDecided),
    ...FIELD_GROUPS.filter((group) => group.some(isDecided)).flat(),
  ];
  const orderInstant = fields.pickupAt ?? fields.flightAt;
  const orderDay = fields.pickupDate ?? (orderInstant === undefined ? null : toDayKey(orderInstant));
  if (isDecided('pickupAt')) protectedFields.push('pickupDate', 'dropoffAt');
  if ((isDecided('pickupAt') || isDecided('pickupDate')) && getPickupDay(draft) !== orderDay) {
    protectedFields.push('pickupAt', 'dropoffAt', 'flightAt');
  }
  const fare = isDecided('fare') ? (draft.fare ?? 0) : Infinity;
  protectedFields.push(...AMOUNTS_WITHIN_FARE.filter((field) => (fields[field] ?? 0) > fare));
  return new Set(protectedFields);
}

/** The values of `fields` that go into `draft`: none that the driver has set or cleared. */
export function getDraftFill(
  draft: TripInput,
  touchedFields: readonly string[],
  fields: OrderFields,
): Partial<TripInput> {
  const protectedFields = listProtectedFields(draft, touchedFields, fields);
  const { orderText, ...values } = fields;
  const fill: Partial<TripInput> = Object.fromEntries(
    Object.entries(values).filter(([field]) => !protectedFields.has(field as Field)),
  );
  return {
    ...fill,
    ...(fill.pickupAt !== undefined && { pickupDate: null }),
    ...(orderText !== undefined && { orderText }),
  };
}

/** The new order that agrees most with what the driver has entered; among equals, the first. */
export function findDraftOrder(draft: TripInput, orders: readonly Order[]): Order | undefined {
  const countEqualValues = ({ fields }: Order) =>
    Object.entries(fields).filter(([field, value]) => draft[field as Field] === value).length;
  return orders
    .filter(({ intent }) => intent === 'create')
    .sort((first, second) => countEqualValues(second) - countEqualValues(first))[0];
}
