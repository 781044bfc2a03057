import { clsx } from 'clsx';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { Text, type TextProps, useIsLargeText } from '@/shared/ui';

import type { TripFields } from '../model/trip';

interface RouteTextProps extends Pick<TextProps, 'variant' | 'weight'> {
  trip: TripFields;
  className?: string;
}

/** One line when both places fit; otherwise one line each, so that a long origin cannot hide the destination. */
export function RouteText({ trip, className, ...textProps }: RouteTextProps) {
  const { t } = useTranslation('trip');
  const isLargeText = useIsLargeText();
  const isCancelled = trip.status === 'cancelled';
  const places = [trip.originText ?? t('unknownOrigin'), `→ ${trip.destText ?? t('unknownDestination')}`];
  return (
    <View className={clsx('flex-row flex-wrap gap-x-1', className)}>
      {places.map((place, index) => (
        <Text
          key={index}
          {...textProps}
          color={isCancelled ? 'muted' : 'primary'}
          numberOfLines={isLargeText ? undefined : 1}
          ellipsizeMode="middle"
          className={clsx('max-w-full', isCancelled && 'line-through')}
        >
          {place}
        </Text>
      ))}
    </View>
  );
}
