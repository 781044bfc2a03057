import {
  getDestination,
  getOrigin,
  normalizeFlightNo,
  type Stop,
  type TripFields,
  type TripInput,
} from '@/entities/trip';
import { formatMoneyInput, parseDecimal, parseMoney } from '@/shared/lib/money';
import { formatPhone, parsePhone } from '@/shared/lib/phone';

import { normalizeAirport, normalizeTerminal } from './airport-text';
import { toTimeValues, toTripTimes, type TimeValues } from './form-times';

export const TEXT_FIELDS = [
  'passengerName',
  'flightNo',
  'airport',
  'terminal',
  'vehicleType',
  'signText',
  'specialNeeds',
  'notes',
] as const;
export const MONEY_FIELDS = [
  'fare',
  'amountPaid',
  'passengerPayableAmount',
  'commissionAmount',
  'commissionPaidAmount',
  'costs',
  'cancellationFee',
] as const;
const NUMBER_FIELDS = ['estKm', 'estDurationMin', 'actualKm'] as const;
const CHOICE_FIELDS = [
  'direction',
  'stops',
  'paxCount',
  'luggageCount',
  'childSeats',
  'paymentMethod',
  'sourceId',
  'sourceType',
  'sourceName',
] as const;

export type MoneyFieldName = (typeof MONEY_FIELDS)[number];
export type NumberFieldName = (typeof NUMBER_FIELDS)[number];
export type TextFieldName = (typeof TEXT_FIELDS)[number] | 'passengerPhone';

/** Typed values are kept as typed, so that a mistake can be shown and corrected. */
export interface FormValues
  extends
    TimeValues,
    Record<TextFieldName | MoneyFieldName | NumberFieldName, string>,
    Pick<TripFields, (typeof CHOICE_FIELDS)[number]> {
  origin: Stop | null;
  destination: Stop | null;
}

export type FieldName = keyof FormValues;
export type FormPatch = Partial<FormValues>;

function mapFields<Field extends string, Value>(fields: readonly Field[], getValue: (field: Field) => Value) {
  return Object.fromEntries(fields.map((field) => [field, getValue(field)])) as Record<Field, Value>;
}

function pickChoices(values: Pick<TripFields, (typeof CHOICE_FIELDS)[number]>): typeof values {
  return mapFields(CHOICE_FIELDS, (field) => values[field]) as typeof values;
}

/** `region` is the device's, in which a phone number needs no country code. */
export function toFormValues(input: TripInput, region: string | null): FormValues {
  return {
    ...toTimeValues(input),
    ...pickChoices(input),
    ...mapFields(TEXT_FIELDS, (field) => input[field] ?? ''),
    ...mapFields(MONEY_FIELDS, (field) => formatMoneyInput(input[field])),
    ...mapFields(NUMBER_FIELDS, (field) => {
      const value = input[field];
      return value === null ? '' : String(Math.round(value * 100) / 100);
    }),
    origin: getOrigin(input),
    destination: getDestination(input),
    passengerPhone: input.passengerPhone === null ? '' : formatPhone(input.passengerPhone, region),
  };
}

export function toTripAddresses({
  origin,
  stops,
  destination,
}: Pick<FormValues, 'origin' | 'stops' | 'destination'>) {
  return {
    originText: origin?.text ?? null,
    originLat: origin?.lat ?? null,
    originLng: origin?.lng ?? null,
    destText: destination?.text ?? null,
    destLat: destination?.lat ?? null,
    destLng: destination?.lng ?? null,
    stops: stops.filter(({ text }) => text !== ''),
  };
}

/** `base` with the form's values. Text that cannot be parsed gives null; the schema reports it. */
export function applyFormValues(base: TripInput, values: FormValues, region: string | null): TripInput {
  return {
    ...base,
    ...toTripTimes(values),
    ...pickChoices(values),
    ...mapFields(TEXT_FIELDS, (field) => values[field].trim() || null),
    ...mapFields(MONEY_FIELDS, (field) => parseMoney(values[field])),
    ...mapFields(NUMBER_FIELDS, (field) => parseDecimal(values[field])),
    ...toTripAddresses(values),
    flightNo: normalizeFlightNo(values.flightNo) || null,
    airport: normalizeAirport(values.airport) || null,
    terminal: normalizeTerminal(values.terminal) || null,
    passengerPhone: parsePhone(values.passengerPhone, region),
  };
}

const INPUT_FIELDS: Partial<Record<FieldName, (keyof TripInput)[]>> = {
  pickupDay: ['pickupDate'],
  pickupMinute: ['pickupAt'],
  dropoffDay: ['dropoffAt'],
  dropoffMinute: ['dropoffAt'],
  flightDay: ['flightAt'],
  flightMinute: ['flightAt'],
  origin: ['originText', 'originLat', 'originLng'],
  destination: ['destText', 'destLat', 'destLng'],
};

/** The trip's fields that a form field holds. */
export function listInputFields(field: FieldName): (keyof TripInput)[] {
  return INPUT_FIELDS[field] ?? [field as keyof TripInput];
}
