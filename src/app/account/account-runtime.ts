import type { QueryClient } from '@tanstack/react-query';

import { createAccountClient, renewSessionIfDue, type Session } from '@/entities/session';
import { startSyncTriggers, SyncEngine } from '@/features/sync';
import { type ApiClient, ApiError } from '@/shared/api';
import type { DeviceServices } from '@/shared/device';
import { createLocalStore, type LocalStore } from '@/shared/storage';

import { collections } from '../collections';

/** Everything that lives as long as one account is signed in. */
export interface AccountRuntime {
  store: LocalStore;
  client: ApiClient;
  engine: SyncEngine;
  close(): Promise<void>;
}

export interface RuntimeDependencies {
  apiUrl: string;
  services: DeviceServices;
  session: Session;
  queryClient: QueryClient;
}

async function openStore(services: DeviceServices, accountId: string): Promise<LocalStore> {
  const recordStore = await services.openRecordStore(accountId);
  try {
    return await createLocalStore({
      accountId,
      collections,
      recordStore,
      keyValueStore: services.keyValueStore,
    });
  } catch (error) {
    await recordStore.close();
    throw error;
  }
}

export async function openAccountRuntime(
  { apiUrl, services, session, queryClient }: RuntimeDependencies,
  accountId: string,
): Promise<AccountRuntime> {
  const store = await openStore(services, accountId);
  const client = createAccountClient(apiUrl, session, accountId);
  const onUnexpectedError = (error: unknown) => services.crashReporting.captureError(error);
  const engine = new SyncEngine({ store, client, onUnexpectedError });

  function renewSession(): void {
    renewSessionIfDue(session, accountId, client).catch((error: unknown) => {
      // A failed request is repeated after the next sync.
      if (!(error instanceof ApiError)) onUnexpectedError(error);
    });
  }

  const stopFunctions = [
    startSyncTriggers({ engine, store, client, services }),
    store.state.subscribe(({ syncState }, previous) => {
      if (syncState.lastSyncedAt !== previous.syncState.lastSyncedAt) renewSession();
    }),
    session.state.subscribe(({ account }, previous) => {
      if (account?.status === 'active' && previous.account?.status === 'expired') void engine.sync();
    }),
  ];

  async function close(): Promise<void> {
    stopFunctions.forEach((stop) => stop());
    queryClient.clear();
    await engine.stop();
    await store.close();
  }

  return { store, client, engine, close };
}
