import { captureCollection, listWaitingOrders, removeCapture, type Capture } from '@/entities/capture';
import { tripCollection } from '@/entities/trip';
import type { DeviceServices, Unsubscribe } from '@/shared/device';
import type { LocalStore } from '@/shared/storage';

function listUnusedCaptures(store: LocalStore): Capture[] {
  const trips = store.getRecords(tripCollection);
  const unusedCaptures = new Map(store.getRecords(captureCollection));
  for (const { captureId } of trips.values()) {
    if (captureId !== null) unusedCaptures.delete(captureId);
  }
  return [...unusedCaptures.values()].filter((capture) => listWaitingOrders(capture, trips).length === 0);
}

/** Removes each capture, with its file, once no trip uses it and none of its orders waits for review. */
export function startCaptureCleanup(
  store: LocalStore,
  { files, crashReporting }: DeviceServices,
): Unsubscribe {
  let isCleanupDue = true;

  function removeUnusedCaptures(): void {
    // An old trip may not be in memory yet, and a deletion that is still queued may be undone.
    const { isHistoryLoaded, queuedEntryCount } = store.state.getState();
    if (!isCleanupDue || !isHistoryLoaded || queuedEntryCount > 0) return;
    isCleanupDue = false;
    for (const capture of listUnusedCaptures(store)) {
      removeCapture(store, files, capture).catch(crashReporting.captureError);
    }
  }

  function requestCleanup(): void {
    isCleanupDue = true;
    removeUnusedCaptures();
  }

  const unsubscribers = [
    store.state.subscribe(removeUnusedCaptures),
    store.subscribeToRecords(
      tripCollection,
      (updates) => updates.some(({ next }) => !next) && requestCleanup(),
    ),
    store.subscribeToRecords(
      captureCollection,
      (updates) => updates.some(({ previous, next }) => previous && next) && requestCleanup(),
    ),
  ];
  removeUnusedCaptures();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
