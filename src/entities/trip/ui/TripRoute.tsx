import { clsx } from 'clsx';
import { View } from 'react-native';

import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { Text, useIsLargeText } from '@/shared/ui';

import { isTimed } from '../model/interval';
import { getBilledAmount } from '../model/money';
import type { TripFields } from '../model/trip';
import { RouteMarkers } from './RouteMarkers';
import { useEndTimeFormatter } from './trip-formatters';

const UNKNOWN_TIME = '--:--';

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
