import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { useFormatters, useTranslation } from '@/shared/i18n';
import { addMonthsToKey, getMonthStart, useToday, type DayKey } from '@/shared/lib/time';
import { Button, PeriodStepper, Pressable, Sheet, Text } from '@/shared/ui';

const MONTHS_PER_YEAR = 12;

interface MonthPickerProps {
  month: DayKey;
  onSelect: (month: DayKey) => void;
}

function MonthPicker({ month: selectedMonth, onSelect }: MonthPickerProps) {
  const { t } = useTranslation('calendar');
  const { formatMonth, formatShortMonth } = useFormatters();
  const currentMonth = getMonthStart(useToday());
  const [year, setYear] = useState(Number(selectedMonth.slice(0, 4)));
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonthsToKey(`${year}-01-01`, index),
  );

  return (
    <>
      <PeriodStepper
        title={String(year)}
        previousLabel={t('previousYear')}
        nextLabel={t('nextYear')}
        onPrevious={() => setYear(year - 1)}
        onNext={() => setYear(year + 1)}
      />
      <View className="-m-1 flex-row flex-wrap">
        {months.map((month) => {
          const isSelected = month === selectedMonth;
          const isCurrent = month === currentMonth;
          return (
            <Pressable
              key={month}
              aria-label={formatMonth(month)}
              onPress={() => onSelect(month)}
              className="w-1/4 p-1"
            >
              <View
                className={clsx(
                  'min-h-12 items-center justify-center rounded-control',
                  isSelected ? 'bg-primary' : isCurrent ? 'bg-accent-tint' : 'bg-soft',
                )}
              >
                <Text weight="semibold" color={isSelected ? 'canvas' : isCurrent ? 'accent' : 'primary'}>
                  {formatShortMonth(month)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <Button variant="secondary" label={t('goToToday')} onPress={() => onSelect(currentMonth)} />
    </>
  );
}

export function MonthSheet({
  isOpen,
  onClose,
  ...picker
}: MonthPickerProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('calendar');
  return (
    <Sheet title={t('chooseMonth')} isOpen={isOpen} onClose={onClose}>
      <MonthPicker {...picker} />
    </Sheet>
  );
}
