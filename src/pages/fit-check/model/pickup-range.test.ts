import { buildSchedule, buildTrip, toInstant } from '@test/builders/trip';
import { definePickupRangeProperty } from '@test/pickup-range-property';

import type { TimedTrip } from '@/entities/trip';

import { findPickupAdvice, getLatestPickupAt } from './pickup-range';

// Every drive takes 30 minutes, the buffer is 20 and each trip lasts 60.
const schedule = buildSchedule([
  buildTrip({ pickupAt: toInstant('08:00') }),
  buildTrip({ pickupAt: toInstant('14:00') }),
]);
const buildCandidate = (time: string) => buildTrip({ pickupAt: toInstant(time) }) as TimedTrip;

it('gives the pick-up times that leave the drive and the buffer on both sides', () => {
  expect(findPickupAdvice(schedule, buildCandidate('11:00'))).toEqual({
    kind: 'range',
    firstAt: toInstant('09:50'),
    lastAt: toInstant('12:10'),
  });
});

it('leaves the range open after the last trip of the day', () => {
  expect(findPickupAdvice(schedule, buildCandidate('18:00'))).toMatchObject({ lastAt: null });
});

it('suggests the nearest time that fits', () => {
  expect(findPickupAdvice(schedule, buildCandidate('13:30'))).toEqual({
    kind: 'nearest',
    pickupAt: toInstant('12:10'),
  });
});

it('never suggests a time that has passed', () => {
  const advice = findPickupAdvice({ ...schedule, now: toInstant('12:30') }, buildCandidate('13:30'));
  expect(advice).toEqual({ kind: 'nearest', pickupAt: toInstant('15:50') });
});

it('finds no time on day 2 of a charter', () => {
  const charter = buildTrip({
    pickupAt: toInstant('09:00', '2027-01-14'),
    dropoffAt: toInstant('18:00', '2027-01-16'),
  });
  expect(findPickupAdvice(buildSchedule([charter]), buildCandidate('11:00'))).toEqual({ kind: 'none' });
});

describe('a departure with three hours for check-in', () => {
  function findDepartureAdvice(pickupTime: string, takeoffTime: string) {
    const trip = {
      ...buildCandidate(pickupTime),
      direction: 'to_airport',
      flightAt: toInstant(takeoffTime),
    } as const;
    return findPickupAdvice(schedule, trip, getLatestPickupAt(trip, 180));
  }

  it('ends the range at the last pick-up that is in time for check-in', () => {
    expect(findDepartureAdvice('11:00', '15:30')).toMatchObject({ lastAt: toInstant('11:30') });
  });

  it('keeps an ordered pick-up that is later than that in the range', () => {
    expect(findDepartureAdvice('11:00', '14:00')).toMatchObject({ lastAt: toInstant('11:00') });
  });

  it('suggests an earlier time when the nearest one misses check-in', () => {
    expect(findDepartureAdvice('14:30', '18:30')).toEqual({ kind: 'nearest', pickupAt: toInstant('12:10') });
  });
});

definePickupRangeProperty('2027-01-15');
