import { buildAgencyTrip, moneyTripsArbitrary } from '@test/builders/source-trips';
import fc from 'fast-check';

import { getAmountToCollect, getBilledAmount, type Trip } from '@/entities/trip';
import { sumBalance } from '@/features/customer-records';

import { allocatePayment, canSettle } from './settlement';

const OLD_TRIP = buildAgencyTrip('2027-01-05', { fare: 1000_00, commissionAmount: 100_00 });
const NEW_TRIP = buildAgencyTrip('2027-01-09', { fare: 2000_00, commissionAmount: 200_00 });
const CASH_TRIP = buildAgencyTrip('2027-01-10', {
  fare: 1300_00,
  passengerPayableAmount: null,
  commissionAmount: 1200_00,
});

function settleTrips(trips: Trip[], amount: number): Trip[] {
  const allocations = allocatePayment(trips, amount);
  return trips.map((trip) => ({ ...trip, ...allocations.find(({ tripId }) => tripId === trip.id)!.fields }));
}

function assertForAnyPayment(check: (before: Trip[], after: Trip[], amount: number) => void): void {
  fc.assert(
    fc.property(moneyTripsArbitrary, fc.nat(), (allTrips, seed) => {
      const trips = allTrips.filter(canSettle);
      const amount = seed % (Math.abs(sumBalance(trips).balance) + 1);
      check(trips, settleTrips(trips, amount), amount);
    }),
    { seed: 1, numRuns: 500 },
  );
}

it('clears the oldest trip first and leaves the shortfall on the newest', () => {
  expect(allocatePayment([NEW_TRIP, OLD_TRIP], 1500_00)).toEqual([
    { tripId: OLD_TRIP.id, fields: { amountPaid: 1000_00, commissionPaidAmount: 100_00 }, remainder: 0 },
    { tripId: NEW_TRIP.id, fields: { amountPaid: 800_00, commissionPaidAmount: 200_00 }, remainder: 1200_00 },
  ]);
});

it('offsets the commission of a cash trip against the oldest fares', () => {
  const remainders = allocatePayment([OLD_TRIP, NEW_TRIP, CASH_TRIP], 0).map(({ remainder }) => remainder);
  expect(remainders).toEqual([0, 1500_00, 0]);
});

it('clears the fares when the driver pays the larger commission', () => {
  expect(settleTrips([OLD_TRIP, CASH_TRIP], 100_00)).toMatchObject([
    { amountPaid: 1000_00, commissionPaidAmount: 100_00 },
    { amountPaid: null, commissionPaidAmount: 1000_00 },
  ]);
});

it.each([-1, 900_01])('rejects the amount %d for a balance of 90000', (amount) => {
  expect(() => allocatePayment([OLD_TRIP], amount)).toThrow(RangeError);
});

it('rejects a shared fare whose passenger has not paid', () => {
  const trip = { ...OLD_TRIP, passengerPayableAmount: 900_00 };
  expect(() => allocatePayment([trip], 0)).toThrow(/canSettle/);
});

it('moves the balance towards zero by exactly the amount', () => {
  assertForAnyPayment((before, after, amount) => {
    const { balance } = sumBalance(before);
    expect(sumBalance(after).balance).toBe(balance < 0 ? balance + amount : balance - amount);
  });
});

it('never changes what a passenger owes', () => {
  assertForAnyPayment((before, after) => {
    expect(after.map(getAmountToCollect)).toEqual(before.map(getAmountToCollect));
  });
});

it('never overpays a fare', () => {
  const getExcess = (trip: Trip) => Math.max((trip.amountPaid ?? 0) - (getBilledAmount(trip) ?? 0), 0);
  assertForAnyPayment((before, after) => expect(after.map(getExcess)).toEqual(before.map(getExcess)));
});

it('leaves a debt in one direction only', () => {
  assertForAnyPayment((_, after) => {
    const { unpaidFare, unpaidCommission } = sumBalance(after);
    expect(Math.min(unpaidFare, unpaidCommission)).toBe(0);
  });
});
