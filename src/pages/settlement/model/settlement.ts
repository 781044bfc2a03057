import {
  getAmountToCollect,
  getFareOwedBySource,
  getSourceBalance,
  getUnpaidCommission,
  type Trip,
  type TripFields,
} from '@/entities/trip';
import { sortOldestFirst, sumBalance } from '@/features/customer-records';

interface Allocation {
  tripId: string;
  /** Only the fields that change. */
  fields: Partial<Pick<TripFields, 'amountPaid' | 'commissionPaidAmount'>>;
  /** What stays due on this trip, in the direction of the payment. */
  remainder: number;
}

/**
 * `amountPaid` covers the passenger's part first, so the source's money on such a trip would be counted as the
 * passenger's. The trip cannot be settled until the passenger's part is paid.
 */
export function isWaitingForPassenger(trip: Trip): boolean {
  return getFareOwedBySource(trip) > 0 && getAmountToCollect(trip) > 0;
}

export function canSettle(trip: Trip): boolean {
  return (getFareOwedBySource(trip) > 0 || getUnpaidCommission(trip) > 0) && !isWaitingForPassenger(trip);
}

function getSettledFields(trip: Trip, remainingBalance: number): Allocation['fields'] {
  const farePayment = getFareOwedBySource(trip) - Math.max(remainingBalance, 0);
  const commissionPayment = getUnpaidCommission(trip) - Math.max(-remainingBalance, 0);
  return {
    ...(farePayment > 0 && { amountPaid: (trip.amountPaid ?? 0) + farePayment }),
    ...(commissionPayment > 0 && {
      commissionPaidAmount: (trip.commissionPaidAmount ?? 0) + commissionPayment,
    }),
  };
}

/**
 * Allocates `amount`, paid by the side that owes the balance of `trips`, so that the balance moves towards zero
 * by exactly `amount`. Each commission first offsets its own trip's fare. Trips owed in the opposite direction
 * are then cleared, and their total joins `amount` to pay the others, oldest first.
 */
export function allocatePayment(trips: readonly Trip[], amount: number): Allocation[] {
  const { balance } = sumBalance(trips);
  if (!trips.every(canSettle)) throw new RangeError('Every trip in trips must satisfy canSettle');
  if (amount < 0 || amount > Math.abs(balance)) {
    throw new RangeError(`amount ${amount} is outside the range 0 to ${Math.abs(balance)}`);
  }
  const sign = balance < 0 ? -1 : 1;
  const getDebt = (trip: Trip) => sign * getSourceBalance(trip);
  let credit = trips.reduce((sum, trip) => sum + Math.max(-getDebt(trip), 0), amount);

  return sortOldestFirst(trips).map((trip) => {
    const debt = Math.max(getDebt(trip), 0);
    const payment = Math.min(debt, credit);
    credit -= payment;
    const remainder = debt - payment;
    return { tripId: trip.id, fields: getSettledFields(trip, sign * remainder), remainder };
  });
}
