import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale, Weekday } from '@/shared/device';

export function getLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ firstWeekday, timeZone }] = getCalendars();
  return {
    languageTag,
    regionCode,
    currencyCode,
    // expo-localization numbers Sunday as 1.
    weekStartsOn: ((firstWeekday ?? 1) - 1) as Weekday,
    timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
