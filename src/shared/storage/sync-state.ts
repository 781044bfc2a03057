import { z } from 'zod';

import type { RecordRow, RecordStore } from '@/shared/device';

import { createStoredValueParser, serializeStoredValue } from './stored-format';

const syncStateSchema = z.object({
  cursor: z.string().nullable(),
  clockOffsetMs: z.number(),
  lastSyncedAt: z.number().nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  cursor: null,
  clockOffsetMs: 0,
  lastSyncedAt: null,
};

/** The sync state is a row, so that a pulled page and its cursor are written in one transaction. */
export const SYNC_STATE_KEY = { collection: 'metadata', id: 'syncState' };

const parseSyncState = createStoredValueParser(syncStateSchema);

export function createSyncStateRow(syncState: SyncState): RecordRow {
  return { ...SYNC_STATE_KEY, endTime: null, json: serializeStoredValue(syncState) };
}

export async function readSyncState(recordStore: RecordStore): Promise<SyncState> {
  const [row] = await recordStore.readRows([SYNC_STATE_KEY]);
  return row ? parseSyncState(SYNC_STATE_KEY.id, row.json) : INITIAL_SYNC_STATE;
}
