import { clsx } from 'clsx';
import { View } from 'react-native';

import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { Text } from '@/shared/ui';

import { getEndAt, isEndGuessed, isTimed } from '../model/interval';
import { getBilledAmount } from '../model/money';
import type { TripFields } from '../model/trip';

const UNKNOWN_TIME = '--:--';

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

/** The origin's ring and the destination's square, joined by a line. `className` sets the spacing. */
export function RouteMarkers({ className }: { className: string }) {
  return (
    <View className={clsx('items-center', className)}>
      <View className="h-2 w-2 rounded-full border-2 border-muted" />
      <View className="w-0.5 flex-1 rounded-full bg-border" />
      <View className="h-2 w-2 rounded-sm bg-primary" />
    </View>
  );
}

/** The two lines of a trip card: times, places and the fare. */
export function TripRoute({ trip }: { trip: TripFields }) {
  const { t } = useTranslation('trip');
  const { formatTime } = useFormatters();
  const formatEndTime = useEndTimeFormatter();
  const amount = getBilledAmount(trip);
  const isCancelled = trip.status === 'cancelled';
  const placeClassName = clsx('flex-1', isCancelled && 'line-through');

  return (
    <View className="flex-row gap-2">
      <View className="min-w-[46px] gap-1.5">
        <Text weight="bold" color={isTimed(trip) && !isCancelled ? 'primary' : 'muted'} isTabular>
          {isTimed(trip) ? formatTime(trip.pickupAt) : UNKNOWN_TIME}
        </Text>
        <Text variant="footnote" color="muted" isTabular className="pt-px">
          {isTimed(trip) && formatEndTime(trip)}
        </Text>
      </View>
      <RouteMarkers className="gap-0.5 py-1.5" />
      <View className="flex-1 gap-1.5 pl-1.5">
        <View className="flex-row gap-3">
          <Text
            weight="semibold"
            color={trip.originText && !isCancelled ? 'primary' : 'muted'}
            numberOfLines={1}
            className={placeClassName}
          >
            {trip.originText ?? t('unknownOrigin')}
          </Text>
          {amount !== null && <Text weight="semibold">{formatAmount(amount)}</Text>}
        </View>
        <View className="flex-row">
          <Text
            color={trip.destText && !isCancelled ? 'secondary' : 'muted'}
            numberOfLines={1}
            className={placeClassName}
          >
            {trip.destText ?? t('unknownDestination')}
          </Text>
        </View>
      </View>
    </View>
  );
}
