import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/shared/lib/context';

import type { BaseRecord, Collection } from './collection';
import { type LocalState, selectRecords } from './local-state';
import type { LocalStore } from './local-store';

export const LocalStoreContext = createContext<LocalStore | null>(null);

export function useLocalStore(): LocalStore {
  return useRequiredContext(LocalStoreContext, 'LocalStoreContext');
}

export function useLocalState<T>(selector: (state: LocalState) => T): T {
  return useStore(useLocalStore().state, selector);
}

export function useIsHistoryLoaded(): boolean {
  return useLocalState((state) => state.isHistoryLoaded);
}

/** Whether every record that ends at or after `instant` is in memory. */
export function useIsLoadedSince(instant: number): boolean {
  const { recentCutoff } = useLocalStore();
  return useLocalState((state) => state.isHistoryLoaded || instant >= recentCutoff);
}

export function useRecords<T extends BaseRecord>(collection: Collection<T>): ReadonlyMap<string, T> {
  return useLocalState((state) => selectRecords(state, collection));
}

export function useRecord<T extends BaseRecord>(
  collection: Collection<T>,
  id: string | null | undefined,
): T | undefined {
  return useLocalState((state) => (id ? selectRecords(state, collection).get(id) : undefined));
}
