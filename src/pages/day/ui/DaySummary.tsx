import { isTimed, type Trip } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { getDayRange, useNow, type DayKey } from '@/shared/lib/time';
import { Text } from '@/shared/ui';

/** "4 trips · Next 08:30, Taoyuan Airport T2" */
export function DaySummary({ day, trips }: { day: DayKey; trips: readonly Trip[] }) {
  const { t } = useTranslation(['calendar', 'common', 'trip']);
  const { formatTime } = useFormatters();
  const earliestAt = Math.max(useNow(), getDayRange(day).start);
  const nextTrip = trips
    .filter(isTimed)
    .find(
      ({ status, pickupAt }) => pickupAt >= earliestAt && (status === 'pending' || status === 'confirmed'),
    );
  const departure = nextTrip && {
    time: formatTime(nextTrip.pickupAt),
    place: nextTrip.originText ?? t('trip:unknownOrigin'),
  };

  return (
    <Text variant="footnote" color="secondary" numberOfLines={2} className="bg-soft px-4 py-2">
      <Text weight="semibold" color="primary">
        {t('common:tripCount', { count: trips.length })}
      </Text>
      {departure && ` · ${t('day.nextDeparture', departure)}`}
    </Text>
  );
}
