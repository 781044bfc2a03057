import { buildSource } from '@test/builders/customers';
import { buildTrip, toInstant } from '@test/builders/trip';
import fc from 'fast-check';

import { createTripIndex, getReceivable, TRIP_STATUSES, type Trip } from '@/entities/trip';
import { HOUR_MS } from '@/shared/lib/time';

import { summarizeEarnings } from './earnings';
import { getComparisonPeriod, getPeriod } from './period';
import { listReceivables } from './receivables';

const JANUARY = getPeriod('month', '2027-01-15', 0);
const SOURCES = new Map(
  [
    buildSource({ id: 'agency', type: 'agency' }),
    buildSource({ id: 'fleet', type: 'fleet' }),
    buildSource({ id: 'merged', mergedIntoId: 'agency' }),
  ].map((source) => [source.id, source]),
);

const amountArbitrary = fc.option(fc.nat({ max: 999_999 }));
const tripsArbitrary = fc
  .array(
    fc.record({
      status: fc.constantFrom(...TRIP_STATUSES, 'completed'),
      pickupAt: fc
        .integer({ min: -18 * 24, max: 18 * 24 })
        .map((hour) => toInstant('00:00') + hour * HOUR_MS),
      sourceId: fc.option(fc.constantFrom(...SOURCES.keys(), 'deleted')),
      fare: amountArbitrary,
      costs: amountArbitrary,
      amountPaid: amountArbitrary,
      commissionAmount: amountArbitrary,
      cancellationFee: amountArbitrary,
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((records) => records.map((fields) => buildTrip(fields)));

function summarizeJanuary(trips: Trip[]) {
  return summarizeEarnings(createTripIndex(trips), SOURCES, JANUARY);
}

function sumNumbers(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

it('adds days, sources and source types up to the total, to the cent', () => {
  fc.assert(
    fc.property(tripsArbitrary, (trips) => {
      const { totals, days, sharesBySourceId, sharesBySourceType } = summarizeJanuary(trips);
      const sums = [days, sharesBySourceId, sharesBySourceType].map((parts) =>
        sumNumbers(parts.map(({ net }) => net)),
      );
      expect(sums).toEqual([totals.net, totals.net, totals.net]);
    }),
  );
});

it('adds the trip counts of the sources up to the completed count', () => {
  fc.assert(
    fc.property(tripsArbitrary, (trips) => {
      const { totals, sharesBySourceId } = summarizeJanuary(trips);
      expect(sumNumbers(sharesBySourceId.map(({ tripCount }) => tripCount))).toBe(totals.completedCount);
    }),
  );
});

it('splits all receivables into due and upcoming', () => {
  fc.assert(
    fc.property(tripsArbitrary, (trips) => {
      const { due, upcoming } = listReceivables(new Map(trips.map((trip) => [trip.id, trip])));
      expect(due.total + upcoming.total).toBe(sumNumbers(trips.map(getReceivable)));
    }),
  );
});

it('counts a trip across midnight in the month of its pick-up', () => {
  const trip = buildTrip({ status: 'completed', pickupAt: toInstant('23:30', '2026-12-31'), fare: 1000 });
  expect(summarizeJanuary([trip]).totals.net).toBe(0);
});

it('counts the cancellation fee of an undated trip on the day that the trip was added', () => {
  const trip = buildTrip({ status: 'cancelled', pickupAt: null, cancellationFee: 300 });
  const { days } = summarizeJanuary([{ ...trip, createdAt: toInstant('08:00') }]);
  expect(days).toContainEqual({ day: '2027-01-15', net: 300 });
});

it('counts the trips of a merged source under the source that it became', () => {
  const trips = ['agency', 'merged'].map((sourceId) =>
    buildTrip({ status: 'completed', fare: 1000, sourceId }),
  );
  expect(summarizeJanuary(trips).sharesBySourceId).toEqual([{ key: 'agency', net: 2000, tripCount: 2 }]);
});

it.each([
  ['2027-01-15', '2026-12-15'],
  ['2027-02-03', '2026-12-31'],
])('on %s compares January with December until %s', (today, lastDay) => {
  expect(getComparisonPeriod('month', JANUARY, today, 0)).toEqual({ firstDay: '2026-12-01', lastDay });
});
