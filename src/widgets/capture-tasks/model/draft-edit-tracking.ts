import { addTouchedFields, captureCollection, findOrderByTripId, updateOrders } from '@/entities/capture';
import { EMPTY_TRIP_FIELDS, tripCollection, type Trip, type TripFields } from '@/entities/trip';
import type { DeviceServices, Unsubscribe } from '@/shared/device';
import { isDeepEqual, type LocalStore } from '@/shared/storage';

const TRIP_FIELDS = Object.keys(EMPTY_TRIP_FIELDS) as (keyof TripFields)[];

async function trackEdit(store: LocalStore, previous: Trip, next: Trip): Promise<void> {
  const capture = store.getRecords(captureCollection).get(next.captureId ?? '');
  if (capture?.draftTripId !== next.id) return;
  const changedFields = TRIP_FIELDS.filter((field) => !isDeepEqual(previous[field], next[field]));
  if (changedFields.length === 0) return;

  if (capture.extractionStatus !== 'done') {
    await addTouchedFields(store, capture.id, changedFields);
  } else if (findOrderByTripId(capture, next.id)?.outcome === 'filled') {
    await updateOrders(store, capture.id, ({ tripId }) => (tripId === next.id ? { outcome: 'saved' } : null));
  }
}

/** An edit of a draft, on any phone, protects its fields before extraction and counts as a check after it. */
export function startDraftEditTracking(store: LocalStore, { crashReporting }: DeviceServices): Unsubscribe {
  return store.subscribeToRecords(tripCollection, (updates) => {
    for (const { previous, next } of updates) {
      if (previous && next) trackEdit(store, previous, next).catch(crashReporting.captureError);
    }
  });
}
