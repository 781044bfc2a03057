import { View } from 'react-native';

import { useMoneyFormatter } from '@/entities/settings';
import { useSource } from '@/entities/source';
import {
  ConflictBadge,
  type ConflictKind,
  getAmountToCollect,
  getEndAt,
  getPickupDay,
  isClosed,
  isTimed,
  StatusBadge,
  type Trip,
  useEndTimeFormatter,
} from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { DAY_MS, toDayKey, useNow } from '@/shared/lib/time';
import { Badge, Text } from '@/shared/ui';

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

/** What the driver must not overlook before driving off. */
function KeyFacts({ trip }: { trip: Trip }) {
  const { t } = useTranslation('tripDetail');
  const formatMoney = useMoneyFormatter();
  const amountToCollect = getAmountToCollect(trip);
  if (isClosed(trip)) return null;
  if (trip.fare === null && !trip.childSeats && !trip.specialNeeds) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      {amountToCollect > 0 && (
        <Badge label={t('collect', { amount: formatMoney(amountToCollect) })} icon="cash" tone="accent" />
      )}
      {trip.fare !== null && amountToCollect === 0 && <Badge label={t('collectNothing')} icon="cash" />}
      {trip.childSeats ? (
        <Badge label={t('childSeatCount', { count: trip.childSeats })} icon="happy" tone="warning" />
      ) : null}
      {trip.specialNeeds ? (
        <Badge label={trip.specialNeeds} icon="accessibility" tone="warning" numberOfLines={1} />
      ) : null}
    </View>
  );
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
        <View className="max-w-full flex-row flex-wrap gap-1.5 py-1">
          {conflictKind && <ConflictBadge kind={conflictKind} />}
          <StatusBadge status={trip.status} />
        </View>
      </View>
      <Text variant="footnote" color="muted">
        {subtitle}
      </Text>
      <KeyFacts trip={trip} />
    </View>
  );
}
