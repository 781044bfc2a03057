import { act, fireEvent, screen } from '@testing-library/react-native';

import { Session } from '@/entities/session';
import { createTripChange, useTrips } from '@/entities/trip';
import { useDeleteAccount, useSignOut } from '@/features/account';
import { DAY_MS } from '@/shared/lib/time';
import { useLocalStore } from '@/shared/storage';
import { Button, Text } from '@/shared/ui';
import { buildPullResponse, buildPushResponse } from '@test/builders/sync';
import { createFakeServices, FAKE_IMAGE, type FakeServices } from '@test/fakes';
import { mockApi, respondWithError } from '@test/mocks/api';
import { mockSockets } from '@test/mocks/socket-io';
import { renderAccountGate } from '@test/render-account-gate';

const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';
const MEI = { token: 'mei-token', accountId: 'mei', email: 'mei@example.com' };
const BEN = { token: 'ben-token', accountId: 'ben', email: 'ben@example.com' };
const REMINDER = { id: 'r', tripId: 'a', title: 'Ms Okafor', body: '', fireAtMs: Date.UTC(2100, 0) };

let services: FakeServices;
let api: ReturnType<typeof mockApi>;

function HomeScreen() {
  const store = useLocalStore();
  return (
    <>
      <Text>{`${useTrips().size} trips`}</Text>
      <Button label="Add trip" onPress={() => store.commit([createTripChange('a', { fare: 1 })])} />
      <Button label="Start sign-out" onPress={useSignOut()} />
      <Button label="Start deletion" onPress={useDeleteAccount()} />
    </>
  );
}

const flushTasks = () => act(() => jest.advanceTimersByTimeAsync(0));

async function launchApp() {
  renderAccountGate(<HomeScreen />, services);
  await flushTasks();
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushTasks();
}

async function signInAs(session: typeof MEI) {
  Object.assign(api.routes, { 'POST /auth/code/request': () => '', 'POST /auth/code/verify': () => session });
  fireEvent.changeText(screen.getByLabelText('Email'), session.email);
  await pressButton('Send me a code');
  fireEvent.changeText(screen.getByLabelText('Code'), '123456');
  await flushTasks();
}

async function launchWithUnsyncedTrip() {
  await launchApp();
  api.routes[PUSH] = undefined;
  await pressButton('Add trip');
}

async function receiveSocketEvent() {
  mockSockets.at(-1)?.emit('changed');
  await flushTasks();
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  api = mockApi({ [PUSH]: () => buildPushResponse(), [PULL]: () => buildPullResponse() });
  await new Session(services).signIn(MEI);
});
afterEach(() => jest.useRealTimers());

describe('launch', () => {
  it('opens the cached account offline', async () => {
    mockApi();
    await launchApp();
    expect(screen.getByText('0 trips')).toBeOnTheScreen();
  });

  it('keeps the session when the keychain cannot be read', async () => {
    jest.spyOn(services.secureStore, 'get').mockRejectedValue(new Error('locked'));
    await launchApp();
    expect(screen.getByText('0 trips')).toBeOnTheScreen();
  });

  it('offers a retry when the store cannot be opened', async () => {
    jest.spyOn(services, 'openRecordStore').mockRejectedValueOnce(new Error('I/O error'));
    await launchApp();
    await pressButton('Try again');
    expect(screen.getByText('0 trips')).toBeOnTheScreen();
  });

  it('recovers from a corrupt record without losing the queue', async () => {
    await launchWithUnsyncedTrip();
    screen.unmount();
    const recordStore = await services.openRecordStore('mei');
    await recordStore.writeRows([{ collection: 'trips', id: 'b', endTime: null, json: '{"format' }]);
    await launchApp();
    await pressButton('Download them again');
    fireEvent.press(screen.getAllByRole('button', { name: 'Download them again' }).at(-1)!);
    await flushTasks();
    expect(screen.getByText('1 trips')).toBeOnTheScreen();
  });

  it('renews a token that is a day old', async () => {
    api.routes['POST /auth/refresh'] = () => ({ token: 'renewed-token' });
    jest.advanceTimersByTime(DAY_MS);
    await launchApp();
    await receiveSocketEvent();
    expect(api.getRequests(PULL).map(({ token }) => token)).toEqual(['mei-token', 'renewed-token']);
  });
});

describe('sync triggers', () => {
  it.each([
    ['an edit', () => fireEvent.press(screen.getByText('Add trip'))],
    ['a socket event', () => mockSockets.at(-1)?.emit('changed')],
    ['a return to the foreground', () => services.device.setVisibility('foreground')],
    ['a reconnect', () => [false, true].forEach((isOnline) => services.device.setOnline(isOnline))],
    ['two idle minutes', () => jest.advanceTimersByTime(120_000)],
  ])('syncs after %s', async (_name, trigger) => {
    await launchApp();
    await act(async () => void trigger());
    await flushTasks();
    expect(api.getRequests(PULL)).toHaveLength(2);
  });

  it('closes the socket in the background', async () => {
    await launchApp();
    expect(mockSockets.at(-1)?.active).toBe(true);
    services.device.setVisibility('background');
    expect(mockSockets.at(-1)?.active).toBe(false);
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    await launchApp();
    api.routes[PUSH] = respondWithError(401, 'unauthorized');
    await pressButton('Add trip');
    api = mockApi({ [PUSH]: () => buildPushResponse(), [PULL]: () => buildPullResponse() });
  });

  it('continues offline with the unsynced trip', async () => {
    await pressButton('Continue offline');
    expect(screen.getByText('1 trips')).toBeOnTheScreen();
  });

  it('pushes the queue when the same account signs in', async () => {
    await signInAs({ ...MEI, token: 'new-token' });
    expect(api.getRequests(PUSH)).toMatchObject([{ token: 'new-token', body: { trips: [{ id: 'a' }] } }]);
  });

  it('neither shows nor uploads the queue when another account signs in', async () => {
    await signInAs(BEN);
    expect(screen.getByText('0 trips')).toBeOnTheScreen();
    expect(api.getRequests(PUSH)).toEqual([]);
  });
});

describe('sign-out', () => {
  it('warns about unsynced changes', async () => {
    await launchWithUnsyncedTrip();
    await pressButton('Start sign-out');
    expect(screen.getByText(/1 change isn’t synced yet/)).toBeOnTheScreen();
  });

  it('keeps unsynced changes for the next sign-in', async () => {
    await launchWithUnsyncedTrip();
    await pressButton('Start sign-out');
    await pressButton('Sign out anyway');
    await signInAs(MEI);
    expect(screen.getByText('1 trips')).toBeOnTheScreen();
  });

  it('ends the session on the server', async () => {
    api.routes['POST /auth/sign-out'] = () => '';
    await launchApp();
    await pressButton('Start sign-out');
    await pressButton('Sign out');
    expect(api.getRequests('POST /auth/sign-out')).toMatchObject([{ token: 'mei-token' }]);
  });

  it('cancels the reminders', async () => {
    await services.notifications.schedule(REMINDER);
    await launchApp();
    await pressButton('Start sign-out');
    await pressButton('Sign out');
    expect(await services.notifications.listScheduled()).toEqual([]);
  });
});

describe('account deletion', () => {
  async function readRemainingData() {
    return [
      ...(await (await services.openRecordStore('mei')).readRecentRows(0)),
      ...(await services.keyValueStore.listKeys('')),
      ...(await services.notifications.listScheduled()),
      ...services.device.persistedFiles.keys(),
      await services.secureStore.get('session-token'),
    ].filter(Boolean);
  }

  beforeEach(async () => {
    await services.notifications.schedule(REMINDER);
    await services.files.persist('mei', FAKE_IMAGE);
    await launchWithUnsyncedTrip();
  });

  it('wipes the records, queue, files, token and reminders', async () => {
    api.routes['DELETE /account'] = () => '';
    await pressButton('Start deletion');
    await pressButton('Delete everything');
    expect(screen.getByText('Your account and its data were deleted.')).toBeOnTheScreen();
    expect(await readRemainingData()).toEqual([]);
  });

  it('wipes nothing when the server is unreachable', async () => {
    const dataBefore = await readRemainingData();
    await pressButton('Start deletion');
    await pressButton('Delete everything');
    expect(await readRemainingData()).toEqual(dataBefore);
  });

  it('wipes a second phone at its next contact', async () => {
    api.routes[PUSH] = respondWithError(401, 'account_deleted');
    await receiveSocketEvent();
    expect(await readRemainingData()).toEqual([]);
  });

  it('resumes an interrupted wipe at the next launch', async () => {
    jest.spyOn(services.files, 'removeAll').mockRejectedValueOnce(new Error('I/O error'));
    api.routes[PUSH] = respondWithError(401, 'account_deleted');
    await receiveSocketEvent();
    screen.unmount();
    await launchApp();
    expect(await readRemainingData()).toEqual([]);
  });
});
