import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from '@/shared/device';

import { keyValueStore } from './key-value-store';

// Readable while the phone is locked, and never restored onto another phone from a backup.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore accepts only letters, digits, `.`, `-` and `_` in a key. */
function escapeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

/** The iOS keychain survives an uninstall. AsyncStorage does not, so it marks this installation's keys. */
function getMarkerKey(key: string): string {
  return `device/secure-store/${key}`;
}

export const secureStore: SecureStore = {
  async get(key) {
    if ((await keyValueStore.get(getMarkerKey(key))) === null) return null;
    return ExpoSecureStore.getItemAsync(escapeKey(key), OPTIONS);
  },
  async set(key, value) {
    await ExpoSecureStore.setItemAsync(escapeKey(key), value, OPTIONS);
    await keyValueStore.set(getMarkerKey(key), 'true');
  },
  async remove(key) {
    await ExpoSecureStore.deleteItemAsync(escapeKey(key), OPTIONS);
    await keyValueStore.remove(getMarkerKey(key));
  },
};
