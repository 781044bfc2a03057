import { View } from 'react-native';

import { ConnectionLine, getEndAt, isTripOver } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { useNow } from '@/shared/lib/time';
import { Text } from '@/shared/ui';

import type { DayRow } from '../model/day-rows';
import { TripCard } from './TripCard';

function ConnectionRow({ row: { connection, otherDay } }: { row: Extract<DayRow, { type: 'connection' }> }) {
  const { t } = useTranslation('trip');
  const { formatTime } = useFormatters();
  const now = useNow();
  const { earlier, later } = connection;
  const isPast = isTripOver(earlier, now) && isTripOver(later, now);
  const otherDayTime = formatTime(otherDay === 'previous' ? getEndAt(earlier) : later.pickupAt);
  return (
    <View className="gap-1 px-3.5">
      {otherDay && (
        <Text variant="caption" color="muted">
          {t(`connection.${otherDay}Day`, { time: otherDayTime })}
        </Text>
      )}
      <ConnectionLine connection={connection} variant={isPast ? 'past' : 'schedule'} />
    </View>
  );
}

/** One row of `useDayTrips`, as a list item. */
export function DayRowItem({ row }: { row: DayRow }) {
  return row.type === 'trip' ? (
    <TripCard trip={row.trip} conflict={row.conflict} />
  ) : (
    <ConnectionRow row={row} />
  );
}
