import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhTW } from 'date-fns/locale/zh-TW';

import { type DayKey, getDayStart, getMinuteOfDay } from '@/shared/lib/time';

import type { Language } from './language';

/** Epoch milliseconds or a day. */
type DateInput = number | DayKey;

const DATE_FORMATS = {
  en: {
    locale: enUS,
    day: 'EEE d MMM',
    dayWithYear: 'EEE d MMM yyyy',
    shortDay: 'd MMM',
    shortDayWithYear: 'd MMM yyyy',
    month: 'MMMM yyyy',
    shortMonth: 'MMM',
  },
  'zh-TW': {
    locale: zhTW,
    day: 'M月d日 EEE',
    dayWithYear: 'yyyy年M月d日 EEE',
    shortDay: 'M月d日',
    shortDayWithYear: 'yyyy年M月d日',
    month: 'yyyy年M月',
    shortMonth: 'M月',
  },
};

function toDate(input: DateInput): Date {
  return new Date(typeof input === 'string' ? getDayStart(input) : input);
}

function isCurrentYear(input: DateInput): boolean {
  return toDate(input).getFullYear() === new Date().getFullYear();
}

function formatMinuteOfDay(minuteOfDay: number): string {
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  return `${hours}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

function formatTime(instant: number): string {
  return formatMinuteOfDay(getMinuteOfDay(instant));
}

export function createDateFormatters(language: Language) {
  const { locale, ...patterns } = DATE_FORMATS[language];
  const formatDate = (input: DateInput, pattern: string) => format(toDate(input), pattern, { locale });
  const formatDay = (input: DateInput) =>
    formatDate(input, isCurrentYear(input) ? patterns.day : patterns.dayWithYear);
  const formatShortDay = (input: DateInput) =>
    formatDate(input, isCurrentYear(input) ? patterns.shortDay : patterns.shortDayWithYear);

  function formatDayRange(firstDay: DayKey, lastDay: DayKey): string {
    if (firstDay === lastDay) return formatShortDay(firstDay);
    if (firstDay.slice(0, 7) !== lastDay.slice(0, 7)) {
      return `${formatShortDay(firstDay)} – ${formatShortDay(lastDay)}`;
    }
    return language === 'en'
      ? `${formatDate(firstDay, 'd')}–${formatShortDay(lastDay)}`
      : `${formatShortDay(firstDay)}–${formatDate(lastDay, 'd日')}`;
  }

  return {
    /** "08:30" */
    formatTime,
    /** 510 becomes "08:30". */
    formatMinuteOfDay,
    /** "08:30–09:20" */
    formatTimeRange: (start: number, end: number) => `${formatTime(start)}–${formatTime(end)}`,
    /** "Fri 15 Jan", with the year when it is not the current one. */
    formatDay,
    /** "15 Jan", with the year when it is not the current one. */
    formatShortDay,
    /** "Fri 15 Jan · 08:30" */
    formatDayTime: (instant: number) => `${formatDay(instant)} · ${formatTime(instant)}`,
    /** "3–9 Jan" */
    formatDayRange,
    /** "January 2027" */
    formatMonth: (input: DateInput) => formatDate(input, patterns.month),
    /** "Jan" */
    formatShortMonth: (input: DateInput) => formatDate(input, patterns.shortMonth),
    /** "Fri" */
    formatWeekday: (input: DateInput) => formatDate(input, 'EEE'),
    /** "F" */
    formatNarrowWeekday: (input: DateInput) => formatDate(input, 'EEEEE'),
  };
}
