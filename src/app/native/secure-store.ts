import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from '@/shared/device';

// Readable while the phone is locked, and never restored onto another phone from a backup.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore accepts only letters, digits, `.`, `-` and `_` in a key. */
function escapeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export const secureStore: SecureStore = {
  get: (key) => ExpoSecureStore.getItemAsync(escapeKey(key), OPTIONS),
  set: (key, value) => ExpoSecureStore.setItemAsync(escapeKey(key), value, OPTIONS),
  remove: (key) => ExpoSecureStore.deleteItemAsync(escapeKey(key), OPTIONS),
};
