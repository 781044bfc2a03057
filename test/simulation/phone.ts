import { SyncEngine } from '@/features/sync/model/sync-engine';
import type { ApiClient } from '@/shared/api';
import { createLocalStore, type LocalStore } from '@/shared/storage';
import { createFakeKeyValueStore } from '@test/fakes/key-value-store';
import { createFakeRecordStore } from '@test/fakes/record-store';

import { collections } from './collections';
import { DiskError, type Faults } from './faults';

export interface Phone {
  store: LocalStore;
  engine: SyncEngine;
  faults: Faults;
  stop(): Promise<void>;
  /** Keeps only what was written to storage. */
  restart(): Promise<void>;
}

interface PhoneOptions {
  accountId: string;
  client: ApiClient;
  faults: Faults;
  clockSkewMs: number;
  unexpectedErrors: unknown[];
}

export async function createPhone(options: PhoneOptions): Promise<Phone> {
  const { accountId, client, faults, clockSkewMs, unexpectedErrors } = options;
  const storeOptions = {
    accountId,
    collections,
    keyValueStore: faults.wrapKeyValueStore(createFakeKeyValueStore()),
    recordStore: faults.wrapRecordStore(createFakeRecordStore()),
    getCurrentTime: () => Date.now() + clockSkewMs,
  };

  function onUnexpectedError(error: unknown): void {
    if (!(error instanceof DiskError)) unexpectedErrors.push(error);
  }

  async function launch() {
    const store = await createLocalStore(storeOptions);
    return { store, engine: new SyncEngine({ store, client, onUnexpectedError }) };
  }

  const phone: Phone = {
    ...(await launch()),
    faults,
    async stop() {
      await phone.engine.stop();
      await phone.store.close();
    },
    async restart() {
      await phone.stop();
      Object.assign(phone, await launch());
    },
  };
  return phone;
}
