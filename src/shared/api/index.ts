export { type ApiClient, ApiClientContext, useApiClient } from './api-client';
export { ApiError, isConnectionError } from './api-error';
export * from './generated/client';
export type { RequestOptions } from './send-request';
