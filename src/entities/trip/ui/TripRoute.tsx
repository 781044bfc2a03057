import { clsx } from 'clsx';
import { View } from 'react-native';

import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { Text, useIsLargeText } from '@/shared/ui';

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

interface PlaceProps {
  trip: TripFields;
  field: 'originText' | 'destText';
}

/** A long place is cut in the middle, so that it keeps its terminal or house number. */
function Place({ trip, field }: PlaceProps) {
  const { t } = useTranslation('trip');
  const isLargeText = useIsLargeText();
  const isOrigin = field === 'originText';
  const isCancelled = trip.status === 'cancelled';
  const color = isOrigin ? 'primary' : 'secondary';
  return (
    <Text
      weight={isOrigin ? 'semibold' : 'regular'}
      color={trip[field] && !isCancelled ? color : 'muted'}
      numberOfLines={isLargeText ? undefined : 1}
      ellipsizeMode="middle"
      className={clsx(isOrigin && 'flex-1', isCancelled && 'line-through')}
    >
      {trip[field] ?? t(isOrigin ? 'unknownOrigin' : 'unknownDestination')}
    </Text>
  );
}

/** The times, places and fare of a trip card. With large text the places get the card's whole width. */
export function TripRoute({ trip }: { trip: TripFields }) {
  const { formatTime } = useFormatters();
  const formatEndTime = useEndTimeFormatter();
  const isLargeText = useIsLargeText();
  const amount = getBilledAmount(trip);
  const fare = amount !== null && <Text weight="semibold">{formatAmount(amount)}</Text>;
  const times = (
    <View className={clsx('gap-1.5', isLargeText ? 'flex-row items-baseline' : 'min-w-[46px]')}>
      <Text
        weight="bold"
        color={isTimed(trip) && trip.status !== 'cancelled' ? 'primary' : 'muted'}
        isTabular
      >
        {isTimed(trip) ? formatTime(trip.pickupAt) : UNKNOWN_TIME}
      </Text>
      <Text variant="footnote" color="muted" isTabular className="pt-px">
        {isTimed(trip) && formatEndTime(trip)}
      </Text>
    </View>
  );

  return (
    <View className="gap-1.5">
      {isLargeText && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          {times}
          {fare}
        </View>
      )}
      <View className="flex-row gap-2">
        {!isLargeText && times}
        <RouteMarkers className={clsx('gap-0.5', isLargeText ? 'py-3.5' : 'py-1.5')} />
        <View className="flex-1 gap-1.5 pl-1.5">
          <View className="flex-row gap-3">
            <Place trip={trip} field="originText" />
            {!isLargeText && fare}
          </View>
          <Place trip={trip} field="destText" />
        </View>
      </View>
    </View>
  );
}
