import type { BaseRecord, Collection } from './collection';
import type { SyncState } from './sync-state';

export interface LocalState {
  accountId: string;
  /** Live records by collection name; read them with `selectRecords`. */
  records: Record<string, ReadonlyMap<string, BaseRecord>>;
  isHistoryLoaded: boolean;
  hasCompletedPull: boolean;
  /** The number of user actions that have not been synced. */
  queuedEntryCount: number;
  syncState: SyncState;
}

export function selectRecords<T extends BaseRecord>(
  state: LocalState,
  { name }: Collection<T>,
): ReadonlyMap<string, T> {
  const records = state.records[name];
  if (!records) throw new Error(`Collection "${name}" was not passed to createLocalStore`);
  return records as ReadonlyMap<string, T>;
}
