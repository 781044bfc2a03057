import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { getDelayTolerance, type ScheduleRange } from '@/entities/trip';
import { useSchedule } from '@/features/schedule';
import { getDayRange, HOUR_MS, type DayKey, type TimeRange } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';

import { layOutTrips, type TripBlock } from '../model/timeline-blocks';
import { listDrives, listFreeWindows, suggestPickupAt } from '../model/timeline-gaps';
import { FreeWindow, TimelineDrive } from './TimelineGaps';
import { HourLine, LABEL_WIDTH, NowLine } from './TimelineLines';
import { TimelineTrip } from './TimelineTrip';

const HOUR_HEIGHT = 66;
const MAX_FONT_SCALE = 2;

/** Elapsed hours, so a day on which the clocks change skips or repeats a label. */
function listHours({ start, end }: TimeRange): number[] {
  return Array.from(
    { length: Math.floor((end - start) / HOUR_MS) + 1 },
    (_, index) => start + index * HOUR_MS,
  );
}

function getColumnStyle({ column, columnCount }: TripBlock): ViewStyle {
  return { left: `${(100 * column) / columnCount}%`, width: `${100 / columnCount}%` };
}

export function Timeline({ dayKey, range }: { dayKey: DayKey; range: ScheduleRange }) {
  const navigation = useAppNavigation();
  const schedule = useSchedule();
  const scrollRef = useRef<ScrollView>(null);
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const { now, bufferMin } = schedule;
  const day = getDayRange(dayKey);
  const blocks = layOutTrips(range.trips, day);
  const isToday = day.start <= now && now < day.end;

  const getOffset = (instant: number) => ((instant - day.start) / HOUR_MS) * HOUR_HEIGHT * scale;
  const getPosition = ({ start, end }: TimeRange): ViewStyle => ({
    position: 'absolute',
    top: getOffset(start),
    height: getOffset(end) - getOffset(start),
    width: '100%',
  });

  function scrollToFirstRelevantHour(): void {
    const focusAt = isToday ? now : (blocks[0]?.start ?? day.start);
    scrollRef.current?.scrollTo({ y: Math.max(getOffset(focusAt - HOUR_MS), 0), animated: false });
  }

  function checkWindow(window: TimeRange): void {
    const pickupAt = window.start === day.start ? undefined : suggestPickupAt(window, bufferMin);
    navigation.navigate('FitCheck', { day: dayKey, pickupAt });
  }

  // One list in time order, which is the order that a screen reader follows.
  const items = [
    ...listFreeWindows({ day, range, bufferMin, now }).map((window) => ({
      key: `free-${window.end}`,
      start: window.start,
      style: getPosition(window),
      element: <FreeWindow window={window} day={day} onPress={() => checkWindow(window)} />,
    })),
    ...listDrives({ day, range, bufferMin, now }).map((drive) => ({
      key: `drive-${drive.connection.later.id}`,
      start: drive.start,
      style: getPosition(drive),
      element: <TimelineDrive drive={drive} />,
    })),
    ...blocks.map((block) => ({
      key: block.trip.id,
      start: block.start,
      style: { ...getPosition(block), ...getColumnStyle(block), zIndex: 1 },
      element: (
        <TimelineTrip
          block={block}
          conflict={range.conflictByTripId.get(block.trip.id)}
          tolerance={getDelayTolerance(block.trip, range.connections)}
        />
      ),
    })),
  ].sort((first, second) => first.start - second.start);

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToFirstRelevantHour}
      contentContainerClassName="pt-4"
    >
      <View style={{ height: getOffset(day.end + HOUR_MS) }}>
        {listHours(day).map((hour) => (
          <HourLine key={hour} instant={hour} top={getOffset(hour)} scale={scale} />
        ))}
        <View className="mr-4 flex-1" style={{ marginLeft: LABEL_WIDTH * scale }}>
          {items.map(({ key, style, element }) => (
            <View key={key} style={style}>
              {element}
            </View>
          ))}
        </View>
        {isToday && <NowLine instant={now} top={getOffset(now)} scale={scale} />}
      </View>
    </ScrollView>
  );
}
