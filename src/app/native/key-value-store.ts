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
  // AsyncStorage.multiGet takes quadratic time to remove duplicates from `keys`.
  multiGet: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
