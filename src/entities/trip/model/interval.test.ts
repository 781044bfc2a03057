import { buildTrip, toInstant } from '@test/builders/trip';

import { estimateDurationMin, getEndAt, shiftTimes } from './interval';

describe('getEndAt', () => {
  const pickupAt = toInstant('08:00');

  it('prefers the drop-off time', () => {
    expect(getEndAt({ pickupAt, dropoffAt: toInstant('09:30'), estDurationMin: 45 })).toBe(
      toInstant('09:30'),
    );
  });

  it('uses the estimated duration without a drop-off time', () => {
    expect(getEndAt({ pickupAt, dropoffAt: null, estDurationMin: 45 })).toBe(toInstant('08:45'));
  });

  it('assumes an hour without either', () => {
    expect(getEndAt({ pickupAt, dropoffAt: null, estDurationMin: null })).toBe(toInstant('09:00'));
  });
});

describe('estimateDurationMin', () => {
  const arrival = { direction: 'from_airport', flightAt: toInstant('08:00') } as const;

  it('adds the wait until an arriving passenger reaches the kerb', () => {
    expect(estimateDurationMin({ ...arrival, pickupAt: toInstant('08:10') }, 50, 40)).toBe(80);
  });

  it('adds no wait when the pick-up is after that', () => {
    expect(estimateDurationMin({ ...arrival, pickupAt: toInstant('09:30') }, 50, 40)).toBe(50);
  });
});

it('shifts the times that are set and leaves the others empty', () => {
  const trip = buildTrip({ flightAt: toInstant('07:30'), pickupAt: toInstant('08:00') });
  expect(shiftTimes(trip, 15)).toEqual({
    flightAt: toInstant('07:45'),
    pickupAt: toInstant('08:15'),
    dropoffAt: null,
  });
});
