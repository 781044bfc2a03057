export { deleteAccountKeys, formatAccountKey } from './account-keys';
export { type Change, createChange, expandFieldGroups, type QueuedChange } from './change';
export {
  type BaseRecord,
  type Collection,
  defineCollection,
  type Fields,
  formatRecordKey,
  type RecordFields,
  SYNCED_COLLECTION_NAMES,
  type SyncedCollectionName,
  type SyncedRecord,
} from './collection';
export { isDeepEqual } from './is-deep-equal';
export { type LocalState, selectRecords } from './local-state';
export { createLocalStore, type LocalStore, type PulledRecord, UNDO_WINDOW_MS } from './local-store';
export {
  LocalStoreContext,
  useIsLoadedSince,
  useLocalState,
  useLocalStore,
  useRecord,
  useRecords,
} from './local-store-context';
export { createMutex } from './mutex';
export type { AnyRecord, RecordUpdate } from './record-table';
export { RecordDeletedError } from './stamp-changes';
export { createStoredValueParser, serializeStoredValue } from './stored-format';
