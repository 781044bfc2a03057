import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Capture, CaptureSource } from '@/entities/capture';
import { usePassengers } from '@/entities/passenger';
import { useTripIndex } from '@/entities/trip';
import { useOrderExtraction, type ExtractionFailure } from '@/features/order-extraction';
import { findDuplicateTrip } from '@/features/order-matching';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import type { DayKey } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { showErrorToast, showToast, useLeaveGuard } from '@/shared/ui';

import type { CaptureInputs } from './useCaptureInputs';
import { useCaptureStorage } from './useCaptureStorage';

type Routes = ReactNavigation.RootParamList;
type Destination = ['TripEditor', Routes['TripEditor']] | ['OrderReview', Routes['OrderReview']];

interface FlowOptions {
  inputs: CaptureInputs;
  source: CaptureSource | null;
  day: DayKey | undefined;
  isRecording: boolean;
}

/** Takes the open tab's input to the editor, the order review or a draft. */
export function useCaptureFlow({ inputs, source, day, isRecording }: FlowOptions) {
  const { t } = useTranslation(['capture', 'common']);
  const navigation = useAppNavigation();
  const { haptics, crashReporting } = useDeviceServices();
  const matchContext = { index: useTripIndex(), passengers: usePassengers() };
  const extraction = useOrderExtraction();
  const storage = useCaptureStorage(source);
  const { allowLeave } = useLeaveGuard(inputs.hasContent || isRecording);
  const [failure, setFailure] = useState<ExtractionFailure | null>(null);
  const { submission } = inputs;

  /** The page stays in the stack for as long as another tab holds input. */
  function leavePage(destination?: Destination): void {
    const [name, params] = destination ?? [];
    setFailure(null);
    if (inputs.hasUnsubmittedContent) {
      inputs.update(submission?.reset ?? {});
      if (name) navigation.dispatch(StackActions.push(name, params));
    } else {
      allowLeave();
      const action = name ? StackActions.replace(name, params) : StackActions.pop();
      // Without a target the action applies to the top page, which may be a share that arrived meanwhile.
      navigation.dispatch({ ...action, target: navigation.getState().key });
    }
  }

  function getDestination({ id: captureId, orders }: Capture): Destination {
    const [order, ...otherOrders] = orders;
    const isOneNewOrder =
      order?.intent === 'create' &&
      otherOrders.length === 0 &&
      !findDuplicateTrip(order.fields, matchContext);
    return isOneNewOrder
      ? ['TripEditor', { mode: 'order', captureId, orderIndex: 0 }]
      : ['OrderReview', { captureId }];
  }

  function reportSaveError(error: unknown): void {
    crashReporting.captureError(error);
    showErrorToast(t('common:saveFailed'));
  }

  async function extract(): Promise<void> {
    if (!submission) return;
    Keyboard.dismiss();
    setFailure(null);
    const result = await extraction.extract(submission.input);
    if (result.kind === 'cancelled') return;
    haptics.play(result.kind === 'extracted' ? 'success' : 'warning');
    if (result.kind === 'failed') return setFailure(result.failure);
    await storage
      .storeExtraction(submission, result)
      .then((capture) => leavePage(getDestination(capture)), reportSaveError);
  }

  async function saveDraft(): Promise<void> {
    if (!submission) return;
    await storage.storeDraft(submission, failure).then(() => {
      showToast({ message: t('draftSaved'), icon: 'checkmark-circle', tone: 'success' });
      leavePage();
    }, reportSaveError);
  }

  async function enterManually(): Promise<void> {
    const prefill = day ? { pickupDate: day } : {};
    if (!submission) return leavePage(['TripEditor', { mode: 'create', prefill: { ...prefill, ...source } }]);
    await storage
      .storeDraft(submission, failure, prefill)
      .then((tripId) => leavePage(['TripEditor', { mode: 'edit', tripId }]), reportSaveError);
  }

  function startDictation(): void {
    setFailure(null);
    inputs.update({ tab: 'text', isDictating: true });
  }

  return {
    progress: extraction.progress,
    failure,
    extract,
    cancel: extraction.cancel,
    dismissFailure: () => setFailure(null),
    saveDraft,
    enterManually,
    startDictation,
  };
}
