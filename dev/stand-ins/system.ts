import type { AppLifecycle, DeviceLocale, Network } from '@/shared/device';

const CURRENCY_BY_REGION: Record<string, string> = { TW: 'TWD', US: 'USD', GB: 'GBP', JP: 'JPY', HK: 'HKD' };

/** A browser reports no currency and its language says little about the region, so Taiwan is the default. */
export function getBrowserLocale(): DeviceLocale {
  const regionCode = localStorage.getItem('stand-in:region') ?? 'TW';
  return {
    languageTag: navigator.language,
    regionCode,
    currencyCode: CURRENCY_BY_REGION[regionCode] ?? null,
    weekStartsOn: 0,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

export const browserNetwork: Network = {
  subscribe(listener) {
    const handleChange = () => listener(navigator.onLine);
    window.addEventListener('online', handleChange);
    window.addEventListener('offline', handleChange);
    return () => {
      window.removeEventListener('online', handleChange);
      window.removeEventListener('offline', handleChange);
    };
  },
};

export const browserAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    const handleChange = () => listener(document.hidden ? 'background' : 'foreground');
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};
