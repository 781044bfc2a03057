import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/shared/device';

export const keyValueStore: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  async listKeys(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).sort();
  },
  // AsyncStorage.multiGet reports some read errors as missing values; getItem rejects.
  multiGet: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
  async multiRemove(keys) {
    // Android rejects an empty key list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
