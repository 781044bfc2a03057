import { createFakeKeyValueStore } from '@test/fakes/key-value-store';
import { createFakeRecordStore } from '@test/fakes/record-store';

import { createChange, createLocalStore, defineCollection, UNDO_WINDOW_MS } from '.';
import { RecordDeletedError } from './stamp-changes';

interface Trip {
  id: string;
  createdAt: number;
  updatedAt: number;
  fare: number | null;
  notes: string | null;
  pickupAt: number | null;
  dropoffAt: number | null;
  stops: string[];
}

const NOW = Date.UTC(2027, 0, 15);
const LAST_YEAR = Date.UTC(2026, 0, 15);

const trips = defineCollection<Trip>(
  'trips',
  { fare: null, notes: null, pickupAt: null, dropoffAt: null, stops: [] },
  { fieldGroups: [['pickupAt', 'dropoffAt']], getEndTime: (trip) => trip.dropoffAt },
);
const captures = defineCollection<{ id: string; text: string }>('captures', {});

function createPhone() {
  const storage = { recordStore: createFakeRecordStore(), keyValueStore: createFakeKeyValueStore() };
  const launch = (accountId = 'account-1') =>
    createLocalStore({ accountId, collections: [trips, captures], ...storage });
  return { ...storage, launch };
}

async function createPhoneWithTrips(...records: Partial<Trip>[]) {
  const phone = createPhone();
  const store = await phone.launch();
  const pulledRecords = records.map((fields) => ({
    collection: trips.name,
    record: { id: 'a', createdAt: 1, updatedAt: 1, ...fields },
  }));
  await store.applyPull(pulledRecords, {});
  return { ...phone, store };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('commit', () => {
  it('shows a new record with its defaults and timestamps', async () => {
    const store = await createPhone().launch();
    await store.commit([createChange(trips, 'a', { fare: 100 })]);
    expect(store.getRecords(trips).get('a')).toEqual({
      ...trips.defaults,
      id: 'a',
      fare: 100,
      createdAt: NOW,
      updatedAt: NOW,
    });
  });

  it('does not queue the defaults of a new record', async () => {
    const store = await createPhone().launch();
    await store.commit([createChange(trips, 'a', { fare: 100 })]);
    expect(store.getPushableChanges()[0]?.fields).toEqual({ fare: 100, createdAt: NOW });
  });

  it('queues only the fields that differ', async () => {
    const { store } = await createPhoneWithTrips({ fare: 100, stops: ['Jiufen'] });
    await store.commit([createChange(trips, 'a', { fare: 100, stops: ['Jiufen'], notes: 'Gate 3' })]);
    expect(store.getPushableChanges()[0]?.fields).toEqual({ notes: 'Gate 3' });
  });

  it('queues the whole group of a changed field', async () => {
    const { store } = await createPhoneWithTrips({ pickupAt: NOW, dropoffAt: NOW + 9 });
    await store.commit([createChange(trips, 'a', { pickupAt: NOW + 1 })]);
    expect(store.getPushableChanges()[0]?.fields).toEqual({ pickupAt: NOW + 1, dropoffAt: NOW + 9 });
  });

  it('queues nothing when no field differs', async () => {
    const { store } = await createPhoneWithTrips({ fare: 100 });
    await store.commit([createChange(trips, 'a', { fare: 100 })]);
    expect(store.state.getState().queuedEntryCount).toBe(0);
  });

  it('gives a copy of a record its own id and timestamps', async () => {
    const { store } = await createPhoneWithTrips({ fare: 100 });
    await store.commit([createChange(trips, 'b', { ...store.getRecords(trips).get('a') })]);
    expect(store.getRecords(trips).get('b')).toMatchObject({ id: 'b', createdAt: NOW, updatedAt: NOW });
  });

  it('stamps a change with the clock offset', async () => {
    const { store } = await createPhoneWithTrips({});
    await store.applyPull([], { clockOffsetMs: 500 });
    await store.commit([createChange(trips, 'a', { fare: 1 })]);
    expect(store.getPushableChanges()[0]?.updatedAt).toBe(NOW + 500);
  });

  it('stamps each change after the previous one when the clock is behind', async () => {
    const { store } = await createPhoneWithTrips({ updatedAt: NOW + 50 });
    await Promise.all([1, 2].map((fare) => store.commit([createChange(trips, 'a', { fare })])));
    expect(store.getPushableChanges().map((change) => change.updatedAt)).toEqual([NOW + 51, NOW + 52]);
  });

  it('changes nothing when the write fails', async () => {
    const { store, keyValueStore } = await createPhoneWithTrips({ fare: 100 });
    const recordsBefore = store.getRecords(trips);
    jest.spyOn(keyValueStore, 'set').mockRejectedValue(new Error('disk full'));
    await expect(store.commit([createChange(trips, 'a', { fare: 1 })])).rejects.toThrow('disk full');
    expect(store.getRecords(trips)).toBe(recordsBefore);
    expect(store.getPushableChanges()).toEqual([]);
  });

  it('rejects a change of a deleted record', async () => {
    const { store } = await createPhoneWithTrips({});
    await store.commitDeletion(trips, 'a');
    await expect(store.commit([createChange(trips, 'a', { fare: 1 })])).rejects.toThrow(RecordDeletedError);
  });

  it('reports only the changed record to a subscriber', async () => {
    const { store } = await createPhoneWithTrips({ id: 'a' }, { id: 'b' });
    const previous = store.getRecords(trips).get('a');
    const listener = jest.fn();
    store.subscribeToRecords(trips, listener);
    await store.commit([createChange(trips, 'a', { fare: 1 })]);
    expect(listener.mock.calls).toEqual([[[{ id: 'a', previous, next: store.getRecords(trips).get('a') }]]]);
  });
});

describe('applyPull', () => {
  it('keeps queued changes on top of the pulled record', async () => {
    const { store } = await createPhoneWithTrips({});
    await store.commit([createChange(trips, 'a', { notes: 'Gate 3' })]);
    await store.applyPull([{ collection: 'trips', record: { id: 'a', fare: 900, notes: 'old' } }], {});
    expect(store.getRecords(trips).get('a')).toMatchObject({ fare: 900, notes: 'Gate 3' });
  });

  it('keeps the identity of a record that is pulled unchanged', async () => {
    const { store } = await createPhoneWithTrips({ stops: ['Jiufen'] });
    const previous = store.getRecords(trips).get('a');
    const record = { id: 'a', createdAt: 1, updatedAt: 1, stops: ['Jiufen'], fieldTimestamps: { stops: 1 } };
    await store.applyPull([{ collection: 'trips', record }], {});
    expect(store.getRecords(trips).get('a')).toBe(previous);
  });
});

describe('commitDeletion', () => {
  it('hides the record at once', async () => {
    const { store } = await createPhoneWithTrips({});
    await store.commitDeletion(trips, 'a');
    expect(store.getRecords(trips).has('a')).toBe(false);
  });

  it('requests a push when the undo window closes', async () => {
    const { store } = await createPhoneWithTrips({});
    const listener = jest.fn();
    store.subscribeToQueue(listener);
    await store.commitDeletion(trips, 'a');
    jest.runAllTimers();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('holds the deletion back during the undo window', async () => {
    const { store } = await createPhoneWithTrips({});
    await store.commitDeletion(trips, 'a');
    jest.advanceTimersByTime(UNDO_WINDOW_MS);
    expect(store.getPushableChanges()).toEqual([]);
  });

  it('restores the record durably on undo', async () => {
    const { store, launch } = await createPhoneWithTrips({});
    const undo = await store.commitDeletion(trips, 'a');
    expect(await undo()).toBe(true);
    expect(store.getRecords(trips).has('a')).toBe(true);
    expect((await launch()).getRecords(trips).has('a')).toBe(true);
  });

  it('refuses an undo after the deletion was released', async () => {
    const { store } = await createPhoneWithTrips({});
    const undo = await store.commitDeletion(trips, 'a');
    jest.runAllTimers();
    expect(await undo()).toBe(false);
    expect(store.getPushableChanges()).toHaveLength(1);
  });

  it('releases the deletion when the app restarts within the undo window', async () => {
    const { store, launch } = await createPhoneWithTrips({});
    await store.commitDeletion(trips, 'a');
    expect((await launch()).getPushableChanges()).toMatchObject([{ fields: { deletedAt: NOW } }]);
  });
});

describe('launch', () => {
  it('replays queue entries in numeric order', async () => {
    const { store, launch } = await createPhoneWithTrips({});
    for (let fare = 1; fare <= 12; fare++) await store.commit([createChange(trips, 'a', { fare })]);
    expect((await launch()).getRecords(trips).get('a')?.fare).toBe(12);
  });

  it('does not load the queue of another account', async () => {
    const phone = createPhone();
    await (await phone.launch('account-1')).commit([createChange(trips, 'a', { fare: 1 })]);
    expect((await phone.launch('account-10')).getPushableChanges()).toEqual([]);
  });

  it('loads recent and undated records first', async () => {
    const { launch } = await createPhoneWithTrips(
      { id: 'old', dropoffAt: LAST_YEAR },
      { id: 'recent', dropoffAt: NOW },
      { id: 'undated' },
    );
    expect([...(await launch()).getRecords(trips).keys()]).toEqual(['recent', 'undated']);
  });

  it('loads a history of several chunks', async () => {
    const history = Array.from({ length: 1200 }, (_, index) => ({ id: `${index}`, dropoffAt: LAST_YEAR }));
    const store = await (await createPhoneWithTrips(...history)).launch();
    await store.loadHistory();
    expect(store.getRecords(trips).size).toBe(1200);
    expect(store.state.getState().isHistoryLoaded).toBe(true);
  });

  it('compares a change with an old record that has not loaded yet', async () => {
    const store = await (await createPhoneWithTrips({ fare: 100, dropoffAt: LAST_YEAR })).launch();
    await store.commit([createChange(trips, 'a', { fare: 100, notes: 'Gate 3' })]);
    expect(store.getPushableChanges()[0]?.fields).toEqual({ notes: 'Gate 3' });
  });

  it('loads an old record that has queued changes whole', async () => {
    const { store, launch } = await createPhoneWithTrips({ fare: 100, dropoffAt: LAST_YEAR });
    await store.commit([createChange(trips, 'a', { notes: 'Gate 3' })]);
    expect((await launch()).getRecords(trips).get('a')).toMatchObject({ fare: 100, notes: 'Gate 3' });
  });

  it('rejects when the queue cannot be read', async () => {
    const { keyValueStore, launch } = createPhone();
    jest.spyOn(keyValueStore, 'listKeys').mockRejectedValue(new Error('I/O error'));
    await expect(launch()).rejects.toThrow('I/O error');
  });

  it.each(['{"formatVersion":2,"value":[]}', '{"formatVer', '{"formatVersion":1,"value":[{}]}'])(
    'rejects the stored queue entry %s',
    async (json) => {
      const { keyValueStore, launch } = createPhone();
      await keyValueStore.set('account/account-1/queue/1', json);
      await expect(launch()).rejects.toThrow('does not match format version 1');
    },
  );
});

describe('a phone-only collection', () => {
  it('keeps a record across a restart without queueing it', async () => {
    const { launch } = createPhone();
    await (await launch()).put(captures, { id: 'c', text: 'BR198' });
    const store = await launch();
    expect(store.getRecords(captures).get('c')).toEqual({ id: 'c', text: 'BR198' });
    expect(store.getPushableChanges()).toEqual([]);
  });

  it('removes a record durably', async () => {
    const { store, launch } = await createPhoneWithTrips();
    await store.put(captures, { id: 'c', text: 'BR198' });
    await store.remove(captures, 'c');
    expect(store.getRecords(captures).size).toBe(0);
    expect((await launch()).getRecords(captures).size).toBe(0);
  });
});
