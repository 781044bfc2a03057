import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore, RecordKey, RecordStore } from '@/shared/device';

import type { Change, QueuedChange } from './change';
import { ChangeQueue, type ChangeRevisions } from './change-queue';
import type {
  BaseRecord,
  Collection,
  LocalCollection,
  SyncedCollection,
  SyncedCollectionName,
} from './collection';
import { type LocalState, selectRecords } from './local-state';
import { createMutex } from './mutex';
import { RecordCache } from './record-cache';
import { RecordLoader } from './record-loader';
import { type AnyRecord, parseRecordRow, type RecordUpdate } from './record-table';
import { getNextUpdatedAt, stampChanges } from './stamp-changes';
import { createSyncStateRow, INITIAL_SYNC_STATE, readSyncState, type SyncState } from './sync-state';
import { UndoWindows } from './undo-windows';

interface LocalStoreOptions {
  accountId: string;
  collections: readonly Collection<BaseRecord>[];
  recordStore: RecordStore;
  keyValueStore: KeyValueStore;
  getCurrentTime?: () => number;
}

export interface PulledRecord {
  collection: SyncedCollectionName;
  record: AnyRecord;
}

/** One account's records: the last pulled copy with the queued changes applied in order. */
export class LocalStore {
  readonly accountId: string;
  readonly collections: readonly Collection<BaseRecord>[];
  readonly state: StoreApi<LocalState>;
  readonly getCurrentTime: () => number;
  private readonly recordStore: RecordStore;
  private readonly queue: ChangeQueue;
  private readonly cache: RecordCache;
  private readonly loader: RecordLoader;
  private readonly runExclusive = createMutex();
  private readonly queueListeners = new Set<() => void>();
  private readonly undoWindows = new UndoWindows(() => this.notifyQueueListeners());
  private isClosed = false;

  constructor(options: LocalStoreOptions) {
    this.accountId = options.accountId;
    this.collections = options.collections;
    this.recordStore = options.recordStore;
    this.getCurrentTime = options.getCurrentTime ?? (() => Date.now());
    this.queue = new ChangeQueue(options.keyValueStore, options.accountId);
    this.cache = new RecordCache(options.collections, this.queue);
    this.loader = new RecordLoader(options.recordStore, this.cache, this.getCurrentTime());
    this.state = createStore<LocalState>(() => ({
      accountId: options.accountId,
      records: this.cache.getLiveRecords(),
      isHistoryLoaded: false,
      hasCompletedPull: false,
      queuedEntryCount: 0,
      syncState: INITIAL_SYNC_STATE,
    }));
  }

  /** Records that ended before this instant are loaded by `loadHistory`. */
  get recentCutoff(): number {
    return this.loader.recentCutoff;
  }

  getRecords<T extends BaseRecord>(collection: Collection<T>): ReadonlyMap<string, T> {
    return selectRecords(this.state.getState(), collection);
  }

  /** Calls `listener` with only the records that changed, right after `state` has been updated. */
  subscribeToRecords<T extends BaseRecord>(
    collection: Collection<T>,
    listener: (updates: RecordUpdate<T>[]) => void,
  ): () => void {
    const { listeners } = this.cache.getTable(collection.name);
    const untypedListener = listener as (updates: RecordUpdate<BaseRecord>[]) => void;
    listeners.add(untypedListener);
    return () => listeners.delete(untypedListener);
  }

  /** Stores one user action durably and atomically. If it rejects, nothing has changed. */
  commit(changes: Change[]): Promise<void> {
    return this.runWhileOpen(async () => {
      await this.ensureLoaded(changes.map(({ collection, id }) => ({ collection: collection.name, id })));
      const queuedChanges = stampChanges(changes, this.cache, this.getServerTime());
      if (queuedChanges.length === 0) return;
      await this.queue.append(queuedChanges);
      this.publish(queuedChanges);
      this.notifyQueueListeners();
    });
  }

  /** Hides a record at once and returns an undo function, which resolves to false if it is too late. */
  commitDeletion({ name }: SyncedCollection<BaseRecord>, id: string): Promise<() => Promise<boolean>> {
    return this.runWhileOpen(async () => {
      await this.ensureLoaded([{ collection: name, id }]);
      const record = this.cache.getTable(name).live.get(id);
      if (!record) return () => Promise.resolve(false);

      const updatedAt = getNextUpdatedAt(record, this.getServerTime());
      const deletion = { collection: name, id, updatedAt, fields: { deletedAt: updatedAt } };
      await this.queue.append([deletion]);
      this.undoWindows.open(deletion);
      this.publish([deletion]);
      return () => this.undoWindows.undo(deletion, () => this.reviseQueue(new Map([[deletion, null]])));
    });
  }

  put<T extends BaseRecord>({ name }: LocalCollection<T>, record: T): Promise<void> {
    return this.runWhileOpen(async () => {
      const rows = [this.cache.getTable(name).createRow(record as AnyRecord)];
      await this.recordStore.writeRows(rows);
      this.publish(this.cache.loadRows(rows));
    });
  }

  remove({ name }: LocalCollection<BaseRecord>, id: string): Promise<void> {
    return this.runWhileOpen(async () => {
      const key = { collection: name, id };
      await this.recordStore.deleteRow(key);
      this.cache.getTable(name).stored.delete(id);
      this.publish([key]);
    });
  }

  async loadRecent(): Promise<void> {
    await this.queue.load();
    const syncState = await readSyncState(this.recordStore);
    await this.loader.loadRecent(this.queue.getChanges());
    this.publish([], syncState);
  }

  /** Loads the remaining records in chunks; each read yields to the UI and to waiting writes. */
  async loadHistory(): Promise<void> {
    while (!this.isClosed && !this.state.getState().isHistoryLoaded) {
      await this.runExclusive(() => this.loadHistoryChunk());
    }
  }

  /** Calls `listener` whenever a change becomes ready to push. */
  subscribeToQueue(listener: () => void): () => void {
    this.queueListeners.add(listener);
    return () => this.queueListeners.delete(listener);
  }

  /** Returns the queued changes in order, without deletions that can still be undone. */
  getPushableChanges(): QueuedChange[] {
    return this.queue.getChanges().filter((change) => !this.undoWindows.isOpen(change));
  }

  reviseQueue(revisions: ChangeRevisions): Promise<void> {
    return this.runWhileOpen(() =>
      this.queue.revise(revisions).finally(() => this.publish([...revisions.keys()])),
    );
  }

  /** Returns the ids of all pulled records and tombstones. */
  async listPulledIds(collection: SyncedCollectionName): Promise<string[]> {
    await this.loadHistory();
    return [...this.cache.getTable(collection).stored.keys()];
  }

  /** Reads records and tombstones exactly as they were pulled, without queued changes. */
  async readPulledRecords(collection: SyncedCollectionName, ids: string[]): Promise<AnyRecord[]> {
    const keys = ids.map((id) => ({ collection, id }));
    const rows = await this.runWhileOpen(() => this.recordStore.readRows(keys));
    return rows.map(parseRecordRow);
  }

  /** Stores pulled records and the new sync state in one transaction. */
  applyPull(records: PulledRecord[], syncStateUpdate: Partial<SyncState>): Promise<void> {
    return this.runWhileOpen(async () => {
      const syncState = { ...this.state.getState().syncState, ...syncStateUpdate };
      const rows = records.map(({ collection, record }) => this.cache.getTable(collection).createRow(record));
      await this.recordStore.writeRows([...rows, createSyncStateRow(syncState)]);
      this.publish(this.cache.loadRows(rows), syncState);
    });
  }

  /** Waits for pending writes; later ones reject. */
  close(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.isClosed) return;
      this.isClosed = true;
      this.undoWindows.clearTimers();
      await this.recordStore.close();
    });
  }

  private async loadHistoryChunk(): Promise<void> {
    if (this.isClosed || this.state.getState().isHistoryLoaded) return;
    const { keys, isLastChunk } = await this.loader.loadHistoryChunk();
    this.publish(keys);
    if (isLastChunk) this.state.setState({ isHistoryLoaded: true });
  }

  private async ensureLoaded(keys: RecordKey[]): Promise<void> {
    if (this.state.getState().isHistoryLoaded) return;
    this.publish(await this.loader.loadMissing(keys));
  }

  private runWhileOpen<T>(task: () => Promise<T>): Promise<T> {
    return this.runExclusive(() => {
      if (this.isClosed) throw new Error(`The store of account ${this.accountId} is closed`);
      return task();
    });
  }

  private publish(keys: RecordKey[], syncState = this.state.getState().syncState): void {
    const notifyRecordListeners = this.cache.refreshRecords(keys);
    this.state.setState({
      records: this.cache.getLiveRecords(),
      hasCompletedPull: syncState.lastSyncedAt !== null,
      queuedEntryCount: this.queue.entryCount,
      syncState,
    });
    notifyRecordListeners();
  }

  private notifyQueueListeners(): void {
    this.queueListeners.forEach((listener) => listener());
  }

  private getServerTime(): number {
    return this.getCurrentTime() + this.state.getState().syncState.clockOffsetMs;
  }
}

/** Resolves once the queue and the recent records are in memory; call `loadHistory` for the rest. */
export async function createLocalStore(options: LocalStoreOptions): Promise<LocalStore> {
  const store = new LocalStore(options);
  await store.loadRecent();
  return store;
}
