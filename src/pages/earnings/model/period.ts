import type { Weekday } from '@/shared/device';
import {
  addDaysToKey,
  getMonthEnd,
  getMonthStart,
  listDayKeys,
  listWeekDays,
  type DayKey,
} from '@/shared/lib/time';

export type PeriodKind = 'week' | 'month';

export interface DayRange {
  firstDay: DayKey;
  lastDay: DayKey;
}

export function getPeriod(kind: PeriodKind, day: DayKey, weekStartsOn: Weekday): DayRange {
  if (kind === 'month') return { firstDay: getMonthStart(day), lastDay: getMonthEnd(day) };
  const firstDay = listWeekDays(day, weekStartsOn)[0]!;
  return { firstDay, lastDay: addDaysToKey(firstDay, 6) };
}

/** The period before `period`. While `period` is under way, only as many days as have begun in it. */
export function getComparisonPeriod(
  kind: PeriodKind,
  period: DayRange,
  today: DayKey,
  weekStartsOn: Weekday,
): DayRange {
  const previous = getPeriod(kind, addDaysToKey(period.firstDay, -1), weekStartsOn);
  if (today >= period.lastDay) return previous;
  const lastDay = addDaysToKey(previous.firstDay, listDayKeys(period.firstDay, today).length - 1);
  return lastDay < previous.lastDay ? { ...previous, lastDay } : previous;
}
