import { MINUTE_MS } from '@/shared/lib/time';

import { createDateFormatters } from './date-formatters';
import { i18n, useLanguage } from './i18n';
import { type Language, resolveLanguage } from './language';

const MINUTES_PER_DAY = 24 * 60;
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

function createFormatters(language: Language) {
  const t = i18n.getFixedT(language, 'format');

  function formatDuration(durationMin: number): string {
    const totalMin = Math.round(Math.abs(durationMin));
    const days = Math.floor(totalMin / MINUTES_PER_DAY);
    const hours = Math.floor((totalMin % MINUTES_PER_DAY) / 60);
    const minutes = totalMin % 60;
    const parts: string[] = [];
    if (days > 0) parts.push(t('days', { value: days }));
    if (hours > 0) parts.push(t('hours', { value: hours }));
    if (days === 0 && (minutes > 0 || hours === 0)) parts.push(t('minutes', { value: minutes }));
    return parts.join(' ');
  }

  function formatCountdown(target: number, now: number): string {
    const remainingMin = Math.floor(target / MINUTE_MS) - Math.floor(now / MINUTE_MS);
    if (remainingMin === 0) return t('now');
    return t(remainingMin > 0 ? 'future' : 'past', { duration: formatDuration(remainingMin) });
  }

  return {
    ...createDateFormatters(language),
    /** "3 h 10 min"; from 24 hours on, "2 d 3 h". The sign of durationMin is ignored. */
    formatDuration,
    /** "in 42 min", "now" or "5 min ago" */
    formatCountdown,
    /** "1,234.5" */
    formatNumber: (value: number) => numberFormat.format(value),
    /** "46 km"; below 10 km, "4.5 km". */
    formatKm: (km: number) => t('km', { value: numberFormat.format(km < 10 ? km : Math.round(km)) }),
  };
}

type Formatters = ReturnType<typeof createFormatters>;

const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  'zh-TW': createFormatters('zh-TW'),
};

/** For code outside components, such as notification text. Defaults to the current language. */
export function getFormatters(language: Language = resolveLanguage(i18n.language)): Formatters {
  return FORMATTERS[language];
}

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
