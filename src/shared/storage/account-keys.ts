import type { KeyValueStore } from '@/shared/device';

/** Returns a key-value store key that is deleted together with the account. */
export function formatAccountKey(accountId: string, name: string): string {
  return `account/${accountId}/${name}`;
}

export async function deleteAccountKeys(keyValueStore: KeyValueStore, accountId: string): Promise<void> {
  await keyValueStore.multiRemove(await keyValueStore.listKeys(formatAccountKey(accountId, '')));
}
