import { buildSource } from '@test/builders/customers';
import { AGENCY, buildAgencyTrip, moneyTripsArbitrary } from '@test/builders/source-trips';
import fc from 'fast-check';

import { sumTrips } from '@/entities/trip';
import { sumBalance } from '@/features/customer-records';

import { buildSourceRows, groupTripsBySource, sortSourceRows } from './source-rows';

const SOURCES = new Map(
  [AGENCY, { id: 'fleet', name: 'Everglow Fleet' }, { id: 'merged', mergedIntoId: AGENCY.id }].map(
    (fields) => [fields.id, buildSource(fields)],
  ),
);

it('adds up to the totals of all trips, linked or not', () => {
  fc.assert(
    fc.property(moneyTripsArbitrary, (trips) => {
      const rows = buildSourceRows(groupTripsBySource(SOURCES, trips), null);
      const sumColumn = (name: 'tripCount' | 'net' | 'balance') =>
        rows.reduce((sum, row) => sum + row[name], 0);
      expect([sumColumn('tripCount'), sumColumn('net'), sumColumn('balance')]).toEqual([
        sumTrips(trips).completedCount,
        sumTrips(trips).net,
        sumBalance(trips).balance,
      ]);
    }),
    { seed: 1 },
  );
});

it.each([
  ['net', ['sunrise', 'fleet']],
  ['balance', ['fleet', 'sunrise']],
  ['tripCount', ['sunrise', 'fleet']],
  ['name', ['fleet', 'sunrise']],
] as const)('sorts by %s', (sort, expectedKeys) => {
  const trips = [
    buildAgencyTrip('2027-01-04', { fare: 3000_00, amountPaid: 3000_00 }),
    buildAgencyTrip('2027-01-05', { fare: 100_00 }),
    buildAgencyTrip('2027-01-06', { sourceId: 'fleet', commissionAmount: 200_00 }),
  ];
  const rows = sortSourceRows(buildSourceRows(groupTripsBySource(SOURCES, trips), null), sort);
  expect(rows.map(({ key }) => key)).toEqual(expectedKeys);
});
