import { z } from 'zod';

import { MAX_DISTANCE_KM, normalizeFlightNo, type Stop, type TripStatus } from '@/entities/trip';
import { i18n } from '@/shared/i18n';
import { parseDecimal, parseMoney } from '@/shared/lib/money';
import { parsePhone } from '@/shared/lib/phone';

import { getDropoffDay, getFlightDay, toTripTimes } from './form-times';
import { MONEY_FIELDS, type FieldName, type FormValues } from './form-values';

export const COUNT_LIMITS = {
  paxCount: { min: 1, max: 60 },
  luggageCount: { min: 0, max: 99 },
  childSeats: { min: 0, max: 9 },
} as const;

const FLIGHT_NO_PATTERN = /^[A-Z0-9]{2}\d{1,4}$/;
const MAX_ADDRESS_LENGTH = 500;
const MAX_LINE_LENGTH = 1000;
const MAX_NOTES_LENGTH = 20_000;
const MAX_DURATION_MIN = 30 * 24 * 60;

const t = i18n.getFixedT(null, 'editor', 'error');

function createOptionalText(isValid: (text: string) => boolean, message: string) {
  return z.string().refine((text) => text.trim() === '' || isValid(text), message);
}

function createFieldSchemas(region: string | null) {
  const isInRange = (value: number | null, max: number) => value !== null && value >= 0 && value <= max;
  const isAddressShort = (address: Stop | null) => (address?.text.length ?? 0) <= MAX_ADDRESS_LENGTH;
  const createText = (max: number) => z.string().max(max, t('tooLong', { max }));
  const createCount = ({ min, max }: { min: number; max: number }) =>
    z.number().min(min, t('range', { min, max })).max(max, t('range', { min, max })).nullable();
  const addressMessage = t('tooLong', { max: MAX_ADDRESS_LENGTH });
  const address = z.custom<Stop | null>().refine(isAddressShort, addressMessage);
  const amount = createOptionalText((text) => isInRange(parseMoney(text), Infinity), t('amount'));
  const distance = createOptionalText(
    (text) => isInRange(parseDecimal(text), MAX_DISTANCE_KM),
    t('distance'),
  );

  return {
    ...Object.fromEntries(MONEY_FIELDS.map((field) => [field, amount])),
    origin: address,
    destination: address,
    stops: z.custom<Stop[]>().refine((stops) => stops.every(isAddressShort), addressMessage),
    paxCount: createCount(COUNT_LIMITS.paxCount),
    luggageCount: createCount(COUNT_LIMITS.luggageCount),
    childSeats: createCount(COUNT_LIMITS.childSeats),
    passengerName: createText(MAX_LINE_LENGTH),
    passengerPhone: createOptionalText((text) => parsePhone(text, region) !== null, t('phone')),
    flightNo: createOptionalText((text) => FLIGHT_NO_PATTERN.test(normalizeFlightNo(text)), t('flightNo')),
    airport: createText(MAX_LINE_LENGTH),
    terminal: createText(MAX_LINE_LENGTH),
    vehicleType: createText(MAX_LINE_LENGTH),
    signText: createText(MAX_LINE_LENGTH),
    specialNeeds: createText(MAX_NOTES_LENGTH),
    notes: createText(MAX_NOTES_LENGTH),
    estKm: distance,
    actualKm: distance,
    estDurationMin: createOptionalText((text) => {
      const minutes = parseDecimal(text);
      return Number.isInteger(minutes) && minutes !== 0 && isInRange(minutes, MAX_DURATION_MIN);
    }, t('duration')),
  };
}

/** A field, whether it breaks a rule that involves other fields, and the message. */
type Rule = [field: FieldName, isBroken: boolean, message: string];

function listTimeRules(values: FormValues, isCompleteRequired: boolean): Rule[] {
  const { pickupAt, dropoffAt } = toTripTimes(values);
  const hasPickupTime = values.pickupMinute !== null;
  return [
    ['pickupDay', values.pickupDay === null && (isCompleteRequired || hasPickupTime), t('date')],
    ['pickupMinute', !hasPickupTime && isCompleteRequired, t('time')],
    ['dropoffDay', values.dropoffMinute !== null && getDropoffDay(values) === null, t('date')],
    ['dropoffMinute', values.dropoffDay !== null && values.dropoffMinute === null, t('time')],
    ['dropoffMinute', pickupAt !== null && dropoffAt !== null && dropoffAt <= pickupAt, t('dropoffOrder')],
    ['flightDay', values.flightMinute !== null && getFlightDay(values) === null, t('date')],
  ];
}

function listMoneyRules(values: FormValues, status: TripStatus): Rule[] {
  const exceeds = (text: string, limit: number | null) =>
    limit !== null && limit >= 0 && (parseMoney(text) ?? 0) > limit;
  const fare = parseMoney(values.fare);
  // What was paid for a cancelled trip may be its fee or a fare that has yet to be refunded.
  const isFeePaid =
    status === 'cancelled' && !exceeds(values.amountPaid, parseMoney(values.cancellationFee) ?? 0);
  const commission = parseMoney(values.commissionAmount) ?? 0;
  return [
    ['amountPaid', exceeds(values.amountPaid, fare) && !isFeePaid, t('aboveFare')],
    ['passengerPayableAmount', exceeds(values.passengerPayableAmount, fare), t('aboveFare')],
    ['commissionPaidAmount', exceeds(values.commissionPaidAmount, commission), t('aboveCommission')],
  ];
}

/** `status` is the one that the trip has once it is saved. Only a pending or cancelled trip may be incomplete. */
export function createFormSchema(status: TripStatus, region: string | null) {
  const isCompleteRequired = status !== 'pending' && status !== 'cancelled';
  const schema = z.looseObject(createFieldSchemas(region)) as unknown as z.ZodType<FormValues, FormValues>;
  return schema.superRefine((values, context) => {
    const rules: Rule[] = [
      ...listTimeRules(values, isCompleteRequired),
      ['origin', isCompleteRequired && values.origin === null, t('origin')],
      ['destination', isCompleteRequired && values.destination === null, t('destination')],
      ...listMoneyRules(values, status),
    ];
    for (const [field, isBroken, message] of rules) {
      if (isBroken) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
