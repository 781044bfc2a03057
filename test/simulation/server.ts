import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { pullChanges, pushChanges, requestCode, type SignInResponse, verifyCode } from '@/shared/api';

const TEST_CODE = '000000';

/** Starts the dev API on a free port, with a database of its own. */
export function startServer(): Promise<{ url: string; stop(): void }> {
  const databaseUrl = process.env.SIMULATION_DATABASE_URL || 'postgresql:///landside_simulation';
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '../dev/server/main.py'], {
    env: { ...process.env, PORT: '0', DATABASE_URL: databaseUrl, REDIS_URL: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (exitCode) => reject(new Error(`The API exited with code ${exitCode}`)));
    child.stdout.on('data', (output) => {
      const port = /listening on http:\/\/localhost:(\d+)/.exec(String(output))?.[1];
      if (port) resolve({ url: `http://127.0.0.1:${port}`, stop: () => child.kill() });
    });
  });
}

export async function createAccount(baseUrl: string): Promise<SignInResponse> {
  const email = `simulation-${randomUUID()}@example.com`;
  await requestCode({ email }, { client: { baseUrl } });
  return verifyCode({ email, code: TEST_CODE }, { client: { baseUrl } });
}

export function createClient(baseUrl: string, getToken: () => string) {
  return { baseUrl, credentials: { getToken: async () => getToken(), onUnauthorized: async () => {} } };
}

/**
 * Copies an account's trips into a new account, which has another epoch. To a phone that is given the new
 * token later, this is the same account after a restore from a backup.
 */
export async function createBackup(baseUrl: string, token: string): Promise<SignInResponse> {
  const backup = await createAccount(baseUrl);
  const { trips, deletedIds } = await pullChanges({}, { client: createClient(baseUrl, () => token) });
  await pushChanges({ trips, deletedIds }, { client: createClient(baseUrl, () => backup.token) });
  return backup;
}
