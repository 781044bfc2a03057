import type { RecordKey, RecordStore } from '@/shared/device';
// The segment's index loads React Native, and the sync simulation runs this module in plain Node.
import { DAY_MS } from '@/shared/lib/time/units';

import type { RecordCache } from './record-cache';

const RECENT_PERIOD_MS = 45 * DAY_MS;
const HISTORY_CHUNK_SIZE = 500;

/** Fills the cache from the record store: the recent records at launch, and the history after it. */
export class RecordLoader {
  /** Records that ended before this instant belong to the history. */
  readonly recentCutoff: number;
  private lastHistoryKey: RecordKey | undefined;

  constructor(
    private readonly recordStore: RecordStore,
    private readonly cache: RecordCache,
    now: number,
  ) {
    this.recentCutoff = now - RECENT_PERIOD_MS;
  }

  /** Loads the recent records, those of `queuedKeys`, and all records that either refer to. */
  async loadRecent(queuedKeys: RecordKey[]): Promise<void> {
    const recentKeys = this.cache.loadRows(await this.recordStore.readRecentRows(this.recentCutoff));
    await this.loadMissing(queuedKeys);
    let keys = [...recentKeys, ...queuedKeys];
    while (keys.length > 0) {
      this.cache.refreshRecords(keys);
      keys = await this.loadMissing(
        keys.flatMap(({ collection, id }) => this.cache.getTable(collection).listReferencedKeys(id)),
      );
    }
  }

  async loadHistoryChunk(): Promise<{ keys: RecordKey[]; isLastChunk: boolean }> {
    const rows = await this.recordStore.readHistoryRows(
      this.recentCutoff,
      HISTORY_CHUNK_SIZE,
      this.lastHistoryKey,
    );
    const keys = this.cache.loadRows(rows);
    this.lastHistoryKey = rows.at(-1);
    return { keys, isLastChunk: rows.length < HISTORY_CHUNK_SIZE };
  }

  /** Loads those of `keys` that are stored but not yet in memory, and returns their keys. */
  async loadMissing(keys: RecordKey[]): Promise<RecordKey[]> {
    const missingKeys = keys.filter(({ collection, id }) => !this.cache.getTable(collection).stored.has(id));
    return this.cache.loadRows(await this.recordStore.readRows(missingKeys));
  }
}
