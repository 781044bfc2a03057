import { clear, del, getMany, promisifyRequest, setMany, type UseStore } from 'idb-keyval';

import type { RecordKey, RecordRow, RecordStore } from '@/shared/device';

const toDatabaseKey = ({ collection, id }: RecordKey) => [collection, id];

const STORE_NAME = 'records';
const END_TIME_INDEX = 'indexedEndTime';

/** Has an index on the end time, as the phone's database does. */
async function openDatabase(accountId: string): Promise<UseStore> {
  const request = indexedDB.open(`records-${accountId}`);
  request.onupgradeneeded = () =>
    request.result.createObjectStore(STORE_NAME).createIndex(END_TIME_INDEX, END_TIME_INDEX);
  const database = await promisifyRequest(request);
  return async (mode, callback) => callback(database.transaction(STORE_NAME, mode).objectStore(STORE_NAME));
}

export async function openRecordStore(accountId: string): Promise<RecordStore> {
  const store = await openDatabase(accountId);

  function readPage(limit: number, afterKey?: RecordKey): Promise<RecordRow[]> {
    const range = afterKey ? IDBKeyRange.lowerBound(toDatabaseKey(afterKey), true) : null;
    return store('readonly', (records) => promisifyRequest(records.getAll(range, limit)));
  }

  return {
    readRecentRows: (cutoff) =>
      store('readonly', (records) =>
        promisifyRequest(records.index(END_TIME_INDEX).getAll(IDBKeyRange.lowerBound(cutoff))),
      ),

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
        // IndexedDB leaves null out of an index.
        rows.map((row) => [toDatabaseKey(row), { ...row, [END_TIME_INDEX]: row.endTime ?? Infinity }]),
        store,
      ),
    deleteRow: (key) => del(toDatabaseKey(key), store),
    clear: () => clear(store),
    close: async () => {},
  };
}
