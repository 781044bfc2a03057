import type { RecordKey, RecordRow, RecordStore } from '@/shared/device';

const formatKey = ({ collection, id }: RecordKey) => `${collection}/${id}`;

export function createFakeRecordStore(): RecordStore {
  const rows = new Map<string, RecordRow>();
  const isHistory = ({ endTime }: RecordRow, cutoff: number) => endTime !== null && endTime < cutoff;

  return {
    readRecentRows: async (cutoff) => [...rows.values()].filter((row) => !isHistory(row, cutoff)),
    readHistoryRows: async (cutoff, limit, afterKey) =>
      [...rows]
        .filter(([key, row]) => isHistory(row, cutoff) && (!afterKey || key > formatKey(afterKey)))
        .sort(([left], [right]) => (left < right ? -1 : 1))
        .slice(0, limit)
        .map(([, row]) => row),
    readRows: async (keys) => keys.flatMap((key) => rows.get(formatKey(key)) ?? []),
    writeRows: async (newRows) => newRows.forEach((row) => rows.set(formatKey(row), row)),
    deleteRow: async (key) => void rows.delete(formatKey(key)),
    clear: async () => rows.clear(),
    close: async () => {},
  };
}

/** An account's rows survive closing and reopening, as they survive a restart on a phone. */
export function createFakeOpenRecordStore(): (accountId: string) => Promise<RecordStore> {
  const stores = new Map<string, RecordStore>();
  return async (accountId) => {
    const store = stores.get(accountId) ?? createFakeRecordStore();
    stores.set(accountId, store);
    return store;
  };
}
