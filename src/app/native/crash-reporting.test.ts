import * as Sentry from '@sentry/react-native';

import { createCrashReporting } from './crash-reporting';

const mockSend = jest.fn(async (_envelope: unknown) => ({}));

// The real SDK builds the event; only its transport and its native side are replaced.
jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which would keep Jest running.
  jest.useFakeTimers({ advanceTimers: true });
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: async () => true });
  return {
    ...sentry,
    init: jest.fn((options) => sentry.init({ ...options, enableNative: false, transport })),
  };
});

const DSN = 'https://key@localhost/1';
const MARKER = 'PassengerMarker';

async function captureTripError(): Promise<string> {
  const error = new TypeError(`Invalid trip for ${MARKER}\n    at ${MARKER} (${MARKER}:06:30)`);
  error.stack = `TypeError: ${error.message}\n    at saveTrip (app:///main.jsbundle:1:4242)`;
  mockSend.mockClear();

  const crashReporting = createCrashReporting(DSN);
  Sentry.addBreadcrumb({ message: MARKER });
  Sentry.setUser({ email: MARKER });
  Sentry.setExtra('trip', MARKER);
  crashReporting.captureError(error);
  crashReporting.captureError({ [MARKER]: MARKER });
  Sentry.captureMessage(MARKER);
  await Sentry.flush();
  return JSON.stringify(mockSend.mock.calls);
}

// React Native sets __DEV__; with it, the SDK asks Metro to symbolicate the stack.
beforeAll(() => void Object.assign(globalThis, { __DEV__: false }));
afterEach(() => Sentry.close());
afterAll(() => void jest.useRealTimers());

it('stays off without a DSN', () => {
  jest.mocked(Sentry.init).mockClear();
  createCrashReporting(undefined).captureError(new Error());
  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends the type and the stack of an error', async () => {
  expect(await captureTripError()).toMatch(/"type":"TypeError".*"colno":424\d/);
});

it('sends no trip text', async () => {
  expect(await captureTripError()).not.toContain(MARKER);
});
