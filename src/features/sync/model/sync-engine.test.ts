import { createTripChange, tripCollection, type TripFields } from '@/entities/trip';
import { collections } from '@/app/collections';
import { createLocalStore } from '@/shared/storage';
import { buildPullResponse, buildPushResponse } from '@test/builders/sync';
import { createFakeKeyValueStore } from '@test/fakes/key-value-store';
import { createFakeRecordStore } from '@test/fakes/record-store';
import { mockApi, MockApiError, type MockRequest, respondWithError } from '@test/mocks/api';

import { SyncEngine } from './sync-engine';

const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';
const NOW = '2027-01-15T00:00:00.000Z';
const PULLED_TRIP = { id: 'a', updatedAt: NOW, fare: '1200.50', notes: null, fieldTimestamps: { '*': 7 } };

function rejectInvalidPaxCounts({ body }: MockRequest) {
  const invalidChanges = (body.trips ?? []).filter((change: TripFields) => change.paxCount === 99);
  return buildPushResponse({
    rejectedChanges: invalidChanges.map(({ id, updatedAt }: never) => ({
      id,
      updatedAt,
      code: 'invalid_value',
      field: 'paxCount',
    })),
  });
}

async function createPhone() {
  const api = mockApi({ [PUSH]: rejectInvalidPaxCounts, [PULL]: () => buildPullResponse() });
  const recordStore = createFakeRecordStore();
  const keyValueStore = createFakeKeyValueStore();
  const store = await createLocalStore({ accountId: 'account', collections, recordStore, keyValueStore });
  const onUnexpectedError = jest.fn();
  const engine = new SyncEngine({ store, client: { baseUrl: 'https://api.test' }, onUnexpectedError });
  return {
    api,
    store,
    engine,
    recordStore,
    onUnexpectedError,
    editTrip: (id: string, fields: Partial<TripFields>) => store.commit([createTripChange(id, fields)]),
    getLastPush: () => api.getRequests(PUSH).at(-1)?.body,
    getQueuedCount: () => store.state.getState().queuedEntryCount,
    getRejections: () => [...engine.state.getState().rejections.values()],
  };
}

async function createPhoneWithRejection() {
  const phone = await createPhone();
  await phone.editTrip('a', { paxCount: 99, notes: 'Gate 3' });
  await phone.engine.sync();
  return phone;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

describe('a sync', () => {
  it('pushes money as decimal strings and instants as ISO text', async () => {
    const { engine, editTrip, getLastPush } = await createPhone();
    await editTrip('a', { fare: 120_050, flightAt: Date.parse(NOW) });
    await engine.sync();
    expect(getLastPush()).toEqual({
      trips: [{ id: 'a', fare: '1200.50', flightAt: NOW, createdAt: NOW, updatedAt: NOW }],
    });
  });

  it('stores pulled records in the app format', async () => {
    const { api, engine, store } = await createPhone();
    api.routes[PULL] = () => buildPullResponse({ trips: [PULLED_TRIP] });
    await engine.sync();
    expect(store.getRecords(tripCollection).get('a')).toMatchObject({
      fare: 120_050,
      updatedAt: Date.parse(NOW),
    });
  });

  it('follows the cursor until there are no more pages', async () => {
    const { api, engine } = await createPhone();
    api.routes[PULL] = ({ params }) => buildPullResponse({ cursor: 'page-2', hasMore: !params.since });
    await engine.sync();
    expect(api.getRequests(PULL).map(({ params }) => params)).toEqual([{}, { since: 'page-2' }]);
  });

  it('does not count a partial pull as completed', async () => {
    const { api, engine, store } = await createPhone();
    api.routes[PULL] = (request) =>
      request.params.since ? respondWithError(503)(request) : buildPullResponse({ hasMore: true });
    await engine.sync();
    expect(store.state.getState().hasCompletedPull).toBe(false);
  });

  it('splits one large action into pushes of 200 changes', async () => {
    const { api, engine, store } = await createPhone();
    await store.commit(Array.from({ length: 450 }, (_, index) => createTripChange(`${index}`, { fare: 1 })));
    await engine.sync();
    expect(api.getRequests(PUSH).map(({ body }) => body.trips.length)).toEqual([200, 200, 50]);
  });

  it('keeps a pushed change queued until the pull has completed', async () => {
    const { api, engine, editTrip, getQueuedCount } = await createPhone();
    api.routes[PULL] = undefined;
    await editTrip('a', { fare: 1 });
    await engine.sync();
    expect(getQueuedCount()).toBe(1);
  });

  it('keeps an edit made during the push queued', async () => {
    const { api, engine, store, editTrip } = await createPhone();
    api.routes[PUSH] = () => editTrip('a', { fare: 2 }).then(() => buildPushResponse());
    await editTrip('a', { fare: 1 });
    await engine.sync();
    expect(store.getPushableChanges()).toMatchObject([{ fields: { fare: 2 } }]);
  });

  it('hides a record that another phone deleted, even with queued edits', async () => {
    const { api, engine, store } = await createPhoneWithRejection();
    api.routes[PULL] = () => buildPullResponse({ deletedIds: ['a'] });
    await engine.sync();
    expect(store.getRecords(tripCollection).size).toBe(0);
  });

  it('serves simultaneous requests with one cycle', async () => {
    const { api, engine } = await createPhone();
    await Promise.all([engine.sync(), engine.sync(), engine.sync()]);
    expect(api.getRequests(PULL)).toHaveLength(1);
  });

  it('uploads the pulled copies and deleted ids to a restored server', async () => {
    const { api, engine } = await createPhone();
    api.routes[PULL] = () => buildPullResponse({ trips: [PULLED_TRIP], deletedIds: ['b'] });
    await engine.sync();
    api.routes[PULL] = ({ params }) => {
      if (params.since) throw new MockApiError(409, 'cursor_reset');
      return buildPullResponse();
    };
    await engine.sync();
    expect(api.getRequests(PUSH).map(({ body }) => body)).toEqual([
      { trips: [PULLED_TRIP] },
      { deletedIds: ['b'] },
    ]);
  });
});

describe('a failed sync', () => {
  describe.each([
    ['no connection', 'connection', undefined],
    ['a 503', 'server', respondWithError(503, 'service_unavailable')],
    ["a proxy's 401", 'server', respondWithError(401)],
    ["a captive portal's page", 'connection', () => '<html>Hotel Wi-Fi</html>'],
    ["the API's 401", 'unauthorized', respondWithError(401, 'unauthorized')],
  ])('after %s', (_cause, expectedFailure, handler) => {
    async function failPush() {
      const phone = await createPhone();
      phone.api.routes[PUSH] = handler;
      await phone.editTrip('a', { fare: 1 });
      await phone.engine.sync();
      return phone;
    }

    it(`reports the failure as ${expectedFailure}`, async () => {
      const { engine } = await failPush();
      expect(engine.state.getState().failure).toBe(expectedFailure);
    });

    it('keeps the queue', async () => {
      const { getQueuedCount } = await failPush();
      expect(getQueuedCount()).toBe(1);
    });
  });

  it('reports a storage error to crash reporting', async () => {
    const { engine, recordStore, onUnexpectedError } = await createPhone();
    jest.spyOn(recordStore, 'writeRows').mockRejectedValue(new Error('disk full'));
    await engine.sync();
    expect(onUnexpectedError).toHaveBeenCalledWith(new Error('disk full'));
  });

  it('is retried without a trigger', async () => {
    const { api, engine } = await createPhone();
    api.routes[PULL] = undefined;
    await engine.sync();
    api.routes[PULL] = () => buildPullResponse();
    await jest.advanceTimersByTimeAsync(2000);
    expect(engine.state.getState().failure).toBeNull();
  });

  it('is not retried after stop', async () => {
    const { api, engine } = await createPhone();
    api.routes[PULL] = respondWithError(503);
    await engine.sync();
    await engine.stop();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(api.getRequests(PULL)).toHaveLength(1);
  });
});

describe('a rejected change', () => {
  it('stays queued', async () => {
    const { getQueuedCount } = await createPhoneWithRejection();
    expect(getQueuedCount()).toBe(1);
  });

  it('is reported with its field', async () => {
    const { getRejections } = await createPhoneWithRejection();
    expect(getRejections()).toMatchObject([{ change: { id: 'a' }, field: 'paxCount' }]);
  });

  it('holds back the later changes of its own record only', async () => {
    const { engine, editTrip, getLastPush } = await createPhoneWithRejection();
    await editTrip('a', { fare: 1 });
    await editTrip('b', { fare: 2 });
    await engine.sync();
    expect(getLastPush().trips).toMatchObject([{ id: 'b' }]);
  });

  it('is sent with its fix, each field under its own timestamp', async () => {
    const { engine, editTrip, getLastPush } = await createPhoneWithRejection();
    await editTrip('a', { paxCount: 3 });
    await engine.sync();
    expect(getLastPush().trips).toEqual([
      { id: 'a', notes: 'Gate 3', createdAt: NOW, updatedAt: NOW },
      { id: 'a', paxCount: 3, updatedAt: '2027-01-15T00:00:00.001Z' },
    ]);
  });

  it('is resolved in the same sync if it was fixed while offline', async () => {
    const { engine, editTrip, getQueuedCount, getRejections } = await createPhone();
    await editTrip('a', { paxCount: 99 });
    await editTrip('a', { paxCount: 3 });
    await engine.sync();
    expect([getQueuedCount(), getRejections()]).toEqual([0, []]);
  });

  it('loses only the rejected value when it is discarded', async () => {
    const { engine, getRejections, getLastPush } = await createPhoneWithRejection();
    await engine.discardRejection(getRejections()[0]!);
    await engine.sync();
    expect(getLastPush().trips).toEqual([{ id: 'a', notes: 'Gate 3', createdAt: NOW, updatedAt: NOW }]);
  });

  it('is offered to the server again on request', async () => {
    const { api, engine, getQueuedCount } = await createPhoneWithRejection();
    api.routes[PUSH] = () => buildPushResponse();
    await engine.retryRejections();
    expect(getQueuedCount()).toBe(0);
  });
});
