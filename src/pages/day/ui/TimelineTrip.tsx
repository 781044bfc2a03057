import { clsx } from 'clsx';
import { View } from 'react-native';

import { usePassenger } from '@/entities/passenger';
import {
  CONFLICT_STYLES,
  getEndAt,
  isTripOver,
  listMissingFields,
  useEndTimeFormatter,
  useToleranceFormatter,
  type ConflictKind,
  type DelayTolerance,
} from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { HOUR_MS, toDayKey, useNow } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Icon, Pressable, Text, TONE_BACKGROUNDS, TONE_COLORS, type Tone } from '@/shared/ui';

import type { TripBlock } from '../model/timeline-blocks';

/** From this length a block has room for four lines, and its end may be off screen. */
const TALL_BLOCK_MS = 1.5 * HOUR_MS;

interface TimelineTripProps {
  block: TripBlock;
  conflict: ConflictKind | undefined;
  tolerance: DelayTolerance | null;
}

function useBlockText({ block: { trip, start, end }, conflict, tolerance }: TimelineTripProps) {
  const { t } = useTranslation(['calendar', 'trip']);
  const { formatTime, formatShortDay, formatDayTime } = useFormatters();
  const formatEndTime = useEndTimeFormatter();
  const formatTolerance = useToleranceFormatter();
  const passenger = usePassenger(trip.passengerId);
  const [missingField] = listMissingFields(trip, passenger?.phone ?? null);
  const isContinued = trip.pickupAt < start;
  const endsOnOtherDay = toDayKey(getEndAt(trip)) !== toDayKey(start);
  const isEndShown = isContinued || endsOnOtherDay || end - start >= TALL_BLOCK_MS;
  const origin = joinParts([
    trip.direction === 'charter' && t('trip:direction.charter'),
    trip.originText ?? t('trip:unknownOrigin'),
  ]);

  return {
    departure: isContinued
      ? joinParts([t('day.since', { day: formatShortDay(trip.pickupAt) }), origin])
      : `${formatTime(trip.pickupAt)} ${origin}`,
    arrival: `→ ${trip.destText ?? t('trip:unknownDestination')}`,
    detail: joinParts([
      conflict && t(`trip:conflict.${conflict}`),
      trip.status === 'pending' && t('trip:status.pending'),
      trip.flightNo ?? passenger?.name,
      tolerance && tolerance.toleranceMin >= 0 && formatTolerance(tolerance),
      missingField && t(`trip:missing.${missingField}`),
      !tolerance && trip.paxCount !== null && t('trip:paxCount', { count: trip.paxCount }),
      isEndShown &&
        t('day.until', { time: endsOnOtherDay ? formatDayTime(getEndAt(trip)) : formatEndTime(trip) }),
    ]),
  };
}

export function TimelineTrip(props: TimelineTripProps) {
  const { block, conflict } = props;
  const navigation = useAppNavigation();
  const { departure, arrival, detail } = useBlockText(props);
  const restingTone: Tone = isTripOver(block.trip, useNow()) ? 'neutral' : 'accent';
  const tone = conflict ? CONFLICT_STYLES[conflict].tone : restingTone;
  const durationMs = block.end - block.start;
  const hasTwoTitleLines = durationMs >= HOUR_MS;
  const isTitleLineShared = !hasTwoTitleLines && block.columnCount === 1;
  const titleProps = {
    variant: 'label',
    color: tone === 'neutral' ? 'secondary' : TONE_COLORS[tone],
    numberOfLines: 1,
  } as const;

  return (
    <Pressable
      testID="timeline-trip"
      onPress={() => navigation.push('TripDetail', { tripId: block.trip.id })}
      className={clsx(
        'flex-1 overflow-hidden rounded-[10px] border border-canvas px-2.5 py-1',
        TONE_BACKGROUNDS[tone],
      )}
    >
      <View className="flex-row gap-1">
        <View className={clsx('flex-1 flex-row gap-x-1', hasTwoTitleLines && 'flex-wrap')}>
          {/* A shared line leaves a third to the destination, so that a long origin cannot hide it. */}
          <Text {...titleProps} className={isTitleLineShared ? 'max-w-[68%] shrink-0' : 'max-w-full'}>
            {departure}
          </Text>
          {(hasTwoTitleLines || isTitleLineShared) && (
            <Text {...titleProps} className="max-w-full shrink">
              {arrival}
            </Text>
          )}
        </View>
        {conflict && <Icon name={CONFLICT_STYLES[conflict].icon} size={15} color={TONE_COLORS[tone]} />}
      </View>
      <Text variant="caption" color="secondary" numberOfLines={durationMs >= TALL_BLOCK_MS ? 2 : 1}>
        {detail}
      </Text>
    </Pressable>
  );
}
