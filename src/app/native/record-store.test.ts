import { randomUUID } from 'node:crypto';

import type { RecordRow } from '@/shared/device';
import { createFakeOpenRecordStore } from '@test/fakes/record-store';

import { openRecordStore } from './record-store';

jest.mock('expo-sqlite', () => jest.requireActual('@test/mocks/expo-sqlite'));

function createRow(id: string, fields: Partial<RecordRow> = {}): RecordRow {
  return { collection: 'trips', id, endTime: null, json: '{}', ...fields };
}

const getIds = (rows: RecordRow[]) => rows.map((row) => row.id);

describe.each([
  ['SQLite', openRecordStore],
  ['the fake', createFakeOpenRecordStore()],
])('the record store on %s', (_name, openStore) => {
  async function openStoreWithRows(...rows: RecordRow[]) {
    const accountId = randomUUID();
    const store = await openStore(accountId);
    await store.writeRows(rows);
    return { store, accountId };
  }

  it('returns a row unchanged after reopening', async () => {
    const json = JSON.stringify({ notes: '舉牌 "Ms O\'Neil" \\ 🚕 \u0000 \ud83d\n; DROP TABLE records' });
    const row = createRow('007', { json, endTime: Date.UTC(2027, 0, 15) });
    const { store, accountId } = await openStoreWithRows(row);
    await store.close();
    expect(await (await openStore(accountId)).readRows([row])).toEqual([row]);
  });

  it('replaces the row with the same key', async () => {
    const { store } = await openStoreWithRows(createRow('a'));
    await store.writeRows([createRow('a', { json: '1' })]);
    expect(await store.readRecentRows(0)).toEqual([createRow('a', { json: '1' })]);
  });

  it('reads by collection and id together', async () => {
    const { store } = await openStoreWithRows(createRow('a'), createRow('a', { collection: 'sources' }));
    expect(await store.readRows([createRow('a'), createRow('missing')])).toEqual([createRow('a')]);
  });

  it('counts rows without an end time and rows from the cutoff on as recent', async () => {
    const rows = [createRow('a'), createRow('b', { endTime: 10 }), createRow('c', { endTime: 9 })];
    const { store } = await openStoreWithRows(...rows);
    expect(getIds(await store.readRecentRows(10)).sort()).toEqual(['a', 'b']);
  });

  it('pages through the history in key order', async () => {
    const history = ['d', 'b', 'a'].map((id) => createRow(id, { endTime: 1 }));
    const { store } = await openStoreWithRows(...history, createRow('c'));
    const firstPage = await store.readHistoryRows(10, 2);
    const secondPage = await store.readHistoryRows(10, 2, firstPage.at(-1));
    expect([getIds(firstPage), getIds(secondPage)]).toEqual([['a', 'b'], ['d']]);
  });

  it('deletes one row', async () => {
    const { store } = await openStoreWithRows(createRow('a'), createRow('b'));
    await store.deleteRow(createRow('a'));
    expect(getIds(await store.readRecentRows(0))).toEqual(['b']);
  });

  it('clears the rows of one account only', async () => {
    const first = await openStoreWithRows(createRow('a'));
    const second = await openStoreWithRows(createRow('b'));
    await first.store.clear();
    expect(await first.store.readRecentRows(0)).toEqual([]);
    expect(getIds(await second.store.readRecentRows(0))).toEqual(['b']);
  });
});
