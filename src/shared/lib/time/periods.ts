import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Day } from 'date-fns';

import { addDaysToKey, type DayKey, getDayStart, listDayKeys, toDayKey } from './day-key';

export function getMonthStart(day: DayKey): DayKey {
  return `${day.slice(0, 7)}-01`;
}

export function getMonthEnd(day: DayKey): DayKey {
  return toDayKey(endOfMonth(getDayStart(day)));
}

export function addMonthsToKey(day: DayKey, monthCount: number): DayKey {
  return toDayKey(addMonths(getDayStart(day), monthCount));
}

/** The seven days of the week that contains `day`. `weekStartsOn` is 0 for Sunday. */
export function listWeekDays(day: DayKey, weekStartsOn: Day): DayKey[] {
  const firstDay = toDayKey(startOfWeek(getDayStart(day), { weekStartsOn }));
  return listDayKeys(firstDay, addDaysToKey(firstDay, 6));
}
