import { mockAppState } from '@test/mocks/app-state';
import { isRunningInExpoGo } from 'expo';
import { File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync, type SharePayload } from 'expo-sharing';

import { prepareImage } from './prepare-image';
import { sharing } from './sharing';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('./prepare-image', () => ({
  prepareImage: jest.fn(async (uri: string) => ({ uri: `${uri}.jpg` })),
}));

const TEXT_PAYLOAD: SharePayload = { shareType: 'text', value: '10/15 06:30 桃機' };
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const setPayloads = (payloads: SharePayload[]) => jest.mocked(getSharedPayloads).mockReturnValue(payloads);
const listener = jest.fn();
let emitAppState: ReturnType<typeof mockAppState>;

beforeEach(() => {
  listener.mockClear();
  emitAppState = mockAppState();
  setPayloads([]);
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  jest.mocked(clearSharedPayloads).mockImplementation(() => void setPayloads([]));
});

it('shares a CSV file with the content unchanged', async () => {
  await sharing.shareCsv({ name: '2027/01 trips.csv', content: 'a,b\r\n王,1\r\n' });
  const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(await new File(uri).text()).toBe('a,b\r\n王,1\r\n');
});

it('delivers the share that launched the app once', async () => {
  setPayloads([TEXT_PAYLOAD]);
  sharing.subscribeToIncoming(listener);
  emitAppState('active');
  await flushPromises();
  emitAppState('active');
  await flushPromises();
  expect(listener.mock.calls).toEqual([[{ kind: 'text', text: TEXT_PAYLOAD.value }]]);
});

it('delivers a copy of an image shared while the app was in the background', async () => {
  sharing.subscribeToIncoming(listener);
  setPayloads([{ shareType: 'image', value: 'content://chat/1' }]);
  emitAppState('active');
  await flushPromises();
  expect(listener).toHaveBeenCalledWith({ kind: 'image', file: { uri: 'content://chat/1.jpg' } });
});

it('delivers a copy of an image that cannot be decoded, since the original is deleted', async () => {
  const original = new File(Paths.cache, 'shared.png');
  original.write('not a PNG');
  jest.mocked(prepareImage).mockRejectedValueOnce(new Error('Could not decode'));
  jest.mocked(clearSharedPayloads).mockImplementation(() => original.delete());
  setPayloads([{ shareType: 'image', value: original.uri, mimeType: 'image/png' }]);
  sharing.subscribeToIncoming(listener);
  await flushPromises();
  expect(await new File(listener.mock.lastCall[0].file.uri).text()).toBe('not a PNG');
});

it('keeps a share for the next subscriber', async () => {
  setPayloads([TEXT_PAYLOAD]);
  sharing.subscribeToIncoming(jest.fn())();
  await flushPromises();
  sharing.subscribeToIncoming(listener);
  await flushPromises();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('reads no payloads in Expo Go', () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  jest.mocked(getSharedPayloads).mockClear();
  sharing.subscribeToIncoming(listener);
  expect(getSharedPayloads).not.toHaveBeenCalled();
});
