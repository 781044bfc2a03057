import { memo } from 'react';
import { View } from 'react-native';

import { usePassenger } from '@/entities/passenger';
import { useSource } from '@/entities/source';
import {
  ConflictBadge,
  getEndAt,
  getPickupDay,
  isTimed,
  listMissingFields,
  MissingInfoBadge,
  StatusBadge,
  TripRoute,
  type ConflictKind,
  type Trip,
} from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { DAY_MS } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Card, Text, useIsLargeText } from '@/shared/ui';

const LONG_TRIP_MS = DAY_MS / 2;

interface TripCardProps {
  trip: Trip;
  conflict?: ConflictKind;
  /** For lists that span several days. */
  isDayShown?: boolean;
  /** Joins the summary line, such as "leave by 04:20". */
  note?: string;
}

/** Opens the trip when pressed. */
export const TripCard = memo(function TripCard({ trip, conflict, isDayShown, note }: TripCardProps) {
  const { t } = useTranslation('trip');
  const { formatDay } = useFormatters();
  const navigation = useAppNavigation();
  const passenger = usePassenger(trip.passengerId);
  const source = useSource(trip.sourceId);
  const isLargeText = useIsLargeText();
  const day = getPickupDay(trip);
  const longTripEndAt =
    isTimed(trip) && getEndAt(trip) - trip.pickupAt > LONG_TRIP_MS ? getEndAt(trip) : null;

  const summary = joinParts([
    trip.flightNo,
    note,
    trip.direction === 'charter' && t('direction.charter'),
    trip.paxCount !== null && t('paxCount', { count: trip.paxCount }),
    trip.stops.length > 0 && t('stopCount', { count: trip.stops.length }),
    source?.name ?? trip.sourceName ?? passenger?.name,
  ]);

  return (
    <Card
      testID="trip-card"
      onPress={() => navigation.push('TripDetail', { tripId: trip.id })}
      className="gap-2"
    >
      {day !== null && (isDayShown || longTripEndAt !== null) ? (
        <Text variant="label" color="muted">
          {joinParts([
            formatDay(day),
            longTripEndAt !== null && t('untilDay', { day: formatDay(longTripEndAt) }),
          ])}
        </Text>
      ) : null}
      <TripRoute trip={trip} />
      <View className="flex-row flex-wrap items-center justify-end gap-1.5">
        <Text
          variant="footnote"
          color="muted"
          numberOfLines={isLargeText ? 2 : 1}
          className={isLargeText ? 'w-full' : 'min-w-[88px] flex-1'}
        >
          {summary}
        </Text>
        <View className="max-w-full flex-row flex-wrap justify-end gap-1.5">
          <MissingInfoBadge fields={listMissingFields(trip, passenger?.phone ?? null)} />
          {conflict && <ConflictBadge kind={conflict} />}
          <StatusBadge status={trip.status} />
        </View>
      </View>
    </Card>
  );
});
