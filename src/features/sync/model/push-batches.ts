import type { QueuedChange } from '@/shared/storage';

export const MAX_PUSH_CHANGE_COUNT = 200;
/** Keeps a request within the timeout on a slow connection, and within the server's body limit. */
const MAX_PUSH_JSON_LENGTH = 300_000;

export function splitIntoBatches(changes: QueuedChange[]): QueuedChange[][] {
  const batches: QueuedChange[][] = [];
  let batch: QueuedChange[] = [];
  let batchLength = 0;
  for (const change of changes) {
    const changeLength = JSON.stringify(change).length;
    const isFull =
      batch.length === MAX_PUSH_CHANGE_COUNT || batchLength + changeLength > MAX_PUSH_JSON_LENGTH;
    if (isFull || batches.length === 0) {
      batch = [];
      batchLength = 0;
      batches.push(batch);
    }
    batch.push(change);
    batchLength += changeLength;
  }
  return batches;
}
