import type { TripFields } from '@/entities/trip';
import { addDaysToKey, combineDayAndTime, getMinuteOfDay, toDayKey, type DayKey } from '@/shared/lib/time';

const HALF_DAY_MIN = 12 * 60;

/** Each minute is a minute of the day. A null `dropoffDay` or `flightDay` follows the pick-up. */
export interface TimeValues {
  pickupDay: DayKey | null;
  pickupMinute: number | null;
  dropoffDay: DayKey | null;
  dropoffMinute: number | null;
  flightDay: DayKey | null;
  flightMinute: number | null;
}

type TripTimes = Pick<TripFields, 'pickupAt' | 'pickupDate' | 'dropoffAt' | 'flightAt'>;

/** The day on which `minute` is nearest to the pick-up, so 00:40 after a 23:30 pick-up is the next day. */
function getNearestDay({ pickupDay, pickupMinute }: TimeValues, minute: number): DayKey | null {
  if (pickupDay === null || pickupMinute === null) return pickupDay;
  if (Math.abs(minute - pickupMinute) <= HALF_DAY_MIN) return pickupDay;
  return addDaysToKey(pickupDay, minute < pickupMinute ? 1 : -1);
}

export function getFlightDay(values: TimeValues): DayKey | null {
  if (values.flightDay !== null || values.flightMinute === null) return values.flightDay;
  return getNearestDay(values, values.flightMinute);
}

export function getDropoffDay(values: TimeValues): DayKey | null {
  const { dropoffDay, dropoffMinute, pickupDay, pickupMinute } = values;
  if (dropoffDay !== null || dropoffMinute === null) return dropoffDay;
  return dropoffMinute > (pickupMinute ?? 0) ? pickupDay : getNearestDay(values, dropoffMinute);
}

function toInstant(day: DayKey | null, minute: number | null): number | null {
  return day === null || minute === null ? null : combineDayAndTime(day, minute);
}

export function toTripTimes(values: TimeValues): TripTimes {
  const pickupAt = toInstant(values.pickupDay, values.pickupMinute);
  return {
    pickupAt,
    pickupDate: pickupAt === null ? values.pickupDay : null,
    dropoffAt: toInstant(getDropoffDay(values), values.dropoffMinute),
    flightAt: toInstant(getFlightDay(values), values.flightMinute),
  };
}

export function toTimeValues({ pickupAt, pickupDate, dropoffAt, flightAt }: TripTimes): TimeValues {
  const toDay = (instant: number | null) => (instant === null ? null : toDayKey(instant));
  const toMinute = (instant: number | null) => (instant === null ? null : getMinuteOfDay(instant));
  const values: TimeValues = {
    pickupDay: toDay(pickupAt) ?? pickupDate,
    pickupMinute: toMinute(pickupAt),
    dropoffDay: null,
    dropoffMinute: toMinute(dropoffAt),
    flightDay: toDay(flightAt),
    flightMinute: toMinute(flightAt),
  };
  const dropoffDay = toDay(dropoffAt);
  return dropoffDay === getDropoffDay(values) ? values : { ...values, dropoffDay };
}
