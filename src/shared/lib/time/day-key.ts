/** A calendar day in the device time zone, as yyyy-MM-dd. Keys sort chronologically. */
export type DayKey = string;

/** Epoch milliseconds; start is inclusive and end is exclusive. */
export type TimeRange = { start: number; end: number };

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

function createLocalDate(day: DayKey, dayOffset: number, minuteOfDay: number): Date {
  const year = Number(day.slice(0, 4));
  const monthIndex = Number(day.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(day.slice(8, 10)) + dayOffset, 0, minuteOfDay);
}

/** Runs once per trip when indexing, so it avoids the pattern parsing of date-fns `format`. */
export function toDayKey(instant: number | Date): DayKey {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

export function getDayStart(day: DayKey): number {
  return createLocalDate(day, 0, 0).getTime();
}

export function addDaysToKey(day: DayKey, dayCount: number): DayKey {
  return toDayKey(createLocalDate(day, dayCount, 0));
}

/** The instants from the start of firstDay to the end of lastDay. */
export function getDayRange(firstDay: DayKey, lastDay: DayKey = firstDay): TimeRange {
  return { start: getDayStart(firstDay), end: createLocalDate(lastDay, 1, 0).getTime() };
}

/** Every day from firstDay to lastDay, both inclusive. */
export function listDayKeys(firstDay: DayKey, lastDay: DayKey): DayKey[] {
  const days: DayKey[] = [];
  for (let day = firstDay; day <= lastDay; day = addDaysToKey(day, 1)) days.push(day);
  return days;
}

/** The wall-clock time of an instant, from 0 (00:00) to 1439 (23:59). */
export function getMinuteOfDay(instant: number): number {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

export function combineDayAndTime(day: DayKey, minuteOfDay: number): number {
  return createLocalDate(day, 0, minuteOfDay).getTime();
}
