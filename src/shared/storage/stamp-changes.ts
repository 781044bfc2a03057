import { type Change, expandFieldGroups, pickChangedFields, type QueuedChange } from './change';
import { type Fields, formatRecordKey } from './collection';
import type { RecordCache } from './record-cache';
import type { AnyRecord } from './record-table';

export class RecordDeletedError extends Error {
  override name = 'RecordDeletedError';
}

function mergeChangesByRecord(changes: Change[]): Change[] {
  const merged = new Map<string, Change>();
  for (const change of changes) {
    const key = formatRecordKey(change.collection.name, change.id);
    merged.set(key, { ...change, fields: { ...merged.get(key)?.fields, ...change.fields } });
  }
  return [...merged.values()];
}

/** Defaults are left out, so that they cannot overwrite values that another phone has set. */
function pickInitialFields({ collection, fields }: Change, createdAt: number): Fields {
  const values = { ...collection.defaults, ...fields };
  const names = expandFieldGroups(collection.fieldGroups, Object.keys(fields));
  return { ...Object.fromEntries(names.map((name) => [name, values[name]])), createdAt };
}

/** The result is later than the record's last change even if this phone's clock is behind. */
export function getNextUpdatedAt(record: AnyRecord | undefined, now: number): number {
  return Math.max(now, (record?.updatedAt ?? 0) + 1);
}

/** Returns one queued change per record that `changes` really alter. */
export function stampChanges(changes: Change[], cache: RecordCache, now: number): QueuedChange[] {
  return mergeChangesByRecord(changes).flatMap((change) => {
    const { id, collection } = change;
    const current = cache.getTable(collection.name).resolveRecord(id);
    if (current?.deletedAt !== undefined) {
      throw new RecordDeletedError(`Cannot change deleted record ${collection.name}/${id}`);
    }
    const updatedAt = getNextUpdatedAt(current, now);
    const fields = current ? pickChangedFields(change, current) : pickInitialFields(change, updatedAt);
    return Object.keys(fields).length > 0 ? [{ collection: collection.name, id, updatedAt, fields }] : [];
  });
}
