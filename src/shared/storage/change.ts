import isDeepEqual from 'fast-deep-equal';

import type {
  BaseRecord,
  Collection,
  Fields,
  RecordFields,
  SyncedCollection,
  SyncedCollectionName,
  SyncedRecord,
} from './collection';

/** The type of `fields` excludes these, but a spread record still carries them. */
const STAMPED_FIELDS = ['id', 'createdAt', 'updatedAt', 'deletedAt'];

/** An edit of one record, before the store has compared and stamped it. */
export interface Change {
  collection: SyncedCollection<BaseRecord>;
  id: string;
  fields: Fields;
}

export interface QueuedChange {
  collection: SyncedCollectionName;
  id: string;
  updatedAt: number;
  fields: Fields;
}

/** Describes an edit, or a new record if `id` is unknown. An undefined field is left unchanged. */
export function createChange<T extends SyncedRecord>(
  collection: SyncedCollection<T>,
  id: string,
  fields: Partial<RecordFields<T>>,
): Change {
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && !STAMPED_FIELDS.includes(name),
  );
  return { collection, id, fields: Object.fromEntries(entries) };
}

/** Returns `fieldNames` together with the other members of their field groups. */
export function expandFieldGroups(
  fieldGroups: Collection<BaseRecord>['fieldGroups'],
  fieldNames: string[],
): string[] {
  const touchedGroups = fieldGroups.filter((group) => group.some((name) => fieldNames.includes(name)));
  return [...new Set([...fieldNames, ...touchedGroups.flat()])];
}

/** Returns the fields of `change` that differ from `current`, completed to whole field groups. */
export function pickChangedFields({ collection, fields }: Change, current: Fields): Fields {
  const changedNames = Object.keys(fields).filter((name) => !isDeepEqual(fields[name], current[name]));
  const merged = { ...current, ...fields };
  return Object.fromEntries(
    expandFieldGroups(collection.fieldGroups, changedNames).map((name) => [name, merged[name]]),
  );
}
