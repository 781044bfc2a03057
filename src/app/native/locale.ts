import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale, Weekday } from '@/shared/device';

export function getLocale(): DeviceLocale {
  const locales = getLocales();
  // A language chosen for this app in Android's Settings can lack a region; the system's locales follow it.
  const { regionCode, currencyCode } = locales.find((locale) => locale.regionCode) ?? locales[0];
  const [{ firstWeekday, timeZone }] = getCalendars();
  return {
    languageTag: locales[0].languageTag,
    regionCode,
    currencyCode,
    // expo-localization numbers Sunday as 1.
    weekStartsOn: ((firstWeekday ?? 1) - 1) as Weekday,
    timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
