import { type AxiosError, isCancel } from 'axios';
import { z } from 'zod';

type ApiErrorKind = 'http' | 'network' | 'timeout' | 'aborted';

interface ApiErrorDetails {
  status?: number;
  code?: string;
  fields?: Record<string, unknown>;
}

const errorBodySchema = z.object({
  code: z.string(),
  fields: z.record(z.string(), z.unknown()).nullish(),
});

/** Holds no request or response text, so it is safe to log. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number | null;
  /** Null unless the API itself answered; a proxy's error page has no code. */
  readonly code: string | null;
  readonly fields: Record<string, unknown>;

  constructor(
    readonly kind: ApiErrorKind,
    { status, code, fields = {} }: ApiErrorDetails = {},
  ) {
    super(`API request failed: kind=${kind} status=${status} code=${code}`);
    this.status = status ?? null;
    this.code = code ?? null;
    this.fields = fields;
  }
}

export function toApiError(error: AxiosError): ApiError {
  if (error.response) {
    const { data: body } = errorBodySchema.safeParse(error.response.data);
    const { status } = error.response;
    return new ApiError('http', { status, code: body?.code, fields: body?.fields ?? undefined });
  }
  if (error.code === 'ETIMEDOUT') return new ApiError('timeout');
  return new ApiError(isCancel(error) ? 'aborted' : 'network');
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === 'network' || error.kind === 'timeout');
}
