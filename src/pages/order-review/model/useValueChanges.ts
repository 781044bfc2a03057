import { usePhoneFormatter } from '@/entities/passenger';
import { useMoneyFormatter } from '@/entities/settings';
import type { TripInput } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { toDayKey } from '@/shared/lib/time';

import { usePickupFormatter } from './usePickupFormatter';

const SHOWN_FIELDS = [
  'flightAt',
  'dropoffAt',
  'originText',
  'destText',
  'stops',
  'direction',
  'flightNo',
  'airport',
  'terminal',
  'passengerName',
  'passengerPhone',
  'paxCount',
  'luggageCount',
  'childSeats',
  'vehicleType',
  'specialNeeds',
  'signText',
  'fare',
  'passengerPayableAmount',
  'commissionAmount',
  'amountPaid',
  'paymentMethod',
  'notes',
] as const;

type ShownField = (typeof SHOWN_FIELDS)[number];

export interface ValueChange {
  field: ShownField | 'pickupAt';
  /** What precedes the two values: the field's name, or the day of a pick-up that stays on its day. */
  prefix: string | null;
  oldText: string | null;
  newText: string;
}

/** Returns a function that lists each value that `update` alters, as the driver reads it before and after. */
export function useValueChanges(): (current: TripInput, update: Partial<TripInput>) => ValueChange[] {
  const { t } = useTranslation(['orderReview', 'trip']);
  const { formatDay, formatTime, formatDayTime } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const formatPhone = usePhoneFormatter();
  const formatPickup = usePickupFormatter();

  function formatValue(trip: TripInput, field: ShownField): string | null {
    const value = trip[field];
    if (Array.isArray(value)) return value.map(({ text }) => text).join(' → ') || null;
    if (field === 'direction') return trip.direction && t(`trip:direction.${trip.direction}`);
    if (field === 'paymentMethod') return trip.paymentMethod && t(`trip:paymentMethod.${trip.paymentMethod}`);
    if (typeof value !== 'number') return value && field === 'passengerPhone' ? formatPhone(value) : value;
    if (field === 'flightAt' || field === 'dropoffAt') {
      return trip.pickupAt && toDayKey(trip.pickupAt) === toDayKey(value)
        ? formatTime(value)
        : formatDayTime(value);
    }
    return field === 'paxCount' || field === 'luggageCount' || field === 'childSeats'
      ? String(value)
      : formatMoney(value);
  }

  function getPickupChange(current: TripInput, next: TripInput): ValueChange {
    const field = 'pickupAt';
    if (current.pickupAt && next.pickupAt && toDayKey(current.pickupAt) === toDayKey(next.pickupAt)) {
      const prefix = formatDay(toDayKey(next.pickupAt));
      return { field, prefix, oldText: formatTime(current.pickupAt), newText: formatTime(next.pickupAt) };
    }
    return { field, prefix: null, oldText: formatPickup(current), newText: formatPickup(next) ?? '' };
  }

  return (current, update) => {
    const next = { ...current, ...update };
    const changes = SHOWN_FIELDS.filter((field) => field in update).map((field): ValueChange => ({
      field,
      prefix: t(`fields.${field}`),
      oldText: formatValue(current, field),
      newText: formatValue(next, field) ?? '',
    }));
    if ('pickupAt' in update || 'pickupDate' in update) changes.unshift(getPickupChange(current, next));
    return changes.filter(({ oldText, newText }) => oldText !== newText);
  };
}
