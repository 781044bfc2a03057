import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export interface MockRequest {
  /** For example `POST /sync/push`. */
  route: string;
  body: any;
  params: Record<string, unknown>;
  token: string | undefined;
}

type RouteHandler = (request: MockRequest) => unknown;

/** Throw it from a handler to answer with the API's error shape. */
export class MockApiError extends Error {
  constructor(
    readonly status: number,
    readonly code?: string,
  ) {
    super(`${status} ${code}`);
  }
}

export function respondWithError(status: number, code?: string): RouteHandler {
  return () => Promise.reject(new MockApiError(status, code));
}

function toMockRequest({ method, url, data, params, headers }: InternalAxiosRequestConfig): MockRequest {
  return {
    route: `${method?.toUpperCase()} ${url}`,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    params: params ?? {},
    token: headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

/**
 * Answers the generated client's requests from `routes`, which a test may change later. A handler returns the
 * response body. A route without a handler fails like an unreachable server.
 */
export function mockApi(routes: Record<string, RouteHandler | undefined> = {}) {
  const requests: MockRequest[] = [];
  axios.defaults.adapter = async (config) => {
    const request = toMockRequest(config);
    const handler = routes[request.route];
    if (!handler) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    requests.push(request);
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: await handler(request) };
    } catch (error) {
      if (!(error instanceof MockApiError)) throw error;
      const { status, code, message } = error;
      throw new AxiosError(message, 'ERR_BAD_RESPONSE', config, null, {
        ...response,
        status,
        data: { code, message },
      });
    }
  };
  const getRequests = (route: string) => requests.filter((request) => request.route === route);
  return { routes, getRequests };
}
