import { passengerCollection } from '@/entities/passenger';
import { sourceCollection } from '@/entities/source';
import { tripCollection } from '@/entities/trip';
import { useDeviceServices } from '@/shared/device';
import { useLocalStore, type LocalStore } from '@/shared/storage';

import type { SaveContext } from './save-context';
import { buildTripChanges, type TripEdit } from './trip-changes';

export function getSaveContext(store: LocalStore, createId: () => string): SaveContext {
  return {
    trips: store.getRecords(tripCollection),
    passengers: store.getRecords(passengerCollection),
    sources: store.getRecords(sourceCollection),
    isHistoryLoaded: store.state.getState().isHistoryLoaded,
    createId,
  };
}

/** Saves `edits` in one commit. If it rejects, nothing has changed. */
export async function saveTrips(
  store: LocalStore,
  createId: () => string,
  edits: readonly TripEdit[],
): Promise<void> {
  // The owner of a phone number may be among the passengers that load after launch.
  if (edits.some(({ fields }) => fields.passengerPhone || fields.passengerId)) await store.loadHistory();
  await store.commit(buildTripChanges(edits, getSaveContext(store, createId)));
}

export function useSaveTrips(): (edits: readonly TripEdit[]) => Promise<void> {
  const store = useLocalStore();
  const { createId } = useDeviceServices();
  return (edits) => saveTrips(store, createId, edits);
}
