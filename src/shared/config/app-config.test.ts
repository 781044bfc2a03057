import { parseAppConfig } from './app-config';

const EXPO_PUBLIC_API_URL = 'https://api.example.com';

it('refuses an HTTP API URL in a release', () => {
  expect(() =>
    parseAppConfig({ EXPO_PUBLIC_API_URL: 'http://api.example.com' }, { isRelease: true }),
  ).toThrow(/requires an https:\/\/ URL\s+→ at EXPO_PUBLIC_API_URL/);
});

it('accepts an HTTP API URL in development', () => {
  const config = parseAppConfig({ EXPO_PUBLIC_API_URL: 'http://localhost:8000' }, { isRelease: false });
  expect(config.apiUrl).toBe('http://localhost:8000');
});

it('has no default API URL', () => {
  expect(() => parseAppConfig({}, { isRelease: false })).toThrow('EXPO_PUBLIC_API_URL');
});

it('removes the trailing slash of the API URL', () => {
  const config = parseAppConfig({ EXPO_PUBLIC_API_URL: `${EXPO_PUBLIC_API_URL}/` }, { isRelease: true });
  expect(config.apiUrl).toBe(EXPO_PUBLIC_API_URL);
});

it('treats an empty optional variable as unset', () => {
  const config = parseAppConfig({ EXPO_PUBLIC_API_URL, EXPO_PUBLIC_SENTRY_DSN: '' }, { isRelease: true });
  expect(config.sentryDsn).toBeUndefined();
});

it('refuses a malformed Google client id', () => {
  const environment = { EXPO_PUBLIC_API_URL, EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1234' };
  expect(() => parseAppConfig(environment, { isRelease: true })).toThrow('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID');
});
