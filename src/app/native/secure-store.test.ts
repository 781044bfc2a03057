import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from './secure-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store');

beforeEach(async () => {
  jest.mocked(getItemAsync).mockResolvedValue('token');
  await secureStore.set('session', 'token');
});

it('returns a stored value', async () => {
  expect(await secureStore.get('session')).toBe('token');
});

it('ignores a value from an earlier installation', async () => {
  await AsyncStorage.clear();
  expect(await secureStore.get('session')).toBeNull();
});

it('rejects when the keychain is locked', async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(secureStore.get('session')).rejects.toThrow('not allowed');
});

it('escapes the characters that SecureStore refuses in a key', async () => {
  await secureStore.set('session/a:b', 'token');
  expect(setItemAsync).toHaveBeenLastCalledWith('session_47_a_58_b', 'token', expect.anything());
});
