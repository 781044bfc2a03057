import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { type AppConfig, parseAppConfig, publicEnvironment } from '@/shared/config';

const DEV_API_PORT = 8000;

/** A phone reaches the dev server at the address that it loaded the bundle from. */
function getMetroHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? new URL(`http://${hostUri}`).hostname : globalThis.location.hostname;
}

export function loadDevConfig(): AppConfig {
  const browserOverride = Platform.OS === 'web' && localStorage.getItem('stand-in:api-url');
  const apiUrl =
    browserOverride ||
    publicEnvironment.EXPO_PUBLIC_API_URL ||
    `http://${getMetroHostname()}:${DEV_API_PORT}`;
  return parseAppConfig({ ...publicEnvironment, EXPO_PUBLIC_API_URL: apiUrl }, { isRelease: false });
}
