import { getLocale } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'zh-Hant-TW', regionCode: 'TW', currencyCode: 'TWD' }],
  getCalendars: () => [{ firstWeekday: 2, timeZone: 'Asia/Taipei' }],
}));

it('returns the preferred locale, with Monday as weekday 1', () => {
  expect(getLocale()).toEqual({
    languageTag: 'zh-Hant-TW',
    regionCode: 'TW',
    currencyCode: 'TWD',
    weekStartsOn: 1,
    timeZone: 'Asia/Taipei',
  });
});
