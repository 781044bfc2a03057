/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import { sendRequest } from '../send-request';
export interface CodeRequest {
  /** @maxLength 254 */
  email: string;
  /**
   * BCP 47 tag for the language of the mail.
   * @maxLength 35
   */
  locale?: string;
}

export interface CodeSignInRequest {
  /** @maxLength 254 */
  email: string;
  /** @maxLength 32 */
  code: string;
}

/**
 * The problem with each invalid request field.
 */
export type ErrorResponseFields = { [key: string]: string };

export interface ErrorResponse {
  /** Stable identifier that clients branch on. */
  code: string;
  /** Explanation for developers, in English. */
  message: string;
  /** The problem with each invalid request field. */
  fields?: ErrorResponseFields;
}

export type ProviderSignInRequestProvider =
  (typeof ProviderSignInRequestProvider)[keyof typeof ProviderSignInRequestProvider];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ProviderSignInRequestProvider = {
  google: 'google',
  apple: 'apple',
} as const;

export interface ProviderSignInRequest {
  provider: ProviderSignInRequestProvider;
  /**
   * @minLength 1
   * @maxLength 8192
   */
  idToken: string;
  /**
   * The random string whose hex SHA-256 digest was sent to the provider as the nonce.
   * @minLength 16
   * @maxLength 256
   */
  nonce: string;
}

export interface RefreshResponse {
  token: string;
}

export interface SignInResponse {
  token: string;
  accountId: string;
  email: string;
}

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Exchange a Google or Apple ID token for a session
 */
export const signInWithProvider = (
  providerSignInRequest: ProviderSignInRequest,
  options?: SecondParameter<typeof sendRequest<SignInResponse>>,
) => {
  return sendRequest<SignInResponse>(
    {
      url: `/auth/social`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: providerSignInRequest,
    },
    options,
  );
};

/**
 * @summary Extend the session by 90 days
 */
export const refreshSession = (options?: SecondParameter<typeof sendRequest<RefreshResponse>>) => {
  return sendRequest<RefreshResponse>({ url: `/auth/refresh`, method: 'POST' }, options);
};

/**
 * @summary End the session
 */
export const signOut = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/auth/sign-out`, method: 'POST' }, options);
};

/**
 * @summary Exchange an emailed code for a session
 */
export const verifyCode = (
  codeSignInRequest: CodeSignInRequest,
  options?: SecondParameter<typeof sendRequest<SignInResponse>>,
) => {
  return sendRequest<SignInResponse>(
    {
      url: `/auth/code/verify`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: codeSignInRequest,
    },
    options,
  );
};

/**
 * @summary Email a sign-in code
 */
export const requestCode = (
  codeRequest: CodeRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/auth/code/request`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: codeRequest,
    },
    options,
  );
};

export type SignInWithProviderResult = NonNullable<Awaited<ReturnType<typeof signInWithProvider>>>;
export type RefreshSessionResult = NonNullable<Awaited<ReturnType<typeof refreshSession>>>;
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>;
export type VerifyCodeResult = NonNullable<Awaited<ReturnType<typeof verifyCode>>>;
export type RequestCodeResult = NonNullable<Awaited<ReturnType<typeof requestCode>>>;
