export { createAccountClient, renewSessionIfDue } from './api/account-client';
export { type Account, Session } from './model/session';
export {
  AccountContext,
  SessionContext,
  useAccount,
  useSession,
  useSessionState,
} from './model/session-context';
