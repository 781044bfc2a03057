import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { DeviceServices } from '@/shared/device';
import { createMutex, createStoredValueParser, serializeStoredValue } from '@/shared/storage';

// The account is not kept with the token: the iOS keychain survives an uninstall, the records do not.
const ACCOUNT_KEY = 'session/account';
const TOKEN_KEY = 'session-token';

const accountSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  /** `expired` has no token but keeps its data; `deleted` remains until its data has been wiped. */
  status: z.enum(['active', 'expired', 'deleted']),
});
const tokenSchema = z.object({ accountId: z.string(), token: z.string(), receivedAt: z.number() });

const parseAccount = createStoredValueParser(accountSchema);
const parseToken = createStoredValueParser(tokenSchema);

export type Account = z.infer<typeof accountSchema>;
type StoredToken = z.infer<typeof tokenSchema>;

export interface SessionState {
  account: Account | null;
  /** Whether Sign-in covers the app of an expired account. */
  isSignInRequested: boolean;
}

/** The account that is signed in on this phone, and its token. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ account: null, isSignInRequested: false }));
  private readonly runExclusive = createMutex();

  constructor(private readonly services: Pick<DeviceServices, 'keyValueStore' | 'secureStore'>) {}

  /** Reads neither the network nor the keychain, so launching works offline and while locked. */
  async load(): Promise<void> {
    const json = await this.services.keyValueStore.get(ACCOUNT_KEY);
    this.state.setState({ account: json === null ? null : parseAccount(ACCOUNT_KEY, json) });
  }

  /** Resolves to null unless `accountId` is the account that is signed in. */
  async readToken(accountId: string): Promise<StoredToken | null> {
    const json = await this.services.secureStore.get(TOKEN_KEY);
    const stored = json === null ? null : parseToken(TOKEN_KEY, json);
    return stored?.accountId === accountId ? stored : null;
  }

  signIn({ token, accountId, email }: { token: string; accountId: string; email: string }): Promise<void> {
    return this.runExclusive(async () => {
      await this.writeToken(accountId, token);
      await this.writeAccount({ accountId, email, status: 'active' });
    });
  }

  replaceToken(accountId: string, token: string): Promise<void> {
    return this.runExclusive(async () => {
      if (this.getActiveAccount(accountId)) await this.writeToken(accountId, token);
    });
  }

  /** Drops the token and keeps the data. Ignores a late 401 for a token that was since replaced. */
  expire(accountId: string, rejectedToken: string | null): Promise<void> {
    return this.runExclusive(async () => {
      const account = this.getActiveAccount(accountId);
      const currentToken = (await this.readToken(accountId))?.token ?? null;
      if (!account || currentToken !== rejectedToken) return;
      await this.writeAccount({ ...account, status: 'expired' });
      await this.services.secureStore.remove(TOKEN_KEY);
    });
  }

  markDeleted(accountId: string): Promise<void> {
    return this.runExclusive(async () => {
      const account = this.getActiveAccount(accountId);
      if (account) await this.writeAccount({ ...account, status: 'deleted' });
    });
  }

  signOut(): Promise<void> {
    return this.runExclusive(async () => {
      await this.services.secureStore.remove(TOKEN_KEY);
      await this.services.keyValueStore.remove(ACCOUNT_KEY);
      this.state.setState({ account: null, isSignInRequested: false });
    });
  }

  setSignInRequested(isSignInRequested: boolean): void {
    this.state.setState({ isSignInRequested });
  }

  private getActiveAccount(accountId: string): Account | null {
    const { account } = this.state.getState();
    return account?.accountId === accountId && account.status === 'active' ? account : null;
  }

  private writeToken(accountId: string, token: string): Promise<void> {
    const stored: StoredToken = { accountId, token, receivedAt: Date.now() };
    return this.services.secureStore.set(TOKEN_KEY, serializeStoredValue(stored));
  }

  private async writeAccount(account: Account): Promise<void> {
    await this.services.keyValueStore.set(ACCOUNT_KEY, serializeStoredValue(account));
    this.state.setState({ account, isSignInRequested: account.status === 'expired' });
  }
}
