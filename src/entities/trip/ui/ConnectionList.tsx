import { clsx } from 'clsx';
import { Fragment } from 'react';
import { View } from 'react-native';

import { useFormatters, useTranslation } from '@/shared/i18n';
import { DAY_MS, toDayKey } from '@/shared/lib/time';
import { Card, Text, useIsLargeText } from '@/shared/ui';

import type { Connection } from '../model/connection';
import { compareByPickup, getEndAt, isEndGuessed, type TimedTrip } from '../model/interval';
import { ConnectionLine } from './ConnectionLine';
import { RouteText } from './RouteText';
import { useEndTimeFormatter } from './trip-formatters';

interface TripRowProps {
  trip: TimedTrip;
  isOnOtherDay?: boolean;
  /** Marks the trip that is being checked. */
  tag?: string;
}

function TripRow({ trip, isOnOtherDay, tag }: TripRowProps) {
  const { formatTime, formatDayRange } = useFormatters();
  const formatEndTime = useEndTimeFormatter();
  const isLargeText = useIsLargeText();
  const endAt = getEndAt(trip);
  // From 24 hours on, the two times alone read as a shorter trip.
  const isMultiDay = endAt - trip.pickupAt >= DAY_MS;
  return (
    <Card
      variant={tag ? 'tinted' : 'soft'}
      isFlush
      className={clsx('p-3', !isLargeText && 'flex-row items-center gap-3')}
    >
      <View>
        {(isOnOtherDay || isMultiDay) && (
          <Text variant="caption" color="muted">
            {formatDayRange(toDayKey(trip.pickupAt), toDayKey(isMultiDay ? endAt : trip.pickupAt))}
          </Text>
        )}
        <Text variant="callout" weight="bold" isTabular>
          {`${formatTime(trip.pickupAt)}${isEndGuessed(trip) ? ' – ' : '–'}${formatEndTime(trip)}`}
        </Text>
      </View>
      <RouteText trip={trip} variant="callout" className={clsx(!isLargeText && 'flex-1')} />
      {tag && (
        <Text variant="caption" weight="semibold" color="accent">
          {tag}
        </Text>
      )}
    </Card>
  );
}

interface ConnectionListProps {
  trip: TimedTrip;
  connections: readonly Connection[];
  isNew: boolean;
}

/**
 * `trip` between the trips before and after it, with the verdict of each connection. A trip that is not
 * adjacent shows only for a conflict, because its verdict would seem to be about the row next to it.
 */
export function ConnectionList({ trip, connections, isNew }: ConnectionListProps) {
  const { t } = useTranslation('trip');
  const incoming = connections
    .filter(({ later }) => later.id === trip.id)
    .sort((first, second) => compareByPickup(first.earlier, second.earlier))
    .filter(({ kind }, index, all) => kind !== null || index === all.length - 1);
  const outgoing = connections
    .filter(({ earlier }) => earlier.id === trip.id)
    .sort((first, second) => compareByPickup(first.later, second.later))
    .filter(({ kind }, index) => kind !== null || index === 0);
  const renderNeighbour = (neighbour: TimedTrip) => (
    <TripRow trip={neighbour} isOnOtherDay={toDayKey(neighbour.pickupAt) !== toDayKey(trip.pickupAt)} />
  );

  return (
    <View className="gap-2">
      {incoming.map((connection) => (
        <Fragment key={connection.earlier.id}>
          {renderNeighbour(connection.earlier)}
          <ConnectionLine connection={connection} variant="verdict" className="px-3.5" />
        </Fragment>
      ))}
      <TripRow trip={trip} tag={t(isNew ? 'newTrip' : 'thisTrip')} />
      {outgoing.map((connection) => (
        <Fragment key={connection.later.id}>
          <ConnectionLine connection={connection} variant="verdict" className="px-3.5" />
          {renderNeighbour(connection.later)}
        </Fragment>
      ))}
    </View>
  );
}
