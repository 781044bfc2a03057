import { z } from 'zod';

import type { KeyValueStore } from '@/shared/device';

import { formatAccountKey } from './account-keys';
import type { QueuedChange } from './change';
import { type CollectionName, formatRecordKey, SYNCED_COLLECTION_NAMES } from './collection';
import { createStoredValueParser, serializeStoredValue } from './stored-format';

const parseEntry = createStoredValueParser(
  z.array(
    z.object({
      collection: z.enum(SYNCED_COLLECTION_NAMES),
      id: z.string(),
      updatedAt: z.number(),
      fields: z.record(z.string(), z.unknown()),
    }),
  ),
);

/** Maps a queued change to its replacement, or to null to remove it. */
export type ChangeRevisions = ReadonlyMap<QueuedChange, QueuedChange | null>;

/** The durable queue of unsynced changes: one key per user action, by sequence number. */
export class ChangeQueue {
  private readonly entries = new Map<number, QueuedChange[]>();
  private readonly changesByRecord = new Map<string, QueuedChange[]>();
  private readonly keyPrefix: string;
  private nextSequence = 1;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    accountId: string,
  ) {
    this.keyPrefix = formatAccountKey(accountId, 'queue/');
  }

  get entryCount(): number {
    return this.entries.size;
  }

  getChanges(): QueuedChange[] {
    return [...this.entries.values()].flat();
  }

  getRecordChanges(collection: CollectionName, id: string): readonly QueuedChange[] {
    return this.changesByRecord.get(formatRecordKey(collection, id)) ?? [];
  }

  async load(): Promise<void> {
    const sequences = (await this.keyValueStore.listKeys(this.keyPrefix))
      .map((key) => Number(key.slice(this.keyPrefix.length)))
      .sort((left, right) => left - right);
    const keys = sequences.map((sequence) => this.formatKey(sequence));
    const values = await this.keyValueStore.multiGet(keys);
    sequences.forEach((sequence, index) => {
      this.addEntry(sequence, parseEntry(this.formatKey(sequence), values[index] ?? null));
    });
  }

  async append(changes: QueuedChange[]): Promise<void> {
    await this.writeEntry(this.nextSequence, changes);
    this.addEntry(this.nextSequence, changes);
  }

  /** Rewrites entries oldest first, so that an interruption never leaves an older value on top. */
  async revise(revisions: ChangeRevisions): Promise<void> {
    try {
      for (const [sequence, changes] of this.entries) {
        if (!changes.some((change) => revisions.has(change))) continue;
        const revised = changes.flatMap((change) =>
          revisions.has(change) ? (revisions.get(change) ?? []) : change,
        );
        await this.writeEntry(sequence, revised);
        if (revised.length > 0) this.entries.set(sequence, revised);
        else this.entries.delete(sequence);
      }
    } finally {
      this.changesByRecord.clear();
      this.indexChanges(this.getChanges());
    }
  }

  private addEntry(sequence: number, changes: QueuedChange[]): void {
    this.entries.set(sequence, changes);
    this.indexChanges(changes);
    this.nextSequence = sequence + 1;
  }

  private indexChanges(changes: QueuedChange[]): void {
    for (const change of changes) {
      const key = formatRecordKey(change.collection, change.id);
      this.changesByRecord.set(key, [...(this.changesByRecord.get(key) ?? []), change]);
    }
  }

  private writeEntry(sequence: number, changes: QueuedChange[]): Promise<void> {
    const key = this.formatKey(sequence);
    return changes.length > 0
      ? this.keyValueStore.set(key, serializeStoredValue(changes))
      : this.keyValueStore.remove(key);
  }

  private formatKey(sequence: number): string {
    return `${this.keyPrefix}${sequence}`;
  }
}
