import { pushChanges, type RejectedChange, type RequestOptions } from '@/shared/api';
import type { QueuedChange } from '@/shared/storage';

import { toPushRequest } from '../api/wire-format';
import { splitIntoBatches } from './push-batches';
import { getRecordKey, isSuperseded, omitSupersededFields, type Rejections } from './rejections';

interface PushResult {
  acceptedChanges: QueuedChange[];
  rejections: Rejections;
}

function findRejection(change: QueuedChange, rejectedChanges: RejectedChange[]) {
  return rejectedChanges.find(
    ({ id, updatedAt }) => id === change.id && Date.parse(updatedAt ?? '') === change.updatedAt,
  );
}

/** Pushes `queue` in order. A rejected change holds back the later changes of its record until it is fixed. */
export async function pushQueue(
  queue: QueuedChange[],
  knownRejections: Rejections,
  options: RequestOptions,
): Promise<PushResult> {
  const rejections = new Map(
    [...knownRejections].filter(
      ([, rejection]) => queue.includes(rejection.change) && !isSuperseded(rejection, queue),
    ),
  );
  const isSendable = (change: QueuedChange) => !rejections.has(getRecordKey(change));
  const sentChanges: QueuedChange[] = [];

  for (const fullBatch of splitIntoBatches(queue.filter(isSendable))) {
    const batch = fullBatch.filter(isSendable);
    const mergedBatch = batch.map((change) =>
      knownRejections.has(getRecordKey(change)) ? omitSupersededFields(change, queue) : change,
    );
    const { rejectedChanges } = await pushChanges(toPushRequest(mergedBatch), options);
    for (const change of batch) {
      const rejected = isSendable(change) && findRejection(change, rejectedChanges);
      if (rejected) rejections.set(getRecordKey(change), { change, field: rejected.field ?? null });
    }
    sentChanges.push(...batch);
  }

  // All changes of a rejected record stay queued: some were sent without their superseded fields.
  return { acceptedChanges: sentChanges.filter(isSendable), rejections };
}
