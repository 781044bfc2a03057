export type SocialProvider = 'google' | 'apple';

export type SocialSignInResult =
  /** The `nonce` claim of `idToken` is the hexadecimal SHA-256 digest of `nonce`. */
  | { kind: 'signedIn'; provider: SocialProvider; idToken: string; nonce: string }
  | { kind: 'cancelled' }
  | { kind: 'failed' };

export interface SocialSignIn {
  /** The providers that are configured and work on this device. */
  listProviders(): Promise<SocialProvider[]>;
  signIn(provider: SocialProvider): Promise<SocialSignInResult>;
}
