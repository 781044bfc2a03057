import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Account, Session, SessionState } from './session';

export const SessionContext = createContext<Session | null>(null);

/** Separate from the session's state, so that screens keep an account while they unmount. */
export const AccountContext = createContext<Account | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useSessionState<T>(selector: (state: SessionState) => T): T {
  return useStore(useSession().state, selector);
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}
