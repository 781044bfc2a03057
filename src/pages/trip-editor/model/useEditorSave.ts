import { useRef } from 'react';

import { useSettings } from '@/entities/settings';
import { createUnsavedTrip, type TripFields, type TripInput } from '@/entities/trip';
import { pickChangedInput, toTripInput } from '@/features/save-trip';
import { fillRouteFields, listTripLegs, useRouteLoader } from '@/features/schedule';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { showErrorToast } from '@/shared/ui';
import { useConflictCheck } from '@/widgets/conflict-sheet';

import { type FieldName } from './form-values';
import { useEditorExit } from './useEditorExit';
import type { EditorForm } from './useEditorForm';
import type { EditorSubject } from './useEditorSubject';
import { useEditorWrite } from './useEditorWrite';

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
  const { haptics, crashReporting } = useDeviceServices();
  const { airportWaitMin } = useSettings();
  const { readInput, setOrderOutcome, writeEdits } = useEditorWrite(subject, editor);
  const loadRoutes = useRouteLoader();
  const { saveAfterCheck, sheetProps } = useConflictCheck();
  const exitEditor = useEditorExit(
    subject,
    editor.editedFields.size > 0,
    () => void setOrderOutcome('dismissed'),
  );
  const isSavingRef = useRef(false);

  async function checkAndSave(options: SaveOptions): Promise<void> {
    const invalidFields = await editor.validateForm({ isConfirming: Boolean(options.isConfirming) });
    if (invalidFields.length > 0) {
      haptics.play('error');
      return onInvalid(invalidFields);
    }
    const isEmpty = Object.keys(pickChangedInput(toTripInput({}, undefined), readInput())).length === 0;
    if (isEmpty && !subject.isStored) return showErrorToast(t('error.empty'));

    const routes = await loadRoutes(listTripLegs(readInput()));
    function completeInput(): TripInput {
      const input = readInput();
      return { ...input, ...fillRouteFields(input, routes, airportWaitMin) };
    }
    async function commitAndExit(): Promise<void> {
      let tripId: string;
      try {
        tripId = await writeEdits(completeInput, Boolean(options.isConfirming));
      } catch (error) {
        crashReporting.captureError(error);
        return showErrorToast(t('common:saveFailed'));
      }
      haptics.play('success');
      exitEditor(tripId, options.buildNextPrefill);
    }
    // The order review shows each order's verdict itself.
    if (subject.isReview) return commitAndExit();
    await saveAfterCheck(createUnsavedTrip(subject.tripId, completeInput()), commitAndExit);
  }

  /** Each button guards against its own double tap; this guards against a tap on two of them. */
  async function saveTrip(options: SaveOptions = {}): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    await checkAndSave(options).finally(() => (isSavingRef.current = false));
  }

  return { saveTrip, sheetProps };
}
