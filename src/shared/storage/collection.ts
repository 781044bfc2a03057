export const SYNCED_COLLECTION_NAMES = ['trips', 'passengers', 'sources', 'settings'] as const;

export type SyncedCollectionName = (typeof SYNCED_COLLECTION_NAMES)[number];
export type LocalCollectionName = 'captures' | 'routes';
export type CollectionName = SyncedCollectionName | LocalCollectionName;

export type Fields = Record<string, unknown>;

export interface BaseRecord {
  id: string;
}

export interface SyncedRecord extends BaseRecord {
  updatedAt: number;
}

/** The fields of `T` that the store does not stamp. */
export type RecordFields<T> = Omit<T, 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'>;

interface CollectionOptions<T> {
  /** Fields that are sent together when one of them changes, so that two phones cannot mix them. */
  fieldGroups?: readonly (readonly (keyof RecordFields<T> & string)[])[];
  /** The instant at which the record ends. Records that ended long ago load after launch; null loads first. */
  getEndTime?(record: T): number | null;
  /** Fields that hold the id of another record, which then loads at launch together with this one. */
  references?: Partial<Record<keyof T & string, CollectionName>>;
}

export interface Collection<T extends BaseRecord, Name extends CollectionName = CollectionName> {
  name: Name;
  defaults: Fields;
  fieldGroups: readonly (readonly string[])[];
  getEndTime(record: T): number | null;
  references: Partial<Record<string, CollectionName>>;
}

export type SyncedCollection<T extends BaseRecord> = Collection<T, SyncedCollectionName>;
export type LocalCollection<T extends BaseRecord> = Collection<T, LocalCollectionName>;

/** An absent or null field reads as its default, so the default of a nullable field must be null. */
export function defineCollection<T extends SyncedRecord>(
  name: SyncedCollectionName,
  defaults: RecordFields<T>,
  options?: CollectionOptions<T>,
): SyncedCollection<T>;
/** Defines a collection that stays on this phone and is written with `put` and `remove`. */
export function defineCollection<T extends BaseRecord>(
  name: LocalCollectionName,
  defaults: Partial<T>,
  options?: Pick<CollectionOptions<T>, 'getEndTime'>,
): LocalCollection<T>;
export function defineCollection<T extends BaseRecord>(
  name: CollectionName,
  defaults: Fields,
  { fieldGroups = [], getEndTime = () => null, references = {} }: CollectionOptions<T> = {},
): Collection<T> {
  return { name, defaults, fieldGroups, getEndTime, references };
}

export function formatRecordKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}
