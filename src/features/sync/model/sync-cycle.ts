import { ApiError, pullChanges, pushChanges, type RequestOptions } from '@/shared/api';
import { type LocalStore, SYNCED_COLLECTION_NAMES } from '@/shared/storage';

import { fromPullResponse, toPushRequest } from '../api/wire-format';
import { MAX_PUSH_CHANGE_COUNT, splitIntoBatches } from './push-batches';
import { pushQueue } from './push-queue';
import type { Rejections } from './rejections';

async function pullAllPages(store: LocalStore, options: RequestOptions): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor } = store.state.getState().syncState;
    const page = await pullChanges(cursor === null ? {} : { since: cursor }, options);
    const serverTime = Date.parse(page.serverTime);
    hasMore = page.hasMore;
    await store.applyPull(fromPullResponse(page), {
      cursor: page.cursor,
      // Latency makes this estimate slightly early, never late: a stamp is never in the server's future.
      clockOffsetMs: serverTime - store.getCurrentTime(),
      ...(!hasMore && { lastSyncedAt: store.getCurrentTime() }),
    });
  }
}

/** Gives a server that was restored from a backup everything that this phone had pulled from it. */
async function uploadPulledRecords(store: LocalStore, options: RequestOptions): Promise<void> {
  const deletedIdSet = new Set<string>();
  for (const collection of SYNCED_COLLECTION_NAMES) {
    const ids = await store.listPulledIds(collection);
    while (ids.length > 0) {
      const records = await store.readPulledRecords(collection, ids.splice(0, MAX_PUSH_CHANGE_COUNT));
      const changes = [];
      for (const { id, updatedAt = 0, deletedAt, ...fields } of records) {
        if (deletedAt) deletedIdSet.add(id);
        else changes.push({ collection, id, updatedAt, fields });
      }
      for (const batch of splitIntoBatches(changes)) await pushChanges(toPushRequest(batch), options);
    }
  }

  const deletedIds = [...deletedIdSet];
  while (deletedIds.length > 0) {
    await pushChanges({ deletedIds: deletedIds.splice(0, MAX_PUSH_CHANGE_COUNT) }, options);
  }
}

async function exchangeChanges(
  store: LocalStore,
  knownRejections: Rejections,
  options: RequestOptions,
): Promise<Rejections> {
  const queue = store.getPushableChanges();
  const { acceptedChanges, rejections } = await pushQueue(queue, knownRejections, options);
  await pullAllPages(store, options);
  await store.reviseQueue(new Map(acceptedChanges.map((change) => [change, null])));
  return rejections;
}

/** Pushes, pulls, and only then dequeues, so that an interruption at any step only repeats work. */
export async function runSyncCycle(
  store: LocalStore,
  knownRejections: Rejections,
  options: RequestOptions,
): Promise<Rejections> {
  try {
    return await exchangeChanges(store, knownRejections, options);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'cursor_reset')) throw error;
    await uploadPulledRecords(store, options);
    await store.applyPull([], { cursor: null });
    return exchangeChanges(store, knownRejections, options);
  }
}
