export { default as isDeepEqual } from 'fast-deep-equal';

export { deleteAccountKeys } from './account-keys';
export { type Change, createChange, expandFieldGroups, type QueuedChange } from './change';
export { defineCollection, type Fields, formatRecordKey, SYNCED_COLLECTION_NAMES } from './collection';
export { type LocalState, selectRecords } from './local-state';
export { createLocalStore, type LocalStore, type PulledRecord } from './local-store';
export {
  LocalStoreContext,
  useIsHistoryLoaded,
  useIsLoadedSince,
  useLocalState,
  useLocalStore,
  useRecord,
  useRecords,
} from './local-store-context';
export { createMutex } from './mutex';
export type { AnyRecord } from './record-table';
export { createStoredValueParser, serializeStoredValue } from './stored-format';
export { UNDO_WINDOW_MS } from './undo-windows';
