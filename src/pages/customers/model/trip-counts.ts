import type { Trip } from '@/entities/trip';
import { i18n } from '@/shared/i18n';

/** Cancelled trips are in neither count. */
export interface TripCounts {
  /** Completed trips, as in Earnings. */
  tripCount: number;
  openTripCount: number;
}

export function addToTripCounts(counts: TripCounts, { status }: Trip): void {
  if (status === 'completed') counts.tripCount += 1;
  else if (status !== 'cancelled') counts.openTripCount += 1;
}

/** A customer with only open trips shows their number instead of "0 trips". */
export function formatTripCounts({ tripCount, openTripCount }: TripCounts): string {
  return tripCount === 0 && openTripCount > 0
    ? i18n.t('customers:openTripCount', { count: openTripCount })
    : i18n.t('common:tripCount', { count: tripCount });
}
