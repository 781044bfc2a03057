import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStore } from '@/shared/device';

// Android writes a larger value but fails on every later read of it.
const MAX_ANDROID_VALUE_BYTES = 2_000_000;

export const keyValueStore: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  async set(key, value) {
    if (Platform.OS === 'android' && new TextEncoder().encode(value).length > MAX_ANDROID_VALUE_BYTES) {
      throw new RangeError(`The value of "${key}" exceeds ${MAX_ANDROID_VALUE_BYTES} bytes`);
    }
    await AsyncStorage.setItem(key, value);
  },
  remove: (key) => AsyncStorage.removeItem(key),
  async listKeys(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).sort();
  },
  // AsyncStorage.multiGet takes quadratic time to remove duplicates from `keys`.
  multiGet: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
