import type { ApiClient } from '@/shared/api';
import type { DeviceServices } from '@/shared/device';
import type { LocalStore } from '@/shared/storage';

import { createLiveUpdates } from '../api/live-updates';
import type { SyncEngine } from './sync-engine';

/** Brings in other phones' edits while the socket cannot connect. */
const POLL_INTERVAL_MS = 2 * 60 * 1000;

interface SyncTriggerOptions {
  engine: SyncEngine;
  store: LocalStore;
  client: ApiClient;
  services: Pick<DeviceServices, 'network' | 'appLifecycle'>;
}

/** Syncs now, after an edit, on foreground, on reconnect and on a socket event. Returns a stop function. */
export function startSyncTriggers({ engine, store, client, services }: SyncTriggerOptions): () => void {
  const requestSync = () => void engine.sync();
  const liveUpdates = createLiveUpdates(client, requestSync);
  let isForeground = true;

  const pollTimer = setInterval(() => {
    if (isForeground && engine.state.getState().failure === null) requestSync();
  }, POLL_INTERVAL_MS);

  const unsubscribers = [
    store.subscribeToQueue(requestSync),
    services.network.subscribe((isOnline) => engine.setOnline(isOnline)),
    services.appLifecycle.subscribe((visibility) => {
      isForeground = visibility === 'foreground';
      if (isForeground) requestSync();
      else liveUpdates.disconnect();
    }),
    // socket.io does not retry a connection that the server refused, so each successful sync does.
    engine.state.subscribe(({ isSyncing, failure }, previous) => {
      if (isSyncing || !previous.isSyncing) return;
      if (failure === null && isForeground) liveUpdates.connect();
      if (failure === 'unauthorized') liveUpdates.disconnect();
    }),
  ];
  requestSync();

  return () => {
    clearInterval(pollTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    liveUpdates.disconnect();
  };
}
