import { useEffect, useRef } from 'react';

import { addTouchedFields, saveOrderEdits, setOrderOutcomes, type OrderOutcome } from '@/entities/capture';
import { type TripInput } from '@/entities/trip';
import { useSaveTrips } from '@/features/save-trip';
import { useDeviceServices } from '@/shared/device';
import { useLocalStore } from '@/shared/storage';

import { applyFormValues, listInputFields } from './form-values';
import { getChangedFields } from './trip-edit';
import type { EditorForm } from './useEditorForm';
import type { EditorSubject } from './useEditorSubject';

/** Reads the form and writes it to the trip or, during a review, to the order. */
export function useEditorWrite(subject: EditorSubject, editor: EditorForm) {
  const store = useLocalStore();
  const { crashReporting } = useDeviceServices();
  const saveTrips = useSaveTrips();

  // The trip can change while routes load and while the conflict sheet is open.
  const latestRef = useRef({ subject, editor });
  useEffect(() => {
    latestRef.current = { subject, editor };
  });

  function readInput(): TripInput {
    return applyFormValues(latestRef.current.subject.input, editor.form.getValues(), editor.region);
  }

  async function setOrderOutcome(outcome: OrderOutcome): Promise<void> {
    const { capture, order } = latestRef.current.subject;
    if (!capture || !order) return;
    // An order that stays listed can only be saved again under the same trip id, so this failure is harmless.
    await setOrderOutcomes(store, capture.id, { [capture.orders.indexOf(order)]: outcome }).catch(
      crashReporting.captureError,
    );
  }

  /** Resolves to the id of the trip. */
  async function writeEdits(completeInput: () => TripInput, isConfirming: boolean): Promise<string> {
    const { tripId, input, isStored, isReview, capture, order } = latestRef.current.subject;
    if (capture?.draftTripId === tripId) {
      await addTouchedFields(
        store,
        capture.id,
        [...latestRef.current.editor.editedFields].flatMap(listInputFields),
      );
    }
    const next = completeInput();
    const changedFields = getChangedFields(latestRef.current.subject.input, next, editor.region);
    if (isReview && capture && order) {
      await saveOrderEdits(store, capture.id, capture.orders.indexOf(order), changedFields);
      return tripId;
    }
    const isConfirmed = isConfirming && input.status === 'pending';
    const fields = {
      ...(isStored ? changedFields : next),
      ...(isConfirmed && { status: 'confirmed' as const }),
    };
    await saveTrips([{ tripId, fields }]);
    await setOrderOutcome('saved');
    return tripId;
  }

  return { readInput, setOrderOutcome, writeEdits };
}
