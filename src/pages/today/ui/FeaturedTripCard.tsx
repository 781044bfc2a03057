import { clsx } from 'clsx';
import { View } from 'react-native';

import { usePassenger } from '@/entities/passenger';
import { useEndTimeFormatter, type TimedTrip, type Trip } from '@/entities/trip';
import { useTripContact } from '@/features/trip-contact';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useNow } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, Button, HeroCard, Pressable, Text, useIsLargeText } from '@/shared/ui';

import { useLeaveByAt } from '../model/useLeaveByAt';

interface FeaturedTripProps {
  trip: TimedTrip;
  /** Today's trips that are not cancelled. */
  dayTrips: readonly Trip[];
  onComplete: () => Promise<void>;
}

function FlightBadge({ trip: { flightNo, flightAt, direction } }: { trip: Trip }) {
  const { t } = useTranslation('today');
  const { formatTime } = useFormatters();
  if (!flightNo) return null;
  const label =
    flightAt === null
      ? flightNo
      : t(direction === 'to_airport' ? 'departs' : 'lands', { flight: flightNo, time: formatTime(flightAt) });
  return <Badge tone="hero" icon="airplane" label={label} />;
}

function TripSummary({ trip, dayTrips }: Omit<FeaturedTripProps, 'onComplete'>) {
  const { t } = useTranslation(['today', 'trip']);
  const { formatTime, formatCountdown } = useFormatters();
  const formatEndTime = useEndTimeFormatter();
  const now = useNow();
  const passenger = usePassenger(trip.passengerId);
  const leaveByAt = useLeaveByAt(trip);
  const isInProgress = trip.status === 'in_progress';
  const position = dayTrips.indexOf(trip) + 1;
  const origin = trip.originText ?? t('trip:unknownOrigin');
  const destination = trip.destText ?? t('trip:unknownDestination');

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="label" color="hero-muted">
          {joinParts([
            isInProgress ? t('trip:status.in_progress') : t('nextPickup'),
            position > 0 && dayTrips.length > 1 && t('position', { position, total: dayTrips.length }),
            trip.status === 'pending' && t('trip:status.pending'),
          ])}
        </Text>
        <FlightBadge trip={trip} />
      </View>
      <View className="mt-1.5 flex-row flex-wrap items-baseline gap-x-2.5">
        <Text variant="display" color="on-hero">
          {isInProgress ? formatEndTime(trip) : formatTime(trip.pickupAt)}
        </Text>
        <Text variant="button" color="hero-accent">
          {isInProgress ? t('dropoff') : formatCountdown(trip.pickupAt, now)}
        </Text>
      </View>
      <Text variant="subheading" color="on-hero" numberOfLines={2} className="mt-1">
        {isInProgress ? destination : origin}
      </Text>
      <Text variant="callout" color="hero-muted" numberOfLines={2}>
        {joinParts([
          isInProgress ? t('fromOrigin', { place: origin }) : t('toDestination', { place: destination }),
          passenger?.name,
          trip.paxCount !== null && t('trip:paxCount', { count: trip.paxCount }),
        ])}
      </Text>
      {leaveByAt !== null && (
        <Text variant="label" color="hero-accent" className="mt-1.5">
          {t('leaveByTitle', { time: formatTime(leaveByAt) })}
        </Text>
      )}
    </>
  );
}

/** The trip in progress or the next pick-up, with the actions that it needs on the road. */
export function FeaturedTripCard({ trip, dayTrips, onComplete }: FeaturedTripProps) {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const contact = useTripContact(trip);
  const isLargeText = useIsLargeText();
  const secondary = {
    variant: 'heroSecondary',
    size: 'small',
    className: clsx(isLargeText && 'grow'),
  } as const;

  return (
    <HeroCard testID="featured-trip" className="gap-3">
      <Pressable onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}>
        <TripSummary trip={trip} dayTrips={dayTrips} />
      </Pressable>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="heroPrimary"
          size="small"
          icon="navigate"
          label={t('navigate')}
          isDisabled={!contact.canNavigate}
          onPress={contact.startNavigation}
          className="grow"
        />
        {contact.hasPhone && (
          <Button {...secondary} icon="call" label={t('call')} onPress={contact.callPassenger} />
        )}
        {trip.status === 'in_progress' ? (
          <Button {...secondary} icon="flag" label={t('complete')} onPress={onComplete} />
        ) : (
          <Button
            {...secondary}
            icon="tablet-landscape"
            label={t('sign')}
            onPress={() => navigation.navigate('PickupSign', { tripId: trip.id })}
          />
        )}
      </View>
      {contact.contactSheets}
    </HeroCard>
  );
}
