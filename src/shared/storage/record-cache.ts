import type { RecordKey, RecordRow } from '@/shared/device';

import type { ChangeQueue } from './change-queue';
import type { BaseRecord, Collection } from './collection';
import { RecordTable } from './record-table';
import { SYNC_STATE_KEY } from './sync-state';

/** The in-memory tables of all collections. */
export class RecordCache {
  private readonly tables = new Map<string, RecordTable>();

  constructor(collections: readonly Collection<BaseRecord>[], queue: ChangeQueue) {
    for (const collection of collections) {
      const getQueuedChanges = (id: string) => queue.getRecordChanges(collection.name, id);
      this.tables.set(collection.name, new RecordTable(collection, getQueuedChanges));
    }
  }

  getTable(collection: string): RecordTable {
    const table = this.tables.get(collection);
    if (!table) throw new Error(`Collection "${collection}" was not passed to createLocalStore`);
    return table;
  }

  getLiveRecords(): Record<string, ReadonlyMap<string, BaseRecord>> {
    return Object.fromEntries([...this.tables].map(([name, table]) => [name, table.live]));
  }

  /** Returns the keys of the record rows among `rows`. */
  loadRows(rows: RecordRow[]): RecordKey[] {
    const recordRows = rows.filter((row) => row.collection !== SYNC_STATE_KEY.collection);
    for (const row of recordRows) this.getTable(row.collection).loadRow(row);
    return recordRows;
  }

  /** Recomputes the live records of `keys`, and returns a function that notifies their listeners. */
  refreshRecords(keys: RecordKey[]): () => void {
    const results = [...this.tables].map(([name, table]) => {
      const ids = keys.filter((key) => key.collection === name).map((key) => key.id);
      return { table, updates: table.refreshRecords(ids) };
    });
    return () => {
      for (const { table, updates } of results) {
        if (updates.length > 0) table.listeners.forEach((listener) => listener(updates));
      }
    };
  }
}
