import type { TripFields } from '@/entities/trip';
import { useFormatters } from '@/shared/i18n';

type Pickup = Partial<Pick<TripFields, 'pickupAt' | 'pickupDate'>>;

/** Returns a function that gives the pick-up's day and time, as far as they are known. */
export function usePickupFormatter(): (pickup: Pickup) => string | null {
  const { formatDay, formatDayTime } = useFormatters();
  return ({ pickupAt, pickupDate }) => {
    if (pickupAt) return formatDayTime(pickupAt);
    return pickupDate ? formatDay(pickupDate) : null;
  };
}
