import { buildTrip, toInstant } from '@test/builders/trip';

import { passengerCollection, type Passenger } from '@/entities/passenger';

import { buildPassengerRows, sortPassengerRows } from './passenger-rows';

const PASSENGERS = new Map(
  [{ id: 'unnamed' }, { id: 'park', name: 'Park' }, { id: 'chen', name: 'chen' }].map((fields) => [
    fields.id,
    { ...passengerCollection.defaults, ...fields } as Passenger,
  ]),
);
const TRIPS = [
  buildTrip({ passengerId: 'park', pickupAt: toInstant('07:00'), fare: 9000_00 }),
  buildTrip({ passengerId: 'park', pickupAt: toInstant('08:00') }),
  buildTrip({ passengerId: 'chen', pickupAt: toInstant('09:00'), status: 'completed', fare: 1000_00 }),
];

it.each([
  ['recent', ['chen', 'park', 'unnamed']],
  ['tripCount', ['park', 'chen', 'unnamed']],
  ['debt', ['chen', 'unnamed', 'park']],
  ['name', ['chen', 'park', 'unnamed']],
] as const)('sorts by %s', (sort, expectedIds) => {
  const rows = sortPassengerRows(buildPassengerRows(PASSENGERS, TRIPS), sort);
  expect(rows.map(({ passenger }) => passenger.id)).toEqual(expectedIds);
});
