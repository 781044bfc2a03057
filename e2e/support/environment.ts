import { existsSync } from 'node:fs';
import path from 'node:path';

import { addDaysToKey, type DayKey } from '../../src/shared/lib/time/day-key';

export const TIME_ZONE = 'Asia/Taipei';
process.env.TZ = TIME_ZONE;

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8090);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8091);
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** The flows run on a fixed day, so that they pass on any date. It is a Friday. */
export const TODAY: DayKey = '2027-01-15';

export function getDay(dayOffset: number): DayKey {
  return addDaysToKey(TODAY, dayOffset);
}

/** `time` is HH:mm on the day that is `dayOffset` days after TODAY. */
export function toInstant(time: string, dayOffset = 0): string {
  return new Date(`${getDay(dayOffset)}T${time}`).toISOString();
}

/** The browser's clock starts here and runs on. */
export const START_TIME = toInstant('07:48');

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function createServerEnvironment(): Record<string, string> {
  const adminUrl = process.env.TEST_DATABASE_URL ?? process.env.DATABASE_URL ?? 'postgresql:///postgres';
  const databaseUrl = new URL(adminUrl);
  databaseUrl.pathname = `/landside_e2e_${API_PORT}`;
  return {
    PORT: String(API_PORT),
    ADMIN_DATABASE_URL: adminUrl,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: '',
    DEMO_NOW: START_TIME,
  };
}
