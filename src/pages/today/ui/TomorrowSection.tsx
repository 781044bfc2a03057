import { useTripIndex, type ConflictKind, type TimedTrip } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { addDaysToKey, MINUTE_MS, useNow, useToday } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Banner, Button, SectionTitle } from '@/shared/ui';
import { TripCard, useDayTrips } from '@/widgets/trip-list';

import { findShortRest, listEarlyTrips } from '../model/day-plan';
import { useLeaveByAt } from '../model/useLeaveByAt';

function ShortRestBanner() {
  const { t } = useTranslation('today');
  const { formatDuration, formatTime } = useFormatters();
  const rest = findShortRest(useTripIndex(), useNow());
  if (!rest) return null;
  return (
    <Banner
      tone="warning"
      icon="moon"
      title={t('shortRestTitle', { duration: formatDuration((rest.endAt - rest.startAt) / MINUTE_MS) })}
      message={t('shortRestMessage', {
        endTime: formatTime(rest.startAt),
        startTime: formatTime(rest.endAt),
      })}
    />
  );
}

function EarlyTripCard({ trip, conflict }: { trip: TimedTrip; conflict: ConflictKind | undefined }) {
  const { t } = useTranslation('today');
  const { formatTime } = useFormatters();
  const leaveByAt = useLeaveByAt(trip);
  const note = leaveByAt === null ? undefined : t('leaveBy', { time: formatTime(leaveByAt) });
  return <TripCard trip={trip} conflict={conflict} note={note} />;
}

/** Tomorrow's early trips; once today is done, at least its first one. */
export function TomorrowSection({ isTodayDone }: { isTodayDone: boolean }) {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useAppNavigation();
  const day = addDaysToKey(useToday(), 1);
  const { range, activeTrips } = useDayTrips(day);
  const earlyTrips = listEarlyTrips(range.trips, day, isTodayDone);

  return (
    <>
      <ShortRestBanner />
      {earlyTrips.length > 0 && (
        <SectionTitle
          title={t('common:tomorrow')}
          trailing={
            activeTrips.length > earlyTrips.length && (
              <Button
                variant="text"
                label={t('allTrips', { count: activeTrips.length })}
                trailingIcon="chevron-forward"
                onPress={() => navigation.navigate('Day', { day })}
                className="-my-2.5"
              />
            )
          }
        />
      )}
      {earlyTrips.map((trip) => (
        <EarlyTripCard key={trip.id} trip={trip} conflict={range.conflictByTripId.get(trip.id)} />
      ))}
    </>
  );
}
