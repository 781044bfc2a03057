export {
  addDaysToKey,
  combineDayAndTime,
  type DayKey,
  getDayRange,
  getDayStart,
  getMinuteOfDay,
  listDayKeys,
  type TimeRange,
  toDayKey,
} from './day-key';
export { addMonthsToKey, getMonthEnd, getMonthStart, listWeekDays } from './periods';
export { shiftInstant } from './shift-instant';
export { DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS, SECOND_MS } from './units';
export { useDebouncedValue } from './useDebouncedValue';
export { useNow, useToday } from './useNow';
