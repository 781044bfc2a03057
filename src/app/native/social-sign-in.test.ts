import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';

import { createSocialSignIn } from './social-sign-in';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-apple-authentication');
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'nonce-1',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));

const CLIENT_ID = '1.apps.googleusercontent.com';
const promptAsync = jest.spyOn(AuthRequest.prototype, 'promptAsync');
const signInWithGoogle = () => createSocialSignIn(CLIENT_ID).signIn('google');

beforeEach(() => {
  jest.mocked(isAvailableAsync).mockResolvedValue(Platform.OS === 'ios');
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'id-token' } as never);
  promptAsync.mockImplementation(async function (this: AuthRequest) {
    this.codeVerifier = 'verifier-1';
    return { type: 'success', params: { code: 'code-1' } } as never;
  });
});

it('hides Google without a client id', async () => {
  expect(await createSocialSignIn(undefined).listProviders()).toEqual(Platform.OS === 'ios' ? ['apple'] : []);
});

it('asks Google for a code with PKCE and the digest of the nonce', async () => {
  await signInWithGoogle();
  expect(promptAsync.mock.contexts.at(-1)).toMatchObject({
    responseType: 'code',
    usePKCE: true,
    redirectUri: 'app.landside.driver:/oauthredirect',
    extraParams: { nonce: 'SHA-256(nonce-1)' },
  });
});

it('exchanges the code with its verifier', async () => {
  await signInWithGoogle();
  expect(jest.mocked(exchangeCodeAsync).mock.lastCall?.[0]).toMatchObject({
    code: 'code-1',
    extraParams: { code_verifier: 'verifier-1' },
  });
});

it("returns Google's ID token with the nonce", async () => {
  expect(await signInWithGoogle()).toEqual({
    kind: 'signedIn',
    provider: 'google',
    idToken: 'id-token',
    nonce: 'nonce-1',
  });
});

it('reports a dismissed browser as a cancellation', async () => {
  promptAsync.mockResolvedValue({ type: 'dismiss' });
  expect(await signInWithGoogle()).toEqual({ kind: 'cancelled' });
});

it('reports a failed code exchange', async () => {
  jest.mocked(exchangeCodeAsync).mockRejectedValue(new Error('invalid_grant'));
  expect(await signInWithGoogle()).toEqual({ kind: 'failed' });
});

it('gives Apple the digest and returns the nonce', async () => {
  jest
    .mocked(signInAsync)
    .mockImplementation(async (options) => ({ identityToken: `token-for-${options?.nonce}` }) as never);
  expect(await createSocialSignIn(undefined).signIn('apple')).toMatchObject({
    idToken: 'token-for-SHA-256(nonce-1)',
    nonce: 'nonce-1',
  });
});

it("reports the cancellation of Apple's sheet", async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await createSocialSignIn(undefined).signIn('apple')).toEqual({ kind: 'cancelled' });
});
