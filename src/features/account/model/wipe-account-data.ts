import type { DeviceServices } from '@/shared/device';
import { deleteAccountKeys } from '@/shared/storage';

/** Deletes an account's records, queue and files from this phone. Its store must be closed. Safe to repeat. */
export async function wipeAccountData(services: DeviceServices, accountId: string): Promise<void> {
  const recordStore = await services.openRecordStore(accountId);
  try {
    await recordStore.clear();
  } finally {
    await recordStore.close();
  }
  await deleteAccountKeys(services.keyValueStore, accountId);
  await services.files.removeAll(accountId);
}
