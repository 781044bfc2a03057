import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Account } from '@/entities/session';
import { clearRecords, wipeAccountData } from '@/features/account';
import { useRequiredContext } from '@/shared/lib/context';
import { createMutex } from '@/shared/storage';

import { type AccountRuntime, openAccountRuntime, type RuntimeDependencies } from './account-runtime';

interface AccountState {
  phase: 'loading' | 'failed' | 'signedOut' | 'deleted' | 'ready';
  /** Both outlive the `ready` phase, because a closing sheet renders once more after its screen is gone. */
  account: Account | null;
  runtime: AccountRuntime | null;
}

/** Opens, closes and wipes accounts as the session changes, strictly one step after another. */
export class AccountController {
  readonly state = createStore<AccountState>(() => ({ phase: 'loading', account: null, runtime: null }));
  private readonly runExclusive = createMutex();
  private openRuntime: AccountRuntime | null = null;
  private unsubscribeFromSession?: () => void;

  constructor(readonly dependencies: RuntimeDependencies) {}

  /** Also starts over after a failure. */
  start(): void {
    const { session } = this.dependencies;
    this.stop();
    this.runStep(async () => {
      await session.load();
      this.unsubscribeFromSession = session.state.subscribe(({ account }, previous) => {
        if (account !== previous.account) this.runStep(() => this.followSession());
      });
      await this.followSession();
    });
  }

  stop(): void {
    this.runStep(() => {
      this.unsubscribeFromSession?.();
      return this.closeAccount();
    });
  }

  /** Recovers from unreadable records by pulling them again. The queue is stored elsewhere and is kept. */
  resetRecords(): void {
    const { services, session } = this.dependencies;
    this.stop();
    this.runStep(async () => {
      const { account } = session.state.getState();
      // Without an account, the stored session itself is what could not be read.
      await (account ? clearRecords(services, account.accountId) : session.signOut());
    });
    this.start();
  }

  private async followSession(): Promise<void> {
    const { services, session } = this.dependencies;
    const { account } = session.state.getState();
    if (account?.status === 'deleted') return this.wipeAccount(account);
    if (account && account.accountId === this.openRuntime?.store.accountId)
      return this.state.setState({ account });

    if (this.openRuntime) {
      await this.closeAccount();
      // Reminders show trip text, which the phone's next user must not see.
      await services.notifications.clearAll();
    }
    if (account) return this.openAccount(account);
    if (this.state.getState().phase !== 'deleted') this.state.setState({ phase: 'signedOut' });
  }

  private async openAccount(account: Account): Promise<void> {
    const runtime = await openAccountRuntime(this.dependencies, account.accountId);
    this.openRuntime = runtime;
    this.state.setState({ phase: 'ready', account, runtime });
    runtime.store.loadHistory().catch((error: unknown) => this.reportFailure(error));
  }

  private async closeAccount(): Promise<void> {
    const runtime = this.openRuntime;
    this.openRuntime = null;
    this.state.setState({ phase: 'loading' });
    await runtime?.close();
  }

  /** The session forgets the account last, so an interrupted wipe resumes at the next launch. */
  private async wipeAccount({ accountId }: Account): Promise<void> {
    const { services, session } = this.dependencies;
    await this.closeAccount();
    await services.notifications.clearAll();
    await wipeAccountData(services, accountId);
    await session.signOut();
    this.state.setState({ phase: 'deleted' });
  }

  private runStep(step: () => Promise<void>): void {
    this.runExclusive(step).catch((error: unknown) => this.reportFailure(error));
  }

  private reportFailure(error: unknown): void {
    this.dependencies.services.crashReporting.captureError(error);
    this.state.setState({ phase: 'failed' });
  }
}

export const AccountControllerContext = createContext<AccountController | null>(null);

export function useAccountController(): AccountController {
  return useRequiredContext(AccountControllerContext, 'AccountControllerContext');
}
