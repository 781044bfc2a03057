import { buildPassenger } from '@test/builders/customers';
import { buildTrip, toInstant } from '@test/builders/trip';

import { buildPassengerRows, sortPassengerRows } from './passenger-rows';

const PASSENGERS = new Map(
  [{ id: 'unnamed' }, { id: 'park', name: 'Park' }, { id: 'chen', name: 'chen' }].map((fields) => [
    fields.id,
    buildPassenger(fields),
  ]),
);
const TRIPS = [
  buildTrip({ passengerId: 'park', pickupAt: toInstant('07:00'), fare: 9000_00 }),
  buildTrip({ passengerId: 'park', pickupAt: toInstant('08:00'), status: 'completed' }),
  buildTrip({ passengerId: 'park', pickupAt: toInstant('08:30'), status: 'completed' }),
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

it('counts the fee of a cancelled trip but not the trip', () => {
  const trip = buildTrip({ passengerId: 'unnamed', status: 'cancelled', cancellationFee: 300_00 });
  expect(buildPassengerRows(PASSENGERS, [trip])[0]).toMatchObject({ tripCount: 0, debt: 300_00 });
});
