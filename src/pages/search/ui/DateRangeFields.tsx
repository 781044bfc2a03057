import { useFormatters, useTranslation } from '@/shared/i18n';
import { addMonthsToKey, getMonthEnd, getMonthStart, useToday, type DayKey } from '@/shared/lib/time';
import { Chip, ChipRow, DateField } from '@/shared/ui';

import type { SearchFilters } from '../model/search-trips';

const MONTH_OFFSETS = [0, -1];

type DateRange = Pick<SearchFilters, 'firstDay' | 'lastDay'>;

interface DateRangeProps {
  range: DateRange;
  onChange: (update: Partial<DateRange>) => void;
}

/** Tapping the selected month clears the range. */
function RecentMonthChips({ range, onChange }: DateRangeProps) {
  const { formatMonth } = useFormatters();
  const currentMonth = getMonthStart(useToday());
  return (
    <ChipRow isWrapping>
      {MONTH_OFFSETS.map((offset) => {
        const firstDay = addMonthsToKey(currentMonth, offset);
        const lastDay = getMonthEnd(firstDay);
        const isSelected = firstDay === range.firstDay && lastDay === range.lastDay;
        return (
          <Chip
            key={firstDay}
            label={formatMonth(firstDay)}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? { firstDay: null, lastDay: null } : { firstDay, lastDay })}
          />
        );
      })}
    </ChipRow>
  );
}

export function DateRangeFields({ range, onChange }: DateRangeProps) {
  const { t } = useTranslation('search');
  const { firstDay, lastDay } = range;
  // The other end follows, so that the range is never reversed.
  const setFirstDay = (day: DayKey) =>
    onChange({ firstDay: day, lastDay: lastDay && lastDay < day ? day : lastDay });
  const setLastDay = (day: DayKey) =>
    onChange({ lastDay: day, firstDay: firstDay && firstDay > day ? day : firstDay });
  return (
    <>
      <RecentMonthChips range={range} onChange={onChange} />
      <DateField
        label={t('firstDay')}
        value={firstDay}
        onChange={setFirstDay}
        onClear={() => onChange({ firstDay: null })}
      />
      <DateField
        label={t('lastDay')}
        value={lastDay}
        initialValue={firstDay}
        onChange={setLastDay}
        onClear={() => onChange({ lastDay: null })}
      />
    </>
  );
}
