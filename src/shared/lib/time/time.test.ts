/**
 * @jest-environment ./test/time-zone-environment.js
 * @time-zone America/New_York
 */
import { act, renderHook } from '@testing-library/react-native';
import fc from 'fast-check';

import {
  addDaysToKey,
  combineDayAndTime,
  getDayRange,
  getMinuteOfDay,
  HOUR_MS,
  listDayKeys,
  MINUTE_MS,
  toDayKey,
  useNow,
  useToday,
} from '.';

const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });

describe('day keys', () => {
  it('files an early-morning instant under its local day', () => {
    expect(toDayKey(new Date(2027, 0, 15, 5, 30))).toBe('2027-01-15');
  });

  it('gives a range that contains every instant of the day', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        const { start, end } = getDayRange(toDayKey(instant));
        return start <= instant && instant < end;
      }),
      { seed: 1 },
    );
  });

  it('leaves no gap between consecutive days', () => {
    fc.assert(
      fc.property(instants.map(toDayKey), (day) => {
        return getDayRange(day).end === getDayRange(addDaysToKey(day, 1)).start;
      }),
      { seed: 1 },
    );
  });

  it('lists days across a leap day', () => {
    expect(listDayKeys('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });

  it('gives the day on which daylight saving starts 23 hours', () => {
    const { start, end } = getDayRange('2027-03-14');
    expect(end - start).toBe(23 * HOUR_MS);
  });

  it('keeps the wall-clock time on a daylight-saving change day', () => {
    expect(getMinuteOfDay(combineDayAndTime('2027-03-14', 390))).toBe(390);
  });
});

describe('the minute timer', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 15, 23, 59, 40) }));
  afterEach(() => jest.useRealTimers());

  it('advances useNow at the minute boundary', () => {
    const { result } = renderHook(useNow);
    const initialNow = result.current;
    act(() => jest.advanceTimersByTime(20_000));
    expect(result.current).toBe(initialNow + MINUTE_MS);
  });

  it('advances useToday at midnight', () => {
    const { result } = renderHook(useToday);
    act(() => jest.advanceTimersByTime(20_000));
    expect(result.current).toBe('2027-01-16');
  });
});
