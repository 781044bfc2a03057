import { createStore } from 'zustand/vanilla';

import { type ApiClient, ApiError, isConnectionError } from '@/shared/api';
import { createMutex, type LocalStore } from '@/shared/storage';

import { getRetryDelayMs } from './backoff';
import { getRecordKey, isSuperseded, omitRejectedValue, type Rejection, type Rejections } from './rejections';
import { runSyncCycle } from './sync-cycle';

type SyncFailure = 'connection' | 'server' | 'unauthorized' | 'storage';

export interface SyncEngineState {
  isSyncing: boolean;
  isOnline: boolean;
  /** Why the last attempt failed, or null if it succeeded. */
  failure: SyncFailure | null;
  /** Not stored: after a restart the changes are offered again, which an updated server may accept. */
  rejections: Rejections;
}

interface SyncEngineOptions {
  store: LocalStore;
  client: ApiClient;
  onUnexpectedError(error: unknown): void;
}

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  if (isConnectionError(error)) return 'connection';
  return error.status === 401 && error.code !== null ? 'unauthorized' : 'server';
}

/** Runs one sync cycle at a time, and retries a failed one with backoff. */
export class SyncEngine {
  readonly state = createStore<SyncEngineState>(() => ({
    isSyncing: false,
    isOnline: true,
    failure: null,
    rejections: new Map(),
  }));
  private readonly runExclusive = createMutex();
  private readonly abortController = new AbortController();
  private waitingSync: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Resolves after a cycle that started after this call. A failure is reported in `state`, not thrown. */
  sync(): Promise<void> {
    this.waitingSync ??= this.runExclusive(() => {
      this.waitingSync = null;
      return this.attemptSync();
    });
    return this.waitingSync;
  }

  /** Like `sync`, and also offers the rejected changes to the server again. */
  async retryRejections(): Promise<void> {
    await this.runExclusive(() => this.attemptSync(new Map()));
  }

  /** Removes the rejected value from the queue; the record's other changes are then pushed. */
  async discardRejection(rejection: Rejection): Promise<void> {
    const { store } = this.options;
    await this.runExclusive(async () => {
      await store.reviseQueue(new Map([[rejection.change, omitRejectedValue(rejection, store)]]));
      const rejections = new Map(this.state.getState().rejections);
      rejections.delete(getRecordKey(rejection.change));
      this.state.setState({ rejections });
    });
    void this.sync();
  }

  setOnline(isOnline: boolean): void {
    const { isOnline: wasOnline, failure } = this.state.getState();
    this.state.setState({ isOnline });
    if (isOnline && (!wasOnline || failure === 'connection')) void this.sync();
  }

  /** Aborts the running cycle and resolves once it has ended. */
  stop(): Promise<void> {
    this.abortController.abort();
    return this.runExclusive(async () => clearTimeout(this.retryTimer));
  }

  private async attemptSync(knownRejections = this.state.getState().rejections): Promise<void> {
    const { signal } = this.abortController;
    if (signal.aborted) return;
    clearTimeout(this.retryTimer);
    this.state.setState({ isSyncing: true });
    try {
      const rejections = await this.runCycles(knownRejections);
      this.failureCount = 0;
      this.state.setState({ isSyncing: false, failure: null, rejections });
    } catch (error) {
      if (!signal.aborted) this.handleFailure(error);
    }
  }

  /** Repeats the cycle while a new rejection turns out to have been fixed by a later change already. */
  private async runCycles(knownRejections: Rejections): Promise<Rejections> {
    const { store, client } = this.options;
    const { signal } = this.abortController;
    const rejections = await runSyncCycle(store, knownRejections, { client, signal });
    const queue = store.getPushableChanges();
    const hasFixedRejection = [...rejections].some(
      ([key, rejection]) => !knownRejections.has(key) && isSuperseded(rejection, queue),
    );
    return hasFixedRejection ? this.runCycles(rejections) : rejections;
  }

  private handleFailure(error: unknown): void {
    const failure = classifyFailure(error);
    if (failure === 'storage') this.options.onUnexpectedError(error);
    this.state.setState({ isSyncing: false, failure });
    if (failure === 'unauthorized') return;
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.sync(), getRetryDelayMs(this.failureCount));
  }
}
