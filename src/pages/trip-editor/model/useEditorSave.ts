import { useEffect, useRef } from 'react';

import { addTouchedFields, saveOrderEdits, setOrderOutcomes, type OrderOutcome } from '@/entities/capture';
import { useSettings } from '@/entities/settings';
import { createUnsavedTrip, type TripFields, type TripInput } from '@/entities/trip';
import { pickChangedInput, toTripInput, useSaveTrips } from '@/features/save-trip';
import { getRouteFields, listTripLegs, useRouteLoader } from '@/features/schedule';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useLocalStore } from '@/shared/storage';
import { showErrorToast } from '@/shared/ui';
import { useConflictCheck } from '@/widgets/conflict-sheet';

import { applyFormValues, listInputFields, type FieldName } from './form-values';
import { getChangedFields } from './trip-edit';
import { useEditorExit } from './useEditorExit';
import type { EditorForm } from './useEditorForm';
import type { EditorSubject } from './useEditorSubject';

export interface SaveOptions {
  isConfirming?: boolean;
  /** Opens the editor on another trip that is built from the saved one. */
  buildNextPrefill?: (trip: TripFields) => Partial<TripFields>;
}

export function useEditorSave(
  subject: EditorSubject,
  editor: EditorForm,
  onInvalid: (fields: FieldName[]) => void,
) {
  const { t } = useTranslation(['editor', 'common']);
  const store = useLocalStore();
  const { haptics, crashReporting } = useDeviceServices();
  const { airportWaitMin } = useSettings();
  const saveTrips = useSaveTrips();
  const loadRoutes = useRouteLoader();
  const { saveAfterCheck, sheetProps } = useConflictCheck();
  const exit = useEditorExit(subject, editor.editedFields.size > 0, () => void setOrderOutcome('dismissed'));
  const isSavingRef = useRef(false);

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

  async function writeEdits(completeInput: () => TripInput, options: SaveOptions): Promise<void> {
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
      return saveOrderEdits(store, capture.id, capture.orders.indexOf(order), changedFields);
    }
    const isConfirmed = options.isConfirming && input.status === 'pending';
    const fields = {
      ...(isStored ? changedFields : next),
      ...(isConfirmed && { status: 'confirmed' as const }),
    };
    await saveTrips([{ tripId, fields }]);
    await setOrderOutcome('saved');
  }

  async function checkAndSave(options: SaveOptions): Promise<void> {
    const invalidFields = await editor.validate({ isConfirming: Boolean(options.isConfirming) });
    if (invalidFields.length > 0) {
      haptics.play('error');
      return onInvalid(invalidFields);
    }
    const isEmpty = Object.keys(pickChangedInput(toTripInput({}, undefined), readInput())).length === 0;
    if (isEmpty && !subject.isStored) return showErrorToast(t('error.empty'));

    const routes = await loadRoutes(listTripLegs(readInput()));
    function completeInput(): TripInput {
      const input = readInput();
      const { estKm = null, estDurationMin = null } = getRouteFields(input, routes, airportWaitMin);
      return {
        ...input,
        estKm: input.estKm ?? estKm,
        estDurationMin: input.estDurationMin ?? estDurationMin,
      };
    }
    async function commitAndExit(): Promise<void> {
      try {
        await writeEdits(completeInput, options);
      } catch (error) {
        crashReporting.captureError(error);
        return showErrorToast(t('common:saveFailed'));
      }
      haptics.play('success');
      exit(latestRef.current.subject.tripId, options.buildNextPrefill);
    }
    // The order review shows each order's verdict itself.
    if (subject.isReview) return commitAndExit();
    await saveAfterCheck(createUnsavedTrip(subject.tripId, completeInput()), commitAndExit);
  }

  /** Each button guards against its own double tap; this guards against a tap on two of them. */
  async function save(options: SaveOptions = {}): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    await checkAndSave(options).finally(() => (isSavingRef.current = false));
  }

  return { save, sheetProps };
}
