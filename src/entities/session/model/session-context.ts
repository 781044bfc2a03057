import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/shared/lib/context';

import type { Account, Session, SessionState } from './session';

export const SessionContext = createContext<Session | null>(null);

/** Separate from the session's state, so that screens keep an account while they unmount. */
export const AccountContext = createContext<Account | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState<T>(selector: (state: SessionState) => T): T {
  return useStore(useSession().state, selector);
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
