import { createContext } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/entities/session';
import { useRequiredContext } from '@/shared/lib/context';
import { useLocalState, useLocalStore } from '@/shared/storage';

import { isSuperseded, type Rejection } from './rejections';
import type { SyncEngine, SyncEngineState } from './sync-engine';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}

export type SyncStatusKind =
  | 'signedOut'
  | 'rejected'
  | 'offline'
  | 'serverError'
  | 'storageError'
  | 'downloading'
  | 'syncing'
  | 'synced';

interface SyncStatus {
  kind: SyncStatusKind;
  isSyncing: boolean;
  /** The number of user actions that exist only on this phone. */
  unsyncedCount: number;
  rejections: Rejection[];
  lastSyncedAt: number | null;
}

function getStatusKind(
  { failure, isOnline }: SyncEngineState,
  { hasCompletedPull, unsyncedCount }: { hasCompletedPull: boolean; unsyncedCount: number },
): SyncStatusKind {
  if (!isOnline || failure === 'connection') return 'offline';
  if (failure === 'server') return 'serverError';
  if (failure === 'storage') return 'storageError';
  if (!hasCompletedPull) return 'downloading';
  return unsyncedCount > 0 ? 'syncing' : 'synced';
}

export function useSyncStatus(): SyncStatus {
  const store = useLocalStore();
  const engineState = useStore(useSyncEngine().state);
  const isSignedOut = useAccount().status !== 'active';
  const unsyncedCount = useLocalState((state) => state.queuedEntryCount);
  const hasCompletedPull = useLocalState((state) => state.hasCompletedPull);
  const lastSyncedAt = useLocalState((state) => state.syncState.lastSyncedAt);
  // A fix that was made offline counts at once, before the server has accepted it.
  const queue = store.getPushableChanges();
  const rejections = [...engineState.rejections.values()].filter(
    (rejection) => !isSuperseded(rejection, queue),
  );

  let kind = getStatusKind(engineState, { hasCompletedPull, unsyncedCount });
  if (rejections.length > 0) kind = 'rejected';
  if (isSignedOut) kind = 'signedOut';
  return { kind, isSyncing: engineState.isSyncing, unsyncedCount, rejections, lastSyncedAt };
}
