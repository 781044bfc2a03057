import isDeepEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { RecordKey, RecordRow } from '@/shared/device';

import type { QueuedChange } from './change';
import type { BaseRecord, Collection, Fields } from './collection';
import { createStoredValueParser, serializeStoredValue } from './stored-format';

/** A record of any collection. One with `deletedAt` is a tombstone. */
export type AnyRecord = BaseRecord & Fields & { updatedAt?: number; deletedAt?: number };

export interface RecordUpdate<T> {
  id: string;
  previous: T | undefined;
  next: T | undefined;
}

const identitySchema = z.object({
  id: z.string(),
  updatedAt: z.number().optional(),
  deletedAt: z.number().optional(),
});

// A loose object schema would copy every field of every record at launch.
const parseRecord = createStoredValueParser(
  z.custom<AnyRecord>((value) => identitySchema.safeParse(value).success),
);

export function parseRecordRow({ collection, id, json }: RecordRow): AnyRecord {
  return parseRecord(`${collection}/${id}`, json);
}

function applyDefaults(record: AnyRecord, defaults: Fields): AnyRecord {
  // With the spread first, V8 gives each record its own hidden class, and scans are four times slower.
  const result: AnyRecord = { id: record.id, ...defaults };
  for (const name in record) {
    if (record[name] !== null) result[name] = record[name];
  }
  return result;
}

/** One collection in memory: the stored records, and the live records that screens show. */
export class RecordTable {
  readonly stored = new Map<string, AnyRecord>();
  readonly listeners = new Set<(updates: RecordUpdate<BaseRecord>[]) => void>();
  live: ReadonlyMap<string, AnyRecord> = new Map();

  constructor(
    private readonly collection: Collection<BaseRecord>,
    private readonly getQueuedChanges: (id: string) => readonly QueuedChange[],
  ) {}

  /** Returns the stored record with defaults and queued changes applied, even if it is deleted. */
  resolveRecord(id: string): AnyRecord | undefined {
    const stored = this.stored.get(id);
    const changes = this.getQueuedChanges(id);
    if (!stored && changes.length === 0) return undefined;

    let record: AnyRecord = stored ?? { id };
    for (const change of changes) {
      const updatedAt = Math.max(record.updatedAt ?? 0, change.updatedAt);
      record = { ...record, ...change.fields, updatedAt };
    }
    return applyDefaults(record, this.collection.defaults);
  }

  /** Recomputes the live records with these ids. A record whose content is unchanged keeps its identity. */
  refreshRecords(ids: Iterable<string>): RecordUpdate<AnyRecord>[] {
    const updates: RecordUpdate<AnyRecord>[] = [];
    for (const id of new Set(ids)) {
      const previous = this.live.get(id);
      const resolved = this.resolveRecord(id);
      const next = resolved?.deletedAt === undefined ? resolved : undefined;
      if (!isDeepEqual(previous, next)) updates.push({ id, previous, next });
    }
    if (updates.length === 0) return updates;

    const live = new Map(this.live);
    for (const { id, next } of updates) {
      if (next) live.set(id, next);
      else live.delete(id);
    }
    this.live = live;
    return updates;
  }

  /** Returns the keys of the records that the live record with this id refers to. */
  listReferencedKeys(id: string): RecordKey[] {
    const record = this.live.get(id);
    return Object.entries(this.collection.references).flatMap(([fieldName, collection]) => {
      const referencedId = record?.[fieldName];
      return collection && typeof referencedId === 'string' ? [{ collection, id: referencedId }] : [];
    });
  }

  /** `fieldTimestamps` stays on disk: only recovery from a server restore needs it. */
  loadRow(row: RecordRow): void {
    const record = parseRecordRow(row);
    delete record.fieldTimestamps;
    this.stored.set(row.id, record);
  }

  createRow(record: AnyRecord): RecordRow {
    const { name, defaults, getEndTime } = this.collection;
    const endTime = record.deletedAt ?? getEndTime(applyDefaults(record, defaults));
    return { collection: name, id: record.id, endTime, json: serializeStoredValue(record) };
  }
}
