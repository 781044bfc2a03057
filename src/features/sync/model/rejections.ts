import {
  expandFieldGroups,
  type Fields,
  formatRecordKey,
  type LocalStore,
  type QueuedChange,
} from '@/shared/storage';

export interface Rejection {
  change: QueuedChange;
  /** Null if the server named no field. */
  field: string | null;
}

/** At most one rejection per record, by record key. */
export type Rejections = ReadonlyMap<string, Rejection>;

export function getRecordKey({ collection, id }: QueuedChange): string {
  return formatRecordKey(collection, id);
}

function omitFields(fields: Fields, names: string[]): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !names.includes(name)));
}

/** Whether a later change of the record replaces the rejected value or deletes the record. */
export function isSuperseded({ change, field }: Rejection, queue: QueuedChange[]): boolean {
  const rejectedNames = field === null ? Object.keys(change.fields) : [field];
  return queue.some(
    (later) =>
      later.id === change.id &&
      later.updatedAt > change.updatedAt &&
      ('deletedAt' in later.fields || rejectedNames.every((name) => name in later.fields)),
  );
}

/**
 * Returns `change` without the fields that later changes of its record replace. Each field keeps its own
 * `updatedAt`, so that a fix does not make old values win over another phone's newer ones.
 */
export function omitSupersededFields(change: QueuedChange, queue: QueuedChange[]): QueuedChange {
  const laterFields = queue
    .filter((later) => later.id === change.id && later.updatedAt > change.updatedAt)
    .flatMap((later) => Object.keys(later.fields));
  const fields = laterFields.includes('deletedAt') ? {} : omitFields(change.fields, laterFields);
  return { ...change, fields };
}

/** Returns the rejected change without the rejected value, or null if nothing else remains. */
export function omitRejectedValue({ change, field }: Rejection, store: LocalStore): QueuedChange | null {
  if (field === null || !(field in change.fields)) return null;
  const collection = store.collections.find(({ name }) => name === change.collection);
  const fields = omitFields(change.fields, expandFieldGroups(collection?.fieldGroups ?? [], [field]));
  return Object.keys(fields).length > 0 ? { ...change, fields } : null;
}
