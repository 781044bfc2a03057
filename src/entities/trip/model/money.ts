import type { TripFields } from './trip';

export type PaymentStatus = 'unpaid' | 'partial' | 'paid' | 'overpaid';

type Billing = Pick<TripFields, 'status' | 'fare' | 'cancellationFee' | 'amountPaid'>;
type SplitBilling = Billing & Pick<TripFields, 'passengerPayableAmount'>;

/** The fare, or the fee of a cancelled trip. Null when there is no amount to count. */
export function getBilledAmount(trip: Billing): number | null {
  return trip.status === 'cancelled' ? trip.cancellationFee : trip.fare;
}

/** Derived on every read: `fare` and `amountPaid` can be edited on different phones. */
export function getPaymentStatus(trip: Billing): PaymentStatus | null {
  const billedAmount = getBilledAmount(trip);
  if (billedAmount === null) return null;
  const amountPaid = trip.amountPaid ?? 0;
  if (amountPaid > billedAmount) return 'overpaid';
  if (amountPaid === billedAmount) return 'paid';
  return amountPaid === 0 ? 'unpaid' : 'partial';
}

export function getReceivable(trip: Billing): number {
  return Math.max((getBilledAmount(trip) ?? 0) - (trip.amountPaid ?? 0), 0);
}

/** The part of the billed amount that the passenger pays; the source pays the rest. */
export function getPassengerPart(trip: SplitBilling): number {
  const billedAmount = getBilledAmount(trip) ?? 0;
  return Math.min(trip.passengerPayableAmount ?? billedAmount, billedAmount);
}

/** What the passenger still owes. Payments cover the passenger's part first. */
export function getAmountToCollect(trip: SplitBilling): number {
  return Math.max(getPassengerPart(trip) - (trip.amountPaid ?? 0), 0);
}

/** Whether the trip counts in earnings and source balances. */
export function isEarned(trip: TripFields): boolean {
  return trip.status === 'completed' || (trip.status === 'cancelled' && (trip.cancellationFee ?? 0) > 0);
}

export function getTotalCosts(trip: TripFields): number {
  return trip.status === 'cancelled' ? 0 : (trip.costs ?? 0) + (trip.commissionAmount ?? 0);
}

export function getNetAmount(trip: TripFields): number {
  return (getBilledAmount(trip) ?? 0) - getTotalCosts(trip);
}

export function getDistanceKm(trip: TripFields): number {
  return trip.status === 'cancelled' ? 0 : (trip.actualKm ?? trip.estKm ?? 0);
}

export function getFareOwedBySource(trip: TripFields): number {
  return isEarned(trip) ? getReceivable(trip) - getAmountToCollect(trip) : 0;
}

export function getUnpaidCommission(trip: TripFields): number {
  if (trip.status !== 'completed') return 0;
  return Math.max((trip.commissionAmount ?? 0) - (trip.commissionPaidAmount ?? 0), 0);
}

/** Positive when the source owes the driver, negative when the driver owes the source. */
export function getSourceBalance(trip: TripFields): number {
  return getFareOwedBySource(trip) - getUnpaidCommission(trip);
}

export function estimateCost(distanceKm: number, costPerKm: number, otherCosts: number): number {
  return Math.round(distanceKm * costPerKm) + otherCosts;
}
