import { useEffect, useState } from 'react';

import { useDeviceServices, type Files, type LocalFile } from '@/shared/device';
import {
  createMutex,
  defineCollection,
  useLocalStore,
  useRecord,
  useRecords,
  type LocalStore,
} from '@/shared/storage';

import { CAPTURE_DEFAULTS, type Capture, type Order, type OrderOutcome } from './capture';

function isUnfinished({ extractionStatus, orders }: Capture): boolean {
  return (
    extractionStatus === 'pending' ||
    extractionStatus === 'failed' ||
    orders.some(({ outcome }) => outcome === 'waiting' || outcome === 'filled')
  );
}

export const captureCollection = defineCollection<Capture>('captures', CAPTURE_DEFAULTS, {
  getEndTime: (capture) => (isUnfinished(capture) ? null : capture.capturedAt),
});

const runExclusive = createMutex();

/** Applies the fields that `getUpdate` returns to the latest copy. Does nothing if the capture is gone. */
export function updateCapture(
  store: LocalStore,
  captureId: string,
  getUpdate: (capture: Capture) => Partial<Capture>,
): Promise<void> {
  return runExclusive(async () => {
    const capture = store.getRecords(captureCollection).get(captureId);
    if (capture) await store.put(captureCollection, { ...capture, ...getUpdate(capture) });
  });
}

export function updateOrders(
  store: LocalStore,
  captureId: string,
  getUpdate: (order: Order, orderIndex: number) => Partial<Order> | null,
): Promise<void> {
  return updateCapture(store, captureId, ({ orders }) => ({
    orders: orders.map((order, orderIndex) => ({ ...order, ...getUpdate(order, orderIndex) })),
  }));
}

export function updateOrder(
  store: LocalStore,
  captureId: string,
  orderIndex: number,
  getUpdate: (order: Order) => Partial<Order>,
): Promise<void> {
  return updateOrders(store, captureId, (order, index) => (index === orderIndex ? getUpdate(order) : null));
}

/** Adds `edits` (changed `TripInput` values) to the order's earlier edits. */
export function saveOrderEdits(
  store: LocalStore,
  captureId: string,
  orderIndex: number,
  edits: Order['edits'],
): Promise<void> {
  return updateOrder(store, captureId, orderIndex, (order) => ({ edits: { ...order.edits, ...edits } }));
}

export function setOrderOutcomes(
  store: LocalStore,
  captureId: string,
  outcomeByOrderIndex: Readonly<Record<number, OrderOutcome>>,
): Promise<void> {
  return updateOrders(store, captureId, (order, index) => ({
    outcome: outcomeByOrderIndex[index] ?? order.outcome,
  }));
}

/** Protects `fields` of the capture's draft from a later extraction result. */
export function addTouchedFields(
  store: LocalStore,
  captureId: string,
  fields: readonly string[],
): Promise<void> {
  return updateCapture(store, captureId, ({ touchedFields }) => ({
    touchedFields: [...new Set([...touchedFields, ...fields])],
  }));
}

/** Stores `capture` with a durable copy of `file`. If it rejects, neither is stored. */
export async function addCapture(
  store: LocalStore,
  files: Files,
  capture: Capture,
  file: LocalFile | null,
): Promise<void> {
  const fileName = file && (await files.persist(store.accountId, file));
  try {
    await store.put(captureCollection, { ...capture, fileName });
  } catch (error) {
    if (fileName) await files.remove(store.accountId, fileName);
    throw error;
  }
}

/** The file goes first, so that a failure leaves a capture to remove later and never an orphaned file. */
export function removeCapture(store: LocalStore, files: Files, { id, fileName }: Capture): Promise<void> {
  return runExclusive(async () => {
    if (fileName) await files.remove(store.accountId, fileName);
    await store.remove(captureCollection, id);
  });
}

export function useCaptures(): ReadonlyMap<string, Capture> {
  return useRecords(captureCollection);
}

/** Undefined on any phone other than the one that made the capture. */
export function useCapture(captureId: string | null | undefined): Capture | undefined {
  return useRecord(captureCollection, captureId);
}

/** The capture's image or recording; null for text, while it loads, and if the file is gone. */
export function useCaptureFile(capture: Pick<Capture, 'fileName'> | undefined): LocalFile | null {
  const { files, crashReporting } = useDeviceServices();
  const { accountId } = useLocalStore();
  const fileName = capture?.fileName;
  const [resolved, setResolved] = useState<{ fileName: string; file: LocalFile | null }>();
  useEffect(() => {
    if (!fileName) return;
    files
      .resolve(accountId, fileName)
      .then((file) => setResolved({ fileName, file }), crashReporting.captureError);
  }, [files, crashReporting, accountId, fileName]);
  return resolved && resolved.fileName === fileName ? resolved.file : null;
}
