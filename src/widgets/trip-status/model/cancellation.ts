import { z } from 'zod';

import type { TripFields } from '@/entities/trip';
import { createAmountSchema } from '@/features/payment';

export const FEE_PAYERS = ['passenger', 'source'] as const;

export const cancellationSchema = z.object({ fee: createAmountSchema(), payer: z.enum(FEE_PAYERS) });

export type Cancellation = z.output<typeof cancellationSchema>;

/** Whoever was to pay the fare is assumed to pay the fee. */
export function getCancellationDefaults(trip: TripFields): z.input<typeof cancellationSchema> {
  return { fee: '', payer: trip.passengerPayableAmount === 0 ? 'source' : 'passenger' };
}

export function getCancellationFields({ fee, payer }: Cancellation): Partial<TripFields> {
  if (!fee) return { status: 'cancelled', cancellationFee: null };
  return { status: 'cancelled', cancellationFee: fee, passengerPayableAmount: payer === 'source' ? 0 : null };
}
