import { buildTrip } from '@test/builders/trip';
import fc from 'fast-check';

import { listMissingFields } from './missing-info';
import { DIRECTIONS, TRIP_STATUSES } from './trip';

const PHONE = '+886912345678';

it('asks a pending trip only for its time and places', () => {
  expect(listMissingFields(buildTrip({ status: 'pending', destText: null }), null)).toEqual(['destText']);
});

it('asks a confirmed trip for the phone, fare and passenger count', () => {
  expect(listMissingFields(buildTrip(), null)).toEqual(['passengerPhone', 'fare', 'paxCount']);
});

it('asks an airport trip for its flight', () => {
  const trip = buildTrip({ direction: 'from_airport', fare: 0, paxCount: 1 });
  expect(listMissingFields(trip, PHONE)).toEqual(['flightNo']);
});

it('asks a completed trip only for its fare', () => {
  expect(listMissingFields(buildTrip({ status: 'completed' }), null)).toEqual(['fare']);
});

it('never names a field that has a value', () => {
  const fields = fc.record({
    status: fc.constantFrom(...TRIP_STATUSES),
    direction: fc.constantFrom(...DIRECTIONS),
    fare: fc.option(fc.nat({ max: 2 })),
    paxCount: fc.option(fc.integer({ min: 1, max: 60 })),
    flightNo: fc.option(fc.constant('BR198')),
    destText: fc.option(fc.constant('Xinyi')),
  });
  fc.assert(
    fc.property(fields, fc.option(fc.constant(PHONE)), (tripFields, passengerPhone) => {
      const values = { ...buildTrip(tripFields), passengerPhone };
      return listMissingFields(values, passengerPhone).every((field) => values[field] === null);
    }),
  );
});
