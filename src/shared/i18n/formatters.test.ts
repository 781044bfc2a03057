import fc from 'fast-check';

import { MINUTE_MS } from '@/shared/lib/time';

import { getFormatters } from '.';

const english = getFormatters('en');
const chinese = getFormatters('zh-TW');
const now = new Date(2027, 0, 15, 7, 48).getTime();

beforeEach(() => jest.useFakeTimers({ now }));
afterEach(() => jest.useRealTimers());

it.each([
  ['formatTime', [now], '07:48', '07:48'],
  ['formatDay', ['2027-01-15'], 'Fri 15 Jan', '1月15日 週五'],
  ['formatDay', ['2026-12-31'], 'Thu 31 Dec 2026', '2026年12月31日 週四'],
  ['formatDayRange', ['2027-01-03', '2027-01-09'], '3–9 Jan', '1月3日–9日'],
  ['formatDayRange', ['2027-01-31', '2027-02-06'], '31 Jan – 6 Feb', '1月31日 – 2月6日'],
  ['formatMonth', [now], 'January 2027', '2027年1月'],
  ['formatNarrowWeekday', [now], 'F', '五'],
  ['formatDuration', [0], '0 min', '0 分'],
  ['formatDuration', [120], '2 h', '2 小時'],
  ['formatDuration', [190], '3 h 10 min', '3 小時 10 分'],
  ['formatDuration', [1625], '1 d 3 h', '1 天 3 小時'],
  ['formatCountdown', [now + 42 * MINUTE_MS, now], 'in 42 min', '還有 42 分'],
  ['formatCountdown', [now - 5 * MINUTE_MS, now], '5 min ago', '已過 5 分'],
  ['formatKm', [45.6], '46 km', '46 公里'],
] as const)('%s(%j) is "%s" and "%s"', (name, args, expectedEnglish, expectedChinese) => {
  const results = [english, chinese].map((formatters) => Reflect.apply(formatters[name], null, args));
  expect(results).toEqual([expectedEnglish, expectedChinese]);
});

it('loses no minute of a duration below one day', () => {
  fc.assert(
    fc.property(fc.nat(1439), (durationMin) => {
      const text = english.formatDuration(durationMin);
      const hours = Number(/(\d+) h/.exec(text)?.[1] ?? 0);
      return hours * 60 + Number(/(\d+) min/.exec(text)?.[1] ?? 0) === durationMin;
    }),
    { seed: 1 },
  );
});
