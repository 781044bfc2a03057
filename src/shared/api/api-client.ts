import { createContext } from 'react';

import { useRequiredContext } from '@/shared/lib/context';

import type { ApiError } from './api-error';

interface ApiCredentials {
  /** Resolves to null when there is no session; the request then fails with 401 without being sent. */
  getToken(): Promise<string | null>;
  onUnauthorized(error: ApiError, token: string | null): Promise<void>;
}

export interface ApiClient {
  baseUrl: string;
  credentials?: ApiCredentials;
}

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, 'ApiClientContext');
}
