import { i18n, resolveLanguage } from '.';
import * as namespaces from './namespaces';

function listPlaceholders(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) => {
    const path = prefix + key.replace(/_(one|other)$/, '');
    if (typeof value !== 'string') return listPlaceholders(value, `${path}.`);
    return (value.match(/{{(?!count}})\w+/g) ?? []).map((placeholder) => path + placeholder);
  });
}

it.each(Object.entries(namespaces))('%s has the same placeholders in both languages', (_name, namespace) => {
  expect(new Set(listPlaceholders(namespace['zh-TW']))).toEqual(new Set(listPlaceholders(namespace.en)));
});

it.each([
  ['zh-Hant-TW', 'zh-TW'],
  ['zh-HK', 'zh-TW'],
  ['ja-JP', 'en'],
])('resolves %s to %s', (languageTag, expected) => {
  expect(resolveLanguage(languageTag)).toBe(expected);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeEach(() => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['en', 1, '1 trip'],
    ['en', 2, '2 trips'],
    ['zh-TW', 1, '1 趟'],
    ['zh-TW', 2, '2 趟'],
  ])('pluralizes %s for count %d', (language, count, expected) => {
    expect(i18n.getFixedT(language)('tripCount', { count })).toBe(expected);
  });
});
