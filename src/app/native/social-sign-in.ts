import { isRunningInExpoGo } from 'expo';
import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { SocialProvider, SocialSignIn, SocialSignInResult } from '@/shared/device';

// Google redirects an installed app to its bundle id, which app.config.ts registers as a scheme.
const GOOGLE_REDIRECT_URI = 'app.landside.driver:/oauthredirect';

/** The token holds only the digest, so a leaked token cannot be replayed without `nonce`. */
function hashNonce(nonce: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
}

function toResult(provider: SocialProvider, nonce: string, idToken?: string | null): SocialSignInResult {
  return idToken ? { kind: 'signedIn', provider, idToken, nonce } : { kind: 'failed' };
}

async function signInWithGoogle(clientId: string, nonce: string): Promise<SocialSignInResult> {
  const client = { clientId, redirectUri: GOOGLE_REDIRECT_URI };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    usePKCE: true,
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: await hashNonce(nonce) },
  });
  const response = await request.promptAsync(discovery);
  if (response.type === 'error')
    return { kind: response.params.error === 'access_denied' ? 'cancelled' : 'failed' };
  if (response.type !== 'success') return { kind: 'cancelled' };

  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: response.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  return toResult('google', nonce, idToken);
}

async function signInWithApple(nonce: string): Promise<SocialSignInResult> {
  const { identityToken } = await AppleAuthentication.signInAsync({
    requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
    nonce: await hashNonce(nonce),
  });
  return toResult('apple', nonce, identityToken);
}

function isAppleCancellation(error: unknown): boolean {
  return (error as { code?: string } | null)?.code === 'ERR_REQUEST_CANCELED';
}

export function createSocialSignIn(googleClientId: string | undefined): SocialSignIn {
  return {
    async listProviders() {
      // Expo Go has another bundle id, so the server would reject the audience of its tokens.
      if (isRunningInExpoGo()) return [];
      const providers: SocialProvider[] = [];
      if (await AppleAuthentication.isAvailableAsync()) providers.push('apple');
      if (googleClientId) providers.push('google');
      return providers;
    },
    async signIn(provider) {
      const nonce = randomUUID();
      try {
        if (provider === 'apple') return await signInWithApple(nonce);
        return googleClientId ? await signInWithGoogle(googleClientId, nonce) : { kind: 'failed' };
      } catch (error) {
        return { kind: isAppleCancellation(error) ? 'cancelled' : 'failed' };
      }
    },
  };
}
