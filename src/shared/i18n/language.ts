export const LANGUAGES = ['en', 'zh-TW'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that it is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', 'zh-TW': '繁體中文' };

/** Maps a BCP 47 tag from the device to the closest supported language. */
export function resolveLanguage(languageTag: string): Language {
  return /^(zh|yue)\b/i.test(languageTag) ? 'zh-TW' : 'en';
}
