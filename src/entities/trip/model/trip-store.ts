import { useStore, type StoreApi } from 'zustand';
import { createStore } from 'zustand/vanilla';

import {
  createChange,
  defineCollection,
  useLocalStore,
  useRecord,
  useRecords,
  type Change,
  type LocalStore,
} from '@/shared/storage';

import { getEndAt, isTimed } from './interval';
import { EMPTY_TRIP_FIELDS, type Trip, type TripFields } from './trip';
import { createTripIndex, type TripIndex } from './trip-index';

export const tripCollection = defineCollection<Trip>('trips', EMPTY_TRIP_FIELDS, {
  fieldGroups: [
    ['pickupAt', 'pickupDate', 'dropoffAt'],
    ['originText', 'originLat', 'originLng'],
    ['destText', 'destLat', 'destLng'],
    ['sourceId', 'sourceType', 'sourceName'],
  ],
  references: { passengerId: 'passengers' },
  // Drafts and a trip in progress appear on Today whatever their date, so they load at launch.
  getEndTime: (trip) =>
    isTimed(trip) && trip.status !== 'in_progress' && trip.status !== 'pending' ? getEndAt(trip) : null,
});

const indexStores = new WeakMap<LocalStore, StoreApi<TripIndex>>();

function createIndexStore(store: LocalStore): StoreApi<TripIndex> {
  const { replaceTrip, ...queries } = createTripIndex(store.getRecords(tripCollection).values());
  const indexStore = createStore<TripIndex>(() => queries);
  store.subscribeToRecords(tripCollection, (updates) => {
    for (const { previous, next } of updates) replaceTrip(previous, next);
    // The index changes in place; a new object identity invalidates what was derived from it.
    indexStore.setState({ ...queries }, true);
  });
  return indexStore;
}

function getIndexStore(store: LocalStore): StoreApi<TripIndex> {
  const indexStore = indexStores.get(store) ?? createIndexStore(store);
  indexStores.set(store, indexStore);
  return indexStore;
}

export function getTripIndex(store: LocalStore): TripIndex {
  return getIndexStore(store).getState();
}

/** The returned object is replaced whenever a trip changes. */
export function useTripIndex(): TripIndex {
  return useStore(getIndexStore(useLocalStore()));
}

export function useTrips(): ReadonlyMap<string, Trip> {
  return useRecords(tripCollection);
}

export function useTrip(tripId: string | null | undefined): Trip | undefined {
  return useRecord(tripCollection, tripId);
}

export function createTripChange(tripId: string, fields: Partial<TripFields>): Change {
  return createChange(tripCollection, tripId, fields);
}
