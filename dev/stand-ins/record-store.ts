import { clear, createStore, del, getMany, promisifyRequest, setMany, values } from 'idb-keyval';

import type { RecordKey, RecordRow, RecordStore } from '@/shared/device';

const toDatabaseKey = ({ collection, id }: RecordKey) => [collection, id];

export async function openRecordStore(accountId: string): Promise<RecordStore> {
  const store = createStore(`records-${accountId}`, 'records');

  function readPage(limit: number, afterKey?: RecordKey): Promise<RecordRow[]> {
    const range = afterKey ? IDBKeyRange.lowerBound(toDatabaseKey(afterKey), true) : null;
    return store('readonly', (records) => promisifyRequest(records.getAll(range, limit)));
  }

  return {
    async readRecentRows(cutoff) {
      const rows = await values<RecordRow>(store);
      return rows.filter(({ endTime }) => endTime === null || endTime >= cutoff);
    },

    async readHistoryRows(cutoff, limit, afterKey) {
      const rows: RecordRow[] = [];
      let page = await readPage(limit, afterKey);
      while (page.length > 0) {
        rows.push(...page.filter(({ endTime }) => endTime !== null && endTime < cutoff));
        page = rows.length < limit ? await readPage(limit, page.at(-1)) : [];
      }
      return rows.slice(0, limit);
    },

    async readRows(keys) {
      const rows = await getMany<RecordRow | undefined>(keys.map(toDatabaseKey), store);
      return rows.filter((row) => row !== undefined);
    },

    writeRows: (rows) =>
      setMany(
        rows.map((row) => [toDatabaseKey(row), row]),
        store,
      ),
    deleteRow: (key) => del(toDatabaseKey(key), store),
    clear: () => clear(store),
    close: async () => {},
  };
}
