import axios, { AxiosError } from 'axios';

import { mockApi, respondWithError } from '@test/mocks/api';

import { refreshSession } from '.';

const REFRESH = 'POST /auth/refresh';

function createClient(token: string | null = 'token') {
  const credentials = { getToken: async () => token, onUnauthorized: jest.fn(async () => {}) };
  return { baseUrl: 'https://api.test', credentials };
}

it('reports the status and code of an API error', async () => {
  mockApi({ [REFRESH]: respondWithError(429, 'rate_limited') });
  await expect(refreshSession({ client: createClient() })).rejects.toMatchObject({
    kind: 'http',
    status: 429,
    code: 'rate_limited',
  });
});

it('reports a timeout', async () => {
  axios.defaults.adapter = () => Promise.reject(new AxiosError('timeout', 'ETIMEDOUT'));
  await expect(refreshSession({ client: createClient() })).rejects.toMatchObject({ kind: 'timeout' });
});

it('reports an aborted request', async () => {
  mockApi({ [REFRESH]: () => ({}) });
  const controller = new AbortController();
  const response = refreshSession({ client: createClient(), signal: controller.signal });
  controller.abort();
  await expect(response).rejects.toMatchObject({ kind: 'aborted' });
});

it('sends no request without a token', async () => {
  const api = mockApi({ [REFRESH]: () => ({}) });
  await expect(refreshSession({ client: createClient(null) })).rejects.toMatchObject({ status: 401 });
  expect(api.getRequests(REFRESH)).toEqual([]);
});

it('keeps the session after a 401 that the API did not send', async () => {
  mockApi({ [REFRESH]: respondWithError(401) });
  const client = createClient();
  await expect(refreshSession({ client })).rejects.toMatchObject({ status: 401 });
  expect(client.credentials.onUnauthorized).not.toHaveBeenCalled();
});
