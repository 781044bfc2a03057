import assert from 'node:assert/strict';

import type { Fields, LocalStore, QueuedChange } from '@/shared/storage';

import { tripCollection } from './collections';

export const INVALID_PAX_COUNT = 99;

interface FieldWrite {
  updatedAt: number;
  value: unknown;
}

/** What every phone must show in the end, derived from the edits that were acknowledged to the driver. */
export class ExpectedState {
  private readonly writesByTrip = new Map<string, Map<string, FieldWrite[]>>();
  private readonly deletedIds = new Set<string>();
  private readonly replacedNotes = new Set<unknown>();

  /** `previous` is the trip as the editing phone showed it. */
  recordEdit({ id, updatedAt, fields }: QueuedChange, previous: Fields | undefined): void {
    const writesByField = this.writesByTrip.get(id) ?? new Map<string, FieldWrite[]>();
    this.writesByTrip.set(id, writesByField);
    for (const [name, value] of Object.entries(fields)) {
      if (name === 'paxCount' && value === INVALID_PAX_COUNT) continue;
      writesByField.set(name, [...(writesByField.get(name) ?? []), { updatedAt, value }]);
    }
    if ('notes' in fields && previous?.notes) this.replacedNotes.add(previous.notes);
  }

  recordDeletion(id: string): void {
    this.deletedIds.add(id);
  }

  assertMatches(store: LocalStore): void {
    const trips = store.getRecords(tripCollection);
    const expectedIds = [...this.writesByTrip.keys()].filter((id) => !this.deletedIds.has(id));
    assert.deepEqual([...trips.keys()].sort(), expectedIds.sort(), 'A trip was lost or resurrected');

    for (const [id, trip] of trips) {
      // Independent of the timestamps: whatever the clocks say, an edit beats the value that it replaced.
      assert(!this.replacedNotes.has(trip.notes), `Replaced notes came back on trip ${id}`);
      for (const [name, writes] of this.writesByTrip.get(id) ?? []) {
        const lastUpdatedAt = Math.max(...writes.map((write) => write.updatedAt));
        const lastValues = writes
          .filter((write) => write.updatedAt === lastUpdatedAt)
          .map(({ value }) => value);
        const value = Reflect.get(trip, name);
        assert(lastValues.includes(value), `Trip ${id} has ${name}=${value}, expected one of ${lastValues}`);
      }
    }
  }
}
