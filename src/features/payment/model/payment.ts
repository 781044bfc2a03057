import { z } from 'zod';

import { getAmountToCollect, getReceivable, type TripFields } from '@/entities/trip';
import { PaymentMethod } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatAmount, parseMoney } from '@/shared/lib/money';

export interface PaymentFormValues {
  amount: string;
  method: PaymentMethod;
}

export interface Payment {
  /** Added to the trip's `amountPaid`; null or 0 when nothing was received. */
  amount: number | null;
  method: PaymentMethod;
}

/** Parses a typed amount of zero or more to hundredths, and blank text to null. */
export function createAmountSchema() {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const amount = parseMoney(text);
    if (amount !== null && amount >= 0) return amount;
    context.addIssue(i18n.t('payment:error.invalidAmount'));
    return z.NEVER;
  });
}

/** Rejects an amount that would take `amountPaid` above the billed amount. */
export function createPaymentSchema(trip: TripFields) {
  const receivable = getReceivable(trip);
  return z.object({
    amount: createAmountSchema().refine(
      (amount) => (amount ?? 0) <= receivable,
      i18n.t('payment:error.aboveDue', { amount: formatAmount(receivable) }),
    ),
    method: z.enum(PaymentMethod),
  });
}

/** The passenger's part while any of it is unpaid, then the source's part. */
export function getDefaultPaymentAmount(trip: TripFields): number {
  return getAmountToCollect(trip) || getReceivable(trip);
}

export function getDefaultPaymentMethod(trip: TripFields): PaymentMethod {
  const isOwedBySourceOnly = getAmountToCollect(trip) === 0 && getReceivable(trip) > 0;
  return trip.paymentMethod ?? (isOwedBySourceOnly ? 'transfer' : 'cash');
}

export function getPaymentFields(trip: TripFields, { amount, method }: Payment): Partial<TripFields> {
  return amount ? { amountPaid: (trip.amountPaid ?? 0) + amount, paymentMethod: method } : {};
}
