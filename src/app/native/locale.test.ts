import { getLocales } from 'expo-localization';

import { getLocale } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ firstWeekday: 2, timeZone: 'Asia/Taipei' }],
}));

const TAIWAN_LOCALE = { languageTag: 'zh-Hant-TW', regionCode: 'TW', currencyCode: 'TWD' };

it('returns the preferred locale, with Monday as weekday 1', () => {
  jest.mocked(getLocales).mockReturnValue([TAIWAN_LOCALE] as never);
  expect(getLocale()).toEqual({ ...TAIWAN_LOCALE, weekStartsOn: 1, timeZone: 'Asia/Taipei' });
});

it("takes the system's region when the app's language has none", () => {
  const appLocale = { languageTag: 'en', regionCode: null, currencyCode: null };
  jest.mocked(getLocales).mockReturnValue([appLocale, TAIWAN_LOCALE] as never);
  expect(getLocale()).toMatchObject({ languageTag: 'en', regionCode: 'TW', currencyCode: 'TWD' });
});
