import { randomUUID } from 'node:crypto';

import type { TripFields } from '@/entities/trip/model/trip';
import { createChange } from '@/shared/storage';

import { tripCollection } from './collections';
import { type ExpectedState, INVALID_PAX_COUNT } from './expected-state';
import { DiskError } from './faults';
import type { Phone } from './phone';
import type { Random } from './random';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A failed save is shown to the driver, so it does not count as an edit. */
async function ignoreDiskError(action: () => Promise<void>): Promise<void> {
  try {
    await action();
  } catch (error) {
    if (!(error instanceof DiskError)) throw error;
  }
}

/** Makes random edits, and reports the acknowledged ones to `expected`. */
export class Driver {
  private editCount = 0;

  constructor(
    private readonly random: Random,
    private readonly expected: ExpectedState,
  ) {}

  createTrip(phone: Phone): Promise<void> {
    return this.commit(phone, randomUUID(), { ...this.generateEdit(), status: 'confirmed' });
  }

  async editTrip(phone: Phone): Promise<void> {
    const id = this.pickTripId(phone);
    if (id) await this.commit(phone, id, { ...this.generateEdit(), ...this.generateEdit() });
  }

  async deleteTrip(phone: Phone): Promise<void> {
    const id = this.pickTripId(phone);
    if (!id) return;
    await ignoreDiskError(async () => {
      const undo = await phone.store.commitDeletion(tripCollection, id);
      const isUndone = this.random.nextBoolean(0.4) && (await undo().catch(() => false));
      if (!isUndone) this.expected.recordDeletion(id);
    });
  }

  async resolveRejections(phone: Phone): Promise<void> {
    for (const rejection of phone.engine.state.getState().rejections.values()) {
      const { id } = rejection.change;
      const isFixable = phone.store.getRecords(tripCollection).get(id)?.paxCount === INVALID_PAX_COUNT;
      if (isFixable && this.random.nextBoolean(0.5)) await this.commit(phone, id, { paxCount: 3 });
      else await ignoreDiskError(() => phone.engine.discardRejection(rejection));
    }
  }

  private pickTripId({ store }: Phone): string | undefined {
    return this.random.pickItem([...store.getRecords(tripCollection).keys()]);
  }

  private generateEdit(): Partial<TripFields> {
    const count = ++this.editCount;
    const pickupAt = Date.UTC(2020, 0, 1) + count * DAY_MS;
    const edits: Partial<TripFields>[] = [
      { notes: `Note ${count}` },
      { notes: `備註 ${count}` },
      { notes: null },
      { fare: count * 101 },
      { amountPaid: count * 7 },
      { pickupAt, dropoffAt: pickupAt + count },
      { originText: `Address ${count}`, originLat: count / 100, originLng: count / 100 },
      { paxCount: this.random.nextBoolean(0.5) ? INVALID_PAX_COUNT : 1 + (count % 60) },
    ];
    return this.random.pickItem(edits) ?? {};
  }

  private commit({ store }: Phone, id: string, fields: Partial<TripFields>): Promise<void> {
    const previous = store.getRecords(tripCollection).get(id);
    const queueBefore = store.getPushableChanges();
    return ignoreDiskError(async () => {
      await store.commit([createChange(tripCollection, id, fields)]);
      const change = store.getPushableChanges().at(-1);
      if (change && !queueBefore.includes(change)) this.expected.recordEdit(change, { ...previous });
    });
  }
}
