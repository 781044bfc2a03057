import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  createServerEnvironment,
  findChromium,
  TIME_ZONE,
} from './e2e/support/environment';

const SCREENSHOT_LOCALES = ['en-GB', 'zh-TW'];

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    ...SCREENSHOT_LOCALES.map((locale) => ({
      name: `screenshots-${locale}`,
      testMatch: 'screenshots/*.screens.ts',
      timeout: 240_000,
      use: { locale, deviceScaleFactor: 2 },
    })),
    { name: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
  // A server that already listens on one of these ports is reused, such as Metro for quick iterations.
  webServer: [
    {
      command: `psql "$ADMIN_DATABASE_URL" -qc "DROP DATABASE IF EXISTS landside_e2e_${API_PORT}" && npm run dev:server`,
      env: createServerEnvironment(),
      url: `${API_URL}/health/ready`,
      timeout: 120_000,
      reuseExistingServer: true,
    },
    {
      // NativeWind finds the Tailwind config only in the working directory, so the export runs from the root.
      command: `npx expo export --platform web dev && cd dev && npx expo serve --port ${APP_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
      timeout: 600_000,
      reuseExistingServer: true,
    },
  ],
});
