import { buildOrder } from '@test/builders/capture';
import { buildTrip, toInstant } from '@test/builders/trip';
import fc from 'fast-check';

import type { OrderFields, TimeShift } from '@/entities/capture';
import type { TripInput } from '@/entities/trip';
import { MINUTE_MS } from '@/shared/lib/time';

import { getTripUpdate } from './trip-update';

const DATED = { matchFields: { pickupDate: '2027-01-15' } };

function buildInput(fields: Partial<TripInput> = {}): TripInput {
  return { ...buildTrip(), passengerName: null, passengerPhone: null, ...fields };
}

function getUpdate(trip: Partial<TripInput>, fields: OrderFields) {
  return getTripUpdate(buildInput(trip), buildOrder({ intent: 'update', fields, ...DATED }));
}

it('keeps the trip’s length for any new pick-up time', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20_000 }), fc.constantFrom(-1, 1), (shiftMin, sign) => {
      const pickupAt = toInstant('08:00') + sign * shiftMin * MINUTE_MS;
      expect(getUpdate({ dropoffAt: toInstant('09:30') }, { pickupAt }).dropoffAt).toBe(
        pickupAt + 90 * MINUTE_MS,
      );
    }),
    { seed: 1 },
  );
});

it('keeps the time of day when only the date changes', () => {
  expect(getUpdate({ flightAt: toInstant('11:00') }, { pickupDate: '2027-01-17' })).toMatchObject({
    pickupAt: toInstant('08:00', '2027-01-17'),
    flightAt: toInstant('11:00', '2027-01-17'),
  });
});

it('keeps the trip’s day when the message has a time but no date', () => {
  const order = buildOrder({ intent: 'update', fields: { pickupAt: toInstant('05:30', '2027-01-11') } });
  expect(getTripUpdate(buildInput(), order).pickupAt).toBe(toInstant('05:30'));
});

it('moves a late pick-up past midnight when the message has no date', () => {
  const order = buildOrder({ intent: 'update', fields: { pickupAt: toInstant('00:20') } });
  expect(getTripUpdate(buildInput({ pickupAt: toInstant('23:40') }), order).pickupAt).toBe(
    toInstant('00:20', '2027-01-16'),
  );
});

it('shifts the pick-up by the delay of an arrival', () => {
  const landingAt = toInstant('08:20');
  const update = getUpdate(
    { direction: 'from_airport', flightAt: toInstant('07:20') },
    { flightAt: landingAt, pickupAt: landingAt },
  );
  expect(update).toMatchObject({ flightAt: landingAt, pickupAt: toInstant('09:00') });
});

it('leaves the flight when the pick-up moves to the evening before', () => {
  const trip = { pickupAt: toInstant('00:15'), flightAt: toInstant('03:00') };
  expect(getUpdate(trip, { pickupAt: toInstant('23:45', '2027-01-14') })).not.toHaveProperty('flightAt');
});

it('clears the coordinates of a replaced address', () => {
  expect(getUpdate({ originLat: 25, originLng: 121 }, { originText: 'Neihu' })).toMatchObject({
    originText: 'Neihu',
    originLat: null,
    originLng: null,
  });
});

it('keeps the direction when a new address alone implies none', () => {
  expect(
    getUpdate({ direction: 'to_airport' }, { originText: 'Neihu', direction: 'other' }),
  ).not.toHaveProperty('direction');
});

it('does not move an evening pick-up to the flight day that names the trip', () => {
  const trip = { pickupAt: toInstant('23:30', '2027-01-14'), flightAt: toInstant('02:30') };
  expect(getUpdate(trip, { pickupDate: '2027-01-15', paxCount: 2 })).not.toHaveProperty('pickupAt');
});

it('adds a note to the existing notes', () => {
  expect(getUpdate({ notes: 'Gate B' }, { notes: 'One more bag' }).notes).toBe('Gate B\nOne more bag');
});

it('is empty when the trip already has the values', () => {
  const fields = { pickupAt: toInstant('08:00'), passengerName: 'Mr Chen', orderText: 'again' };
  expect(getUpdate({ passengerName: 'David Chen' }, fields)).toEqual({});
});

it('takes the half of the day that is nearer to the old pick-up', () => {
  const order = buildOrder({
    intent: 'update',
    fields: { pickupAt: toInstant('05:30') },
    hints: { pickupAt: { reasonCode: 'half_day_guessed', alternativeValue: toInstant('17:30') } },
    ...DATED,
  });
  expect(getTripUpdate(buildInput({ pickupAt: toInstant('17:00') }), order).pickupAt).toBe(
    toInstant('17:30'),
  );
});

describe('a shift without a time', () => {
  const times = { pickupAt: toInstant('08:00'), dropoffAt: toInstant('09:00'), flightAt: toInstant('07:20') };

  function getShiftUpdate(trip: Partial<TripInput>, timeShift: TimeShift) {
    const order = buildOrder({ intent: 'update', fields: { orderText: 'the shift' }, timeShift });
    const { orderText, ...update } = getTripUpdate(buildInput(trip), order);
    return update;
  }

  it.each([
    [60, '09:00', '10:00'],
    [-30, '07:30', '08:30'],
  ])(
    'moves the pick-up and the drop-off by %i min, and not the flight',
    (minutes, pickupTime, dropoffTime) => {
      expect(getShiftUpdate(times, { field: 'pickupAt', minutes })).toEqual({
        pickupAt: toInstant(pickupTime),
        dropoffAt: toInstant(dropoffTime),
      });
    },
  );

  it('moves the whole trip when an arrival is delayed', () => {
    expect(
      getShiftUpdate({ ...times, direction: 'from_airport' }, { field: 'flightAt', minutes: 40 }),
    ).toEqual({
      pickupAt: toInstant('08:40'),
      dropoffAt: toInstant('09:40'),
      flightAt: toInstant('08:00'),
    });
  });

  it('moves only the flight when a departure is delayed', () => {
    const trip = { ...times, direction: 'to_airport', flightAt: toInstant('12:00') } as const;
    expect(getShiftUpdate(trip, { field: 'flightAt', minutes: 40 })).toEqual({
      flightAt: toInstant('12:40'),
    });
  });

  it('becomes a note when the trip has no time to move', () => {
    expect(getShiftUpdate({ pickupAt: null }, { field: 'pickupAt', minutes: 60 })).toEqual({
      notes: 'the shift',
    });
  });
});
