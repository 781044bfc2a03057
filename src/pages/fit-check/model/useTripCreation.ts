import { addCapture, createOrder } from '@/entities/capture';
import { pickChangedInput, toTripInput } from '@/features/save-trip';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useLocalStore } from '@/shared/storage';
import { showErrorToast, useLeaveGuard } from '@/shared/ui';

import { buildPrefill, type Candidate } from './candidate';
import type { PastedOrder } from './usePastedOrders';

/** Asks before unsaved input is left, and returns the function that replaces the page with the editor. */
export function useTripCreation(hasInput: boolean, pastedOrder: PastedOrder | null) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useLocalStore();
  const { files, createId, crashReporting } = useDeviceServices();
  const { allowLeave } = useLeaveGuard(hasInput);

  function openEditor(params: ReactNavigation.RootParamList['TripEditor']): void {
    allowLeave();
    navigation.replace('TripEditor', params);
  }

  return async (candidate: Candidate): Promise<void> => {
    if (!pastedOrder) return openEditor({ mode: 'create', prefill: buildPrefill(candidate) });
    // The editor reads the message and the highlights from a stored capture. The message's other orders
    // were only checked, so they are left out and do not become drafts.
    const { capture, order } = pastedOrder;
    const edits = pickChangedInput(toTripInput(order.fields, undefined), toTripInput(candidate, undefined));
    const orders = [{ ...createOrder(order, createId()), edits }];
    try {
      await addCapture(store, files, { ...capture, orders }, null);
    } catch (error) {
      crashReporting.captureError(error);
      return showErrorToast(t('saveFailed'));
    }
    openEditor({ mode: 'order', captureId: capture.id, orderIndex: 0 });
  };
}
