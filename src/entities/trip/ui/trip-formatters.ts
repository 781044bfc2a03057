import { useFormatters, useTranslation } from '@/shared/i18n';

import { getEndAt, isEndGuessed, isTimed } from '../model/interval';
import type { TripFields } from '../model/trip';

/** Returns a function that formats a trip's end time, with a tilde when it is only the default duration. */
export function useEndTimeFormatter(): (trip: TripFields & { pickupAt: number }) => string {
  const { formatTime } = useFormatters();
  return (trip) => `${isEndGuessed(trip) ? '~' : ''}${formatTime(getEndAt(trip))}`;
}

/** Returns a function that formats "Banqiao → Taoyuan Airport T1". */
export function useRouteFormatter(): (trip: Pick<TripFields, 'originText' | 'destText'>) => string {
  const { t } = useTranslation('trip');
  return (trip) => `${trip.originText ?? t('unknownOrigin')} → ${trip.destText ?? t('unknownDestination')}`;
}

/** Returns a function that formats a trip's day and time, if known, on a line above its route. */
export function useTripSummaryFormatter(): (trip: TripFields) => string {
  const { formatDayTime } = useFormatters();
  const formatRoute = useRouteFormatter();
  return (trip) =>
    isTimed(trip) ? `${formatDayTime(trip.pickupAt)}\n${formatRoute(trip)}` : formatRoute(trip);
}
