import { createFakeServices } from '@test/fakes';

import { createAccountClient } from '../api/account-client';
import { Session } from './session';

const MEI = { token: 'mei-token', accountId: 'mei', email: 'mei@example.com' };

async function createSignedInSession() {
  const services = createFakeServices();
  const session = new Session(services);
  await session.signIn(MEI);
  return { services, session };
}

it('ignores a late 401 for a token that has been replaced', async () => {
  const { session } = await createSignedInSession();
  await session.replaceToken('mei', 'renewed-token');
  await session.expire('mei', 'mei-token');
  expect(session.state.getState().account?.status).toBe('active');
});

it('ignores the deletion of an account that is no longer signed in', async () => {
  const { session } = await createSignedInSession();
  await session.markDeleted('ben');
  expect(session.state.getState().account?.status).toBe('active');
});

it('does not store a renewed token that arrives after sign-out', async () => {
  const { session } = await createSignedInSession();
  await session.signOut();
  await session.replaceToken('mei', 'renewed-token');
  expect(await session.readToken('mei')).toBeNull();
});

it('does not ask for sign-in again when an expired account launches', async () => {
  const { services, session } = await createSignedInSession();
  await session.expire('mei', 'mei-token');
  const relaunched = new Session(services);
  await relaunched.load();
  expect(relaunched.state.getState()).toMatchObject({
    account: { status: 'expired' },
    isSignInRequested: false,
  });
});

it('never gives a client the token of the next account', async () => {
  const { session } = await createSignedInSession();
  const client = createAccountClient('https://api.test', session, 'mei');
  await session.signIn({ token: 'ben-token', accountId: 'ben', email: 'ben@example.com' });
  expect(await client.credentials?.getToken()).toBeNull();
});
