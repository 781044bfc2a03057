import type { KeyValueStore } from '@/shared/device';

export function createLocalStorageStore(namespace: string): KeyValueStore {
  const getValue = (key: string) => localStorage.getItem(namespace + key);
  const removeValue = (key: string) => localStorage.removeItem(namespace + key);
  return {
    get: async (key) => getValue(key),
    set: async (key, value) => localStorage.setItem(namespace + key, value),
    remove: async (key) => removeValue(key),
    listKeys: async (prefix) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(namespace + prefix))
        .map((key) => key.slice(namespace.length))
        .sort(),
    multiGet: async (keys) => keys.map(getValue),
    multiRemove: async (keys) => keys.forEach(removeValue),
  };
}
