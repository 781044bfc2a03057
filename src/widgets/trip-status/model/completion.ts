import { z } from 'zod';

import { getCommissionUpdate, type Source } from '@/entities/source';
import { getAmountToCollect, MAX_DISTANCE_KM, type TripFields } from '@/entities/trip';
import {
  createAmountSchema,
  createPaymentSchema,
  getDefaultPaymentMethod,
  getPaymentFields,
  type PaymentFormValues,
} from '@/features/payment';
import { i18n } from '@/shared/i18n';
import { formatMoneyInput, parseDecimal, parseMoney } from '@/shared/lib/money';

export interface CompletionFormValues extends PaymentFormValues {
  distanceKm: string;
  /** Asked for only when the trip has no fare. */
  fare: string;
}

export type Completion = z.output<ReturnType<typeof createCompletionSchema>>;

function createDistanceSchema() {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const distanceKm = parseDecimal(text);
    if (distanceKm !== null && distanceKm >= 0 && distanceKm <= MAX_DISTANCE_KM) return distanceKm;
    context.addIssue(i18n.t('tripStatus:completion.invalidDistance'));
    return z.NEVER;
  });
}

/** The trip as it would be with the typed fare, unless it already has one. */
export function applyTypedFare(trip: TripFields, fareText: string): TripFields {
  return { ...trip, fare: trip.fare ?? parseMoney(fareText) };
}

export function createCompletionSchema(trip: TripFields) {
  return createPaymentSchema(trip).extend({ distanceKm: createDistanceSchema(), fare: createAmountSchema() });
}

/** Cash and cards are taken in the car. Other methods are not assumed to have been paid by the drop-off. */
export function getExpectedAmount(trip: TripFields): number {
  const method = getDefaultPaymentMethod(trip);
  return method === 'cash' || method === 'card' ? getAmountToCollect(trip) : 0;
}

export function getCompletionDefaults(trip: TripFields): CompletionFormValues {
  const distanceKm = trip.actualKm ?? trip.estKm;
  return {
    distanceKm: distanceKm === null ? '' : String(Number(distanceKm.toFixed(2))),
    fare: '',
    amount: formatMoneyInput(getExpectedAmount(trip)),
    method: getDefaultPaymentMethod(trip),
  };
}

export function getCompletionFields(
  trip: TripFields,
  completion: Completion,
  source: Source | undefined,
): Partial<TripFields> {
  const { fare } = completion;
  return {
    status: 'completed',
    actualKm: completion.distanceKm,
    ...(trip.fare === null && fare !== null && { fare, ...getCommissionUpdate(source, trip, fare) }),
    ...getPaymentFields(trip, completion),
  };
}
