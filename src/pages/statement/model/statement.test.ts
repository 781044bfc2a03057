import { buildAgencyTrip, moneyTripsArbitrary } from '@test/builders/source-trips';
import { toInstant } from '@test/builders/trip';
import fc from 'fast-check';
import Papa from 'papaparse';

import { sumBalance } from '@/features/customer-records';
import { fromDecimalString } from '@/shared/lib/money';

import { buildStatement } from './statement';
import { formatStatementCsv } from './statement-csv';
import { listSummaryRows, preventWordBreaks } from './statement-labels';
import { formatStatementText } from './statement-text';

const JANUARY = '2027-01-01';
const CONTEXT = { sourceName: 'Sunrise Travel', currency: 'TWD', passengers: new Map() };

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

it('closes with the balance of all trips up to the end of the month', () => {
  fc.assert(
    fc.property(moneyTripsArbitrary, (trips) => {
      const countedTrips = trips.filter(({ pickupAt }) => pickupAt! < toInstant('00:00', '2027-02-01'));
      expect(buildStatement(trips, JANUARY).closingBalance).toBe(sumBalance(countedTrips).balance);
    }),
    { seed: 1 },
  );
});

it('has summary rows that add up to the closing balance', () => {
  fc.assert(
    fc.property(moneyTripsArbitrary, (trips) => {
      const statement = buildStatement(trips, JANUARY);
      expect(sumValues(listSummaryRows(statement).map(({ amount }) => amount))).toBe(
        statement.closingBalance,
      );
    }),
    { seed: 1 },
  );
});

it('has a CSV balance column that adds up to its total row', () => {
  fc.assert(
    fc.property(moneyTripsArbitrary, (trips) => {
      const content = formatStatementCsv(buildStatement(trips, JANUARY), CONTEXT);
      const [, ...rows] = Papa.parse<string[]>(content, { skipEmptyLines: true }).data;
      const balances = rows.map((row) => fromDecimalString(row.at(-1)!));
      expect(sumValues(balances.slice(0, -1))).toBe(balances.at(-1));
    }),
    { seed: 1 },
  );
});

it('lists a cancellation by its fee, without commission', () => {
  const trip = buildAgencyTrip(JANUARY, {
    status: 'cancelled',
    fare: 1300_00,
    cancellationFee: 500_00,
    commissionAmount: 130_00,
  });
  expect(buildStatement([trip], JANUARY).totals).toMatchObject({
    fare: 500_00,
    commission: 0,
    balance: 500_00,
  });
});

it('formats a debt of the driver as text', () => {
  const trips = [
    buildAgencyTrip('2026-12-31', { fare: 50_00 }),
    buildAgencyTrip(JANUARY, { fare: 1300_00, passengerPayableAmount: null, commissionAmount: 200_50 }),
  ];
  expect(formatStatementText(buildStatement(trips, JANUARY), CONTEXT).split('\n\n').at(-1)).toBe(
    [
      'Carried from earlier months: 50',
      'Fares · 1 trip: 1,300',
      'Passengers’ part: −1,300',
      'Commission: −200.50',
      'The driver owes Sunrise Travel: NT$150.50',
    ].join('\n'),
  );
});

it.each([formatStatementText, formatStatementCsv])('omits private notes and costs in %p', (format) => {
  const trip = buildAgencyTrip(JANUARY, { fare: 1300_00, costs: 777_00, notes: 'Rude guide' });
  expect(format(buildStatement([trip], JANUARY), CONTEXT)).not.toMatch(/777|Rude/);
});

it('lets a Chinese breakdown wrap only between its words', () => {
  expect(preventWordBreaks('車資 1,300 · 回金 −200')).toBe('車\u2060資 1,300 · 回\u2060金 −200');
});
