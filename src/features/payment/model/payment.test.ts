import { buildTrip } from '@test/builders/trip';
import fc from 'fast-check';

import { formatMoneyInput } from '@/shared/lib/money';

import { createPaymentSchema, getDefaultPaymentAmount } from './payment';

const amounts = fc.nat(5000_00);
const trips = fc
  .record({ fare: amounts, amountPaid: fc.option(amounts), passengerPayableAmount: fc.option(amounts) })
  .map((fields) => buildTrip(fields));

function isAccepted(trip: ReturnType<typeof buildTrip>, amount: number): boolean {
  return createPaymentSchema(trip).safeParse({ amount: formatMoneyInput(amount), method: 'cash' }).success;
}

it('accepts a positive amount exactly when amountPaid stays within the fare', () => {
  fc.assert(
    fc.property(trips, fc.integer({ min: 1, max: 5000_00 }), (trip, amount) => {
      expect(isAccepted(trip, amount)).toBe((trip.amountPaid ?? 0) + amount <= trip.fare!);
    }),
    { seed: 1 },
  );
});

it('accepts the default amount', () => {
  fc.assert(
    fc.property(trips, (trip) => isAccepted(trip, getDefaultPaymentAmount(trip))),
    { seed: 1 },
  );
});
