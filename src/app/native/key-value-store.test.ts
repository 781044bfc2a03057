import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { keyValueStore } from './key-value-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() =>
  AsyncStorage.multiSet([
    ['queue/2', 'b'],
    ['theme', 'dark'],
    ['queue/1', 'a'],
  ]),
);

it('lists the keys with a prefix in order', async () => {
  expect(await keyValueStore.listKeys('queue/')).toEqual(['queue/1', 'queue/2']);
});

it('returns values in the order of the keys', async () => {
  expect(await keyValueStore.multiGet(['queue/2', 'absent', 'queue/1'])).toEqual(['b', null, 'a']);
});

it('removes several keys', async () => {
  await keyValueStore.multiRemove(['queue/1', 'queue/2']);
  expect(await keyValueStore.listKeys('')).toEqual(['theme']);
});

it('rejects on a read error', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));
  await expect(keyValueStore.multiGet(['queue/1'])).rejects.toThrow('Row too big');
});

it('refuses a value above 2 MB only on Android', async () => {
  const [{ status }] = await Promise.allSettled([keyValueStore.set('queue/3', '機'.repeat(700_000))]);
  expect(status).toBe(Platform.OS === 'android' ? 'rejected' : 'fulfilled');
});
