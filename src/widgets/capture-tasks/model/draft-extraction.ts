import { captureCollection, updateCapture, type Capture } from '@/entities/capture';
import { tripCollection } from '@/entities/trip';
import {
  isRetryableFailure,
  requestExtraction,
  type ExtractionFailure,
  type ExtractionInput,
} from '@/features/order-extraction';
import type { ApiClient } from '@/shared/api';
import type { DeviceServices, Unsubscribe } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { SECOND_MS } from '@/shared/lib/time';
import { createMutex } from '@/shared/storage';
import { showToast } from '@/shared/ui';

import { applyExtraction, type ApplyContext } from './apply-extraction';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;
const MAX_FAILED_ATTEMPT_COUNT = 5;

interface ExtractionContext extends ApplyContext {
  services: DeviceServices;
  client: ApiClient;
}

async function readInput(
  { store, services }: ExtractionContext,
  capture: Capture,
): Promise<ExtractionInput | null> {
  if (capture.text !== null || capture.kind === 'text') return { kind: 'text', text: capture.text ?? '' };
  const file = capture.fileName && (await services.files.resolve(store.accountId, capture.fileName));
  return file ? { kind: capture.kind, file } : null;
}

function getFailureUpdate(capture: Capture, failure: ExtractionFailure): Partial<Capture> {
  const failedAttemptCount = capture.failedAttemptCount + 1;
  const isRetried = isRetryableFailure(failure) && failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT;
  return { failureCode: failure, failedAttemptCount, extractionStatus: isRetried ? 'pending' : 'failed' };
}

/** Extracts the pending drafts one at a time, whenever the server may have become reachable. */
export function startDraftExtraction(context: ExtractionContext): Unsubscribe {
  const { store, services, client } = context;
  const controller = new AbortController();
  const runExclusive = createMutex();
  const retryAtByCaptureId = new Map<string, number>();
  let isRunQueued = false;

  async function extractDraft(capture: Capture): Promise<void> {
    const input = await readInput(context, capture);
    const result = input
      ? await requestExtraction(services, input, capture, { client, signal: controller.signal })
      : ({ kind: 'failed', failure: 'file_missing' } as const);
    if (result.kind === 'cancelled' || controller.signal.aborted) return;
    if (result.kind === 'extracted') {
      await applyExtraction(context, capture.id, result);
      return showToast({ message: i18n.t('drafts:extractedToast'), icon: 'sparkles', tone: 'accent' });
    }
    // These say nothing about the input, so they use up no attempt.
    if (result.failure === 'offline' || result.failure === 'signed_out') return;
    retryAtByCaptureId.set(capture.id, Date.now() + RETRY_INTERVAL_MS * 2 ** capture.failedAttemptCount);
    await updateCapture(store, capture.id, (latest) => getFailureUpdate(latest, result.failure));
  }

  function isDue({ id, extractionStatus, draftTripId, failedAttemptCount }: Capture): boolean {
    if (extractionStatus !== 'pending' || !store.getRecords(tripCollection).has(draftTripId ?? ''))
      return false;
    return failedAttemptCount === 0 || (retryAtByCaptureId.get(id) ?? 0) <= Date.now();
  }

  function requestRun(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    void runExclusive(async () => {
      isRunQueued = false;
      for (const capture of store.getRecords(captureCollection).values()) {
        if (controller.signal.aborted) return;
        if (isDue(capture)) await extractDraft(capture).catch(services.crashReporting.captureError);
      }
    });
  }

  const timer = setInterval(requestRun, RETRY_INTERVAL_MS);
  const unsubscribers = [
    services.network.subscribe((isOnline) => isOnline && requestRun()),
    services.appLifecycle.subscribe((visibility) => visibility === 'foreground' && requestRun()),
    store.state.subscribe((state, previous) => {
      if (state.syncState.lastSyncedAt !== previous.syncState.lastSyncedAt) requestRun();
    }),
    store.subscribeToRecords(captureCollection, (updates) => {
      const isRetryRequested = updates.some(
        ({ previous, next }) =>
          previous && previous.extractionStatus !== 'pending' && next?.extractionStatus === 'pending',
      );
      if (isRetryRequested) requestRun();
    }),
  ];
  requestRun();

  return () => {
    controller.abort();
    clearInterval(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
