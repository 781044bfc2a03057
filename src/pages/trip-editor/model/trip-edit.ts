import type { TripInput } from '@/entities/trip';
import { pickChangedInput } from '@/features/save-trip';

import { applyFormValues, toFormValues } from './form-values';

/**
 * The fields of `next` that the driver changed. `base` goes through the form first, so that a value which the
 * form merely spells differently is not written back over an edit from another phone.
 */
export function getChangedFields(
  base: TripInput,
  next: TripInput,
  region: string | null,
): Partial<TripInput> {
  const changedFields = pickChangedInput(applyFormValues(base, toFormValues(base, region), region), next);
  if (changedFields.sourceId === undefined) return changedFields;
  // The form has applied the source's defaults, and one that the driver then cleared must stay empty.
  const { paymentMethod, passengerPayableAmount, commissionAmount } = next;
  return { ...changedFields, paymentMethod, passengerPayableAmount, commissionAmount };
}
