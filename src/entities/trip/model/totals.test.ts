import { buildTrip } from '@test/builders/trip';

import { getNetPerKm, sumTrips } from './totals';

const COMPLETED_TRIP = buildTrip({
  status: 'completed',
  fare: 1000_00,
  costs: 100_00,
  commissionAmount: 100_00,
  amountPaid: 400_00,
  actualKm: 40,
});

it('counts commission among the costs', () => {
  expect(sumTrips([COMPLETED_TRIP])).toMatchObject({
    fare: 1000_00,
    costs: 200_00,
    net: 800_00,
    receivable: 600_00,
  });
});

it('counts a cancelled trip only by its fee', () => {
  const totals = sumTrips([{ ...COMPLETED_TRIP, status: 'cancelled', cancellationFee: 500_00 }]);
  expect(totals).toMatchObject({ net: 500_00, km: 0, completedCount: 0, cancelledCount: 1 });
});

it('ignores an upcoming trip', () => {
  expect(sumTrips([{ ...COMPLETED_TRIP, status: 'confirmed' }])).toEqual(sumTrips([]));
});

it('excludes a trip without a distance from the net per km', () => {
  expect(getNetPerKm([COMPLETED_TRIP, { ...COMPLETED_TRIP, actualKm: null }])).toBe(20_00);
});

it('has no net per km when no trip has a distance', () => {
  expect(getNetPerKm([{ ...COMPLETED_TRIP, actualKm: null }])).toBeNull();
});
