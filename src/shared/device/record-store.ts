export interface RecordKey {
  collection: string;
  id: string;
}

export interface RecordRow extends RecordKey {
  /** Epoch milliseconds; null for a row that always counts as recent. */
  endTime: number | null;
  json: string;
}

/** One account's database. Every method rejects on a storage error, and each write is atomic. */
export interface RecordStore {
  /** The rows whose `endTime` is null or not before `cutoff`. */
  readRecentRows(cutoff: number): Promise<RecordRow[]>;
  /** Up to `limit` rows whose `endTime` is before `cutoff`, in key order, starting after `afterKey`. */
  readHistoryRows(cutoff: number, limit: number, afterKey?: RecordKey): Promise<RecordRow[]>;
  /** The rows of those `keys` that exist. */
  readRows(keys: RecordKey[]): Promise<RecordRow[]>;
  writeRows(rows: RecordRow[]): Promise<void>;
  deleteRow(key: RecordKey): Promise<void>;
  /** Deletes every row, leaving no recoverable copy. */
  clear(): Promise<void>;
  close(): Promise<void>;
}
