import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

import type { ApiClient } from './api-client';
import { ApiError, toApiError } from './api-error';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  client: ApiClient;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Receives the uploaded share of the body, from 0 to 1. */
  onUploadProgress?(fraction: number): void;
}

async function sendWithToken<T>(
  config: AxiosRequestConfig,
  { client, timeoutMs = DEFAULT_TIMEOUT_MS, signal, onUploadProgress }: RequestOptions,
  token?: string,
): Promise<T> {
  try {
    const response = await axios.request<T>({
      ...config,
      baseURL: client.baseUrl,
      headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
      timeout: timeoutMs,
      transitional: { clarifyTimeoutError: true },
      signal,
      onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
    });
    // A captive portal answers 200 with a web page.
    if (typeof response.data === 'string' && response.data !== '') throw new ApiError('network');
    return response.data;
  } catch (error) {
    throw isAxiosError(error) ? toApiError(error) : error;
  }
}

/** The transport of every generated function. orval requires `options` to be optional. */
export async function sendRequest<T>(config: AxiosRequestConfig, options?: RequestOptions): Promise<T> {
  if (!options) throw new TypeError(`options.client is required to request ${config.url}`);
  const { credentials } = options.client;
  if (!credentials) return sendWithToken(config, options);

  const token = await credentials.getToken();
  try {
    if (token === null) throw new ApiError('http', { status: 401, code: 'unauthorized' });
    return await sendWithToken<T>(config, options, token);
  } catch (error) {
    // A 401 without a code comes from a proxy or a captive portal, and says nothing about the session.
    if (error instanceof ApiError && error.status === 401 && error.code !== null) {
      await credentials.onUnauthorized(error, token);
    }
    throw error;
  }
}
