import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useDeviceServices } from '@/shared/device';
import { useFormatters } from '@/shared/i18n';
import { listWeekDays, useToday, type DayKey } from '@/shared/lib/time';
import { Card, SwipeArea, Text } from '@/shared/ui';

import type { MonthOverview } from '../model/month-overview';
import { DayCell } from './DayCell';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthGridProps {
  month: DayKey;
  selectedDay: DayKey;
  overview: MonthOverview | null;
  onSelectDay: (day: DayKey) => void;
  onSwipe: (monthCount: number) => void;
}

// Calendar passes only its own marking type to dayComponent.
const GridContext = createContext<MonthGridProps | null>(null);

function GridDay({ date }: { date?: DateData }) {
  const grid = useContext(GridContext);
  const today = useToday();
  if (!grid || !date) return null;
  return (
    <DayCell
      day={date.dateString}
      today={today}
      marks={grid.overview?.marksByDay.get(date.dateString)}
      isSelected={date.dateString === grid.selectedDay}
      isLoading={grid.overview === null}
      onSelect={grid.onSelectDay}
    />
  );
}

function WeekdayRow() {
  const { formatWeekday } = useFormatters();
  const { weekStartsOn } = useDeviceServices().getLocale();
  return (
    <View aria-hidden className="flex-row pb-1.5">
      {listWeekDays(useToday(), weekStartsOn).map((day) => (
        <Text
          key={day}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {formatWeekday(day)}
        </Text>
      ))}
    </View>
  );
}

export function MonthGrid(props: MonthGridProps) {
  const { formatMonth } = useFormatters();
  const { weekStartsOn } = useDeviceServices().getLocale();
  // Calendar's own swipe handler also claims vertical drags, which would stop the page from scrolling.
  return (
    <SwipeArea onSwipe={props.onSwipe}>
      <Card isFlush role="radiogroup" aria-label={formatMonth(props.month)} className="px-1 pb-1.5 pt-3">
        <GridContext value={props}>
          <Calendar
            // `current` is read only on mount.
            key={props.month}
            current={props.month}
            firstDay={weekStartsOn}
            hideExtraDays
            theme={CALENDAR_THEME}
            customHeader={WeekdayRow}
            dayComponent={GridDay}
          />
        </GridContext>
      </Card>
    </SwipeArea>
  );
}
