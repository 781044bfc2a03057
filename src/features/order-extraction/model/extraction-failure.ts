import type { ApiError } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';

/** Sending the same input again later can succeed. */
const RETRYABLE_FAILURES = ['offline', 'timeout', 'busy', 'signed_out', 'extraction_failed'] as const;

const PERMANENT_FAILURES = [
  'no_order',
  'text_too_long',
  'too_many_orders',
  'image_too_large',
  'image_too_many_pixels',
  'image_format_unsupported',
  'image_corrupt',
  'image_without_text',
  'audio_too_large',
  'audio_too_long',
  'audio_format_unsupported',
  'audio_corrupt',
  'audio_empty',
  'audio_language_unsupported',
  'payload_too_large',
  'file_missing',
] as const;

export type ExtractionFailure = (typeof RETRYABLE_FAILURES)[number] | (typeof PERMANENT_FAILURES)[number];

export function isRetryableFailure(failure: ExtractionFailure): boolean {
  return RETRYABLE_FAILURES.some((code) => code === failure);
}

/** An unknown code, such as one of a newer server, reads as a general failure. */
export function parseFailureCode(code: string | null): ExtractionFailure {
  return (
    [...RETRYABLE_FAILURES, ...PERMANENT_FAILURES].find((known) => known === code) ?? 'extraction_failed'
  );
}

export function classifyApiError({ kind, status, code }: ApiError): ExtractionFailure {
  if (kind === 'timeout' || status === 504) return 'timeout';
  if (kind !== 'http') return 'offline';
  if (status === 401) return 'signed_out';
  if (status === 429 || status === 502 || status === 503) return 'busy';
  if (code === 'input_required') return 'no_order';
  // A proxy refuses a large body without a code.
  if (status === 413 && code === null) return 'payload_too_large';
  return parseFailureCode(code);
}

/** Returns a function that gives what happened (`title`) and what to do about it (`message`). */
export function useFailureText(): (failure: ExtractionFailure) => { title: string; message: string } {
  const { t } = useTranslation('extraction');
  return (failure) => ({ title: t(`${failure}.title`), message: t(`${failure}.message`) });
}
