import { buildTrip } from '@test/builders/trip';
import fc from 'fast-check';

import {
  getAmountToCollect,
  getFareOwedBySource,
  getNetAmount,
  getPaymentStatus,
  getReceivable,
  getSourceBalance,
} from './money';

it.each([
  [1200, 0, 'unpaid'],
  [1200, 500, 'partial'],
  [1200, 1200, 'paid'],
  [1200, 1300, 'overpaid'],
  [0, 0, 'paid'],
  [null, 0, null],
])('a fare of %s with %s paid has the payment status %s', (fare, amountPaid, expected) => {
  expect(getPaymentStatus(buildTrip({ fare, amountPaid }))).toBe(expected);
});

it.each([
  ['collect 1300, return 200', 1300, 1300, 1300, 200, -200],
  ['collect 900, the group adds 200', 1100, 900, 900, 0, 200],
  ['the agency settles monthly', 1100, 0, 0, 0, 1100],
  ['collect 1500 for an agency that pays 1100', 1500, 1500, 1500, 400, -400],
  ['a referred passenger has not paid', 1200, 1200, 0, 0, 0],
])('source balance: %s', (_name, fare, passengerPayableAmount, amountPaid, commissionAmount, expected) => {
  const trip = buildTrip({ status: 'completed', fare, passengerPayableAmount, amountPaid, commissionAmount });
  expect(getSourceBalance(trip)).toBe(expected);
});

it('leaves an upcoming trip out of the source balance', () => {
  expect(getSourceBalance(buildTrip({ fare: 1100, passengerPayableAmount: 0, commissionAmount: 100 }))).toBe(
    0,
  );
});

it('subtracts costs and commission from the fare', () => {
  expect(getNetAmount(buildTrip({ fare: 1000, costs: 100, commissionAmount: 50 }))).toBe(850);
});

it('counts a cancelled trip only by its fee', () => {
  const trip = buildTrip({ status: 'cancelled', fare: 1000, costs: 100, cancellationFee: 300 });
  expect([getNetAmount(trip), getReceivable(trip)]).toEqual([300, 300]);
});

it('splits a receivable exactly between passenger and source', () => {
  const amount = fc.option(fc.nat({ max: 5000 }));
  const amounts = fc.record({ fare: amount, amountPaid: amount, passengerPayableAmount: amount });
  fc.assert(
    fc.property(amounts, (fields) => {
      const trip = buildTrip({ status: 'completed', ...fields });
      const parts = [getAmountToCollect(trip), getFareOwedBySource(trip)];
      expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
      expect(parts[0]! + parts[1]!).toBe(getReceivable(trip));
    }),
  );
});
