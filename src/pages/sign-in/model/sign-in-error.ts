import { ApiError, isConnectionError } from '@/shared/api';

const ERRORS_BY_CODE = {
  validation_failed: 'emailInvalid',
  code_invalid: 'codeInvalid',
  too_many_attempts: 'tooManyAttempts',
  rate_limited: 'rateLimited',
  mail_unavailable: 'mailUnavailable',
  id_token_invalid: 'providerFailed',
  provider_unavailable: 'providerFailed',
} as const;

export type SignInError =
  (typeof ERRORS_BY_CODE)[keyof typeof ERRORS_BY_CODE] | 'codeIncomplete' | 'offline' | 'unknown';

export function toSignInError(error: unknown): SignInError {
  if (isConnectionError(error)) return 'offline';
  const errorsByCode: Partial<Record<string, SignInError>> = ERRORS_BY_CODE;
  return (error instanceof ApiError && errorsByCode[error.code ?? '']) || 'unknown';
}
