import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTripChange } from '@/entities/trip';
import type { LocalStore } from '@/shared/storage';
import { AGENCY } from '@test/builders/source-trips';
import { buildPullResponse, buildPushResponse } from '@test/builders/sync';
import { buildTrip } from '@test/builders/trip';
import { mockApi, respondWithError } from '@test/mocks/api';
import { renderScreen } from '@test/render-screen';
import { pressButton } from '@test/user-actions';

const PUSH = 'POST /sync/push';

/** The mock server returns no settings, and an account without any would get the first-run step. */
function storeSettings(store: LocalStore) {
  return store.applyPull([{ collection: 'settings', record: { id: store.accountId } }], {});
}

function mockWorkingApi() {
  return mockApi({ [PUSH]: () => buildPushResponse(), 'GET /sync/pull': () => buildPullResponse() });
}

async function renderWithRejectedField(field: string) {
  const trip = buildTrip({ originText: 'Tamsui', destText: 'Jiufen', paxCount: 99 });
  const api = mockWorkingApi();
  api.routes[PUSH] = ({ body }) =>
    buildPushResponse({ rejectedChanges: [{ ...body.trips[0], code: 'invalid_value', field }] });
  const { store } = await renderScreen(
    { name: 'SyncStatus' },
    { trips: [trip], prepareStore: storeSettings },
  );
  await screen.findByText('Some changes can’t sync');
  return { api, store, trip };
}

it('says that the server is unavailable after a 503', async () => {
  mockApi({ [PUSH]: respondWithError(503, 'service_unavailable') });
  await renderScreen({ name: 'SyncStatus' });
  expect(await screen.findByRole('heading', { name: 'Server unavailable' })).toBeOnTheScreen();
});

it('syncs on request', async () => {
  await renderScreen({ name: 'SyncStatus' }, { prepareStore: storeSettings });
  mockWorkingApi();
  fireEvent.press(screen.getByRole('button', { name: 'Sync now' }));
  expect(await screen.findByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
});

it('opens the editor of a rejected source on Fix', async () => {
  mockWorkingApi().routes[PUSH] = ({ body }) =>
    buildPushResponse({ rejectedChanges: [{ ...body.sources[0], code: 'invalid_value', field: 'name' }] });
  await renderScreen({ name: 'SyncStatus' }, { sources: [AGENCY], prepareStore: storeSettings });
  await pressButton('Fix');
  expect(await screen.findByRole('heading', { name: 'Edit source' })).toBeOnTheScreen();
});

describe('a rejected change', () => {
  it('names the trip and the field', async () => {
    await renderWithRejectedField('paxCount');
    expect(screen.getByText(/Tamsui → Jiufen/)).toBeOnTheScreen();
    expect(screen.getByText('The server didn’t accept this: number of passengers.')).toBeOnTheScreen();
  });

  it('does not show the name of an internal field', async () => {
    await renderWithRejectedField('captureId');
    expect(screen.getByText('The server didn’t accept this change.')).toBeOnTheScreen();
  });

  it('opens the trip editor on Fix', async () => {
    await renderWithRejectedField('paxCount');
    fireEvent.press(screen.getByRole('button', { name: 'Fix' }));
    await screen.findAllByText(/estimate unavailable/i);
    expect(screen.getByRole('heading', { name: 'Edit trip' })).toBeOnTheScreen();
  });

  it('disappears once it is fixed, even while offline', async () => {
    const { api, store, trip } = await renderWithRejectedField('paxCount');
    api.routes[PUSH] = undefined;
    await act(() => store.commit([createTripChange(trip.id, { paxCount: 3 })]));
    expect(await screen.findByRole('heading', { name: 'Offline' })).toBeOnTheScreen();
  });
});
