import { clsx } from 'clsx';
import { View } from 'react-native';

import { isScheduled, useTripIndex } from '@/entities/trip';
import { useDeviceServices } from '@/shared/device';
import { useFormatters } from '@/shared/i18n';
import {
  addDaysToKey,
  type DayKey,
  DAYS_PER_WEEK,
  getDayRange,
  listWeekDays,
  useToday,
} from '@/shared/lib/time';
import { DayNumber, Pressable, SwipeArea, Text } from '@/shared/ui';

interface WeekStripProps {
  selectedDay: DayKey;
  onSelect: (day: DayKey) => void;
}

export function WeekStrip({ selectedDay, onSelect }: WeekStripProps) {
  const { formatDay, formatNarrowWeekday } = useFormatters();
  const { weekStartsOn } = useDeviceServices().getLocale();
  const today = useToday();
  const index = useTripIndex();

  function hasTrips(day: DayKey): boolean {
    const { start, end } = getDayRange(day);
    return index.listBetween(start, end).some(isScheduled);
  }

  return (
    <SwipeArea onSwipe={(step) => onSelect(addDaysToKey(selectedDay, step * DAYS_PER_WEEK))}>
      <View className="flex-row px-4">
        {listWeekDays(selectedDay, weekStartsOn).map((day) => (
          <Pressable
            key={day}
            role="radio"
            aria-label={formatDay(day)}
            aria-checked={day === selectedDay}
            onPress={() => onSelect(day)}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-1"
          >
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
              {formatNarrowWeekday(day)}
            </Text>
            <DayNumber day={day} today={today} isSelected={day === selectedDay} />
            <View className={clsx('h-1 w-1 rounded-full', hasTrips(day) ? 'bg-muted' : 'bg-transparent')} />
          </Pressable>
        ))}
      </View>
    </SwipeArea>
  );
}
