import { useState } from 'react';
import { View } from 'react-native';

import { TRIP_STATUSES } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { addMonthsToKey, getMonthStart, useToday, type DayKey } from '@/shared/lib/time';
import { Chip, ChipRow, FloatingButton, Screen } from '@/shared/ui';

import type { StatusFilter } from '../model/status-filter';
import { useMonthOverview } from '../model/useMonthOverview';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthSheet } from './MonthSheet';
import { SelectedDay } from './SelectedDay';

const FILTERS: StatusFilter[] = ['all', ...TRIP_STATUSES];

export function CalendarPage() {
  const { t } = useTranslation(['calendar', 'common', 'trip']);
  const today = useToday();
  // Null follows the current day past midnight.
  const [chosenDay, setChosenDay] = useState<DayKey | null>(null);
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const selectedDay = chosenDay ?? today;
  const month = getMonthStart(selectedDay);
  const currentMonth = getMonthStart(today);
  const overview = useMonthOverview(month, filter);

  function showMonth(firstDay: DayKey): void {
    setChosenDay(firstDay === currentMonth ? null : firstDay);
    setIsMonthSheetOpen(false);
  }

  const stepMonth = (monthCount: number) => showMonth(addMonthsToKey(month, monthCount));

  return (
    <Screen
      header={
        <MonthHeader
          month={month}
          overview={overview}
          onPressTitle={() => setIsMonthSheetOpen(true)}
          onStep={stepMonth}
        />
      }
      floatingButton={
        month !== currentMonth && (
          <FloatingButton
            icon="today-outline"
            label={t('goToToday')}
            onPress={() => showMonth(currentMonth)}
          />
        )
      }
    >
      <View className="-my-1">
        <ChipRow>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={value === 'all' ? t('common:all') : t(`trip:status.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </View>
      <MonthGrid
        month={month}
        selectedDay={selectedDay}
        overview={overview}
        onSelectDay={setChosenDay}
        onSwipe={stepMonth}
      />
      <SelectedDay day={selectedDay} filter={filter} onClearFilter={() => setFilter('all')} />
      <MonthSheet
        isOpen={isMonthSheetOpen}
        month={month}
        onSelect={showMonth}
        onClose={() => setIsMonthSheetOpen(false)}
      />
    </Screen>
  );
}
