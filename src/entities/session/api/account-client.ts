import { type ApiClient, refreshSession } from '@/shared/api';
import { DAY_MS } from '@/shared/lib/time';

import type { Session } from '../model/session';

const RENEWAL_INTERVAL_MS = DAY_MS;

/** The client only ever sends `accountId`'s token, so a late request cannot reach the next account. */
export function createAccountClient(baseUrl: string, session: Session, accountId: string): ApiClient {
  return {
    baseUrl,
    credentials: {
      getToken: async () => (await session.readToken(accountId))?.token ?? null,
      onUnauthorized: ({ code }, token) =>
        code === 'account_deleted' ? session.markDeleted(accountId) : session.expire(accountId, token),
    },
  };
}

/** Extends the session at most once a day, so that it never expires while the app is in use. */
export async function renewSessionIfDue(
  session: Session,
  accountId: string,
  client: ApiClient,
): Promise<void> {
  const stored = await session.readToken(accountId);
  if (!stored || Math.abs(Date.now() - stored.receivedAt) < RENEWAL_INTERVAL_MS) return;
  const { token } = await refreshSession({ client });
  await session.replaceToken(accountId, token);
}
