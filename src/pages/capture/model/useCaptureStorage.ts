import { useRef } from 'react';

import {
  addCapture,
  CAPTURE_DEFAULTS,
  createOrder,
  type Capture,
  type CaptureSource,
} from '@/entities/capture';
import type { TripInput } from '@/entities/trip';
import {
  isRetryableFailure,
  MAX_TEXT_LENGTH,
  type Extraction,
  type ExtractionFailure,
} from '@/features/order-extraction';
import { useSaveTrips } from '@/features/save-trip';
import { useDeviceServices } from '@/shared/device';
import { useLocalStore } from '@/shared/storage';

import type { Submission } from './useCaptureInputs';

function getDraftStatus(failure: ExtractionFailure | null): Capture['extractionStatus'] {
  if (failure === null) return 'none';
  return isRetryableFailure(failure) ? 'pending' : 'failed';
}

/** Stores a submission as a capture. Both functions reject if the phone cannot write. */
export function useCaptureStorage(source: CaptureSource | null) {
  const store = useLocalStore();
  const { files, createId, getLocale } = useDeviceServices();
  const saveTrips = useSaveTrips();
  // The ids outlive a failed attempt, so that trying again cannot add a second draft.
  const idsRef = useRef<{ captureId: string; tripId: string } | null>(null);
  const getIds = () => (idsRef.current ??= { captureId: createId(), tripId: createId() });

  async function storeCapture({ input, attachment }: Submission, fields: Partial<Capture>): Promise<Capture> {
    const capture: Capture = {
      ...CAPTURE_DEFAULTS,
      capturedAt: Date.now(),
      timeZone: getLocale().timeZone,
      id: getIds().captureId,
      kind: attachment?.kind ?? 'text',
      text: input.kind === 'text' ? input.text : null,
      source,
      ...fields,
    };
    await addCapture(store, files, capture, attachment?.file ?? null);
    idsRef.current = null;
    return capture;
  }

  function storeExtraction(submission: Submission, { recognizedText, orders }: Extraction): Promise<Capture> {
    return storeCapture(submission, {
      extractionStatus: 'done',
      recognizedText,
      orders: orders.map((order) => createOrder(order, createId())),
    });
  }

  /** Resolves to the id of the pending trip. It is written first: a capture without a trip gets removed. */
  async function storeDraft(
    submission: Submission,
    failure: ExtractionFailure | null,
    prefill: Partial<TripInput> = {},
  ): Promise<string> {
    const { captureId, tripId } = getIds();
    const { input } = submission;
    const orderText = input.kind === 'text' ? [...input.text].slice(0, MAX_TEXT_LENGTH).join('') : null;
    await saveTrips([{ tripId, fields: { ...prefill, ...source, captureId, orderText } }]);
    await storeCapture(submission, {
      draftTripId: tripId,
      extractionStatus: getDraftStatus(failure),
      failureCode: failure,
    });
    return tripId;
  }

  return { storeExtraction, storeDraft };
}
