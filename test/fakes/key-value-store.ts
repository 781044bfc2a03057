import type { KeyValueStore } from '@/shared/device';

export function createFakeKeyValueStore(): KeyValueStore {
  const valueByKey = new Map<string, string>();
  return {
    get: async (key) => valueByKey.get(key) ?? null,
    set: async (key, value) => void valueByKey.set(key, value),
    remove: async (key) => void valueByKey.delete(key),
    listKeys: async (prefix) => [...valueByKey.keys()].filter((key) => key.startsWith(prefix)).sort(),
    multiGet: async (keys) => keys.map((key) => valueByKey.get(key) ?? null),
    multiRemove: async (keys) => keys.forEach((key) => valueByKey.delete(key)),
  };
}
