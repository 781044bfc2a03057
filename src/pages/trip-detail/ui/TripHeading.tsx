import { View } from 'react-native';

import { useSource } from '@/entities/source';
import {
  type ConflictKind,
  getEndAt,
  getPickupDay,
  isTimed,
  StatusBadge,
  type Trip,
  useEndTimeFormatter,
} from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { DAY_MS, toDayKey, useNow } from '@/shared/lib/time';
import { Text } from '@/shared/ui';

import { KeyFacts } from './KeyFacts';

function useSubtitle(trip: Trip): string {
  const { t } = useTranslation(['tripDetail', 'trip']);
  const { formatDay, formatCountdown } = useFormatters();
  const now = useNow();
  const sourceName = useSource(trip.sourceId)?.name ?? trip.sourceName;
  const day = getPickupDay(trip);
  const endDay = isTimed(trip) ? toDayKey(getEndAt(trip)) : null;
  const isWaiting = trip.status === 'pending' || trip.status === 'confirmed';
  return joinParts([
    day ? formatDay(day) : t('noDate'),
    endDay !== null && endDay !== day && t('trip:untilDay', { day: formatDay(endDay) }),
    isWaiting &&
      isTimed(trip) &&
      Math.abs(trip.pickupAt - now) < DAY_MS &&
      formatCountdown(trip.pickupAt, now),
    sourceName && t('fromSource', { name: sourceName }),
  ]);
}

export function TripHeading({ trip, conflictKind }: { trip: Trip; conflictKind: ConflictKind | null }) {
  const { t } = useTranslation('tripDetail');
  const { formatTime } = useFormatters();
  const formatEndTime = useEndTimeFormatter();
  const subtitle = useSubtitle(trip);
  const isCancelled = trip.status === 'cancelled';
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text
          role="heading"
          variant="title"
          color={isTimed(trip) && !isCancelled ? 'primary' : 'muted'}
          className={isCancelled ? 'line-through' : undefined}
        >
          {isTimed(trip) ? `${formatTime(trip.pickupAt)} – ${formatEndTime(trip)}` : t('noTime')}
        </Text>
        <StatusBadge status={trip.status} />
      </View>
      <Text variant="footnote" color="muted">
        {subtitle}
      </Text>
      <KeyFacts trip={trip} conflictKind={conflictKind} />
    </View>
  );
}
