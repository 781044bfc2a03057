import type { DeviceServices } from '@/shared/device';
import { deleteAccountKeys } from '@/shared/storage';

/** Deletes the pulled records, the cursor, and the captures with their files. The account's store must be closed. */
export async function clearRecords(services: DeviceServices, accountId: string): Promise<void> {
  const recordStore = await services.openRecordStore(accountId);
  try {
    await recordStore.clear();
  } finally {
    await recordStore.close();
  }
  await services.files.removeAll(accountId);
}

/** Deletes an account's records, queue and files from this phone. Safe to repeat. */
export async function wipeAccountData(services: DeviceServices, accountId: string): Promise<void> {
  await clearRecords(services, accountId);
  await deleteAccountKeys(services.keyValueStore, accountId);
}
