import { z } from 'zod';

const emptyAsUndefined = z
  .string()
  .trim()
  .optional()
  .transform((value) => value || undefined);

const googleClientId = emptyAsUndefined.pipe(z.string().endsWith('.apps.googleusercontent.com').optional());

function createEnvironmentSchema(isRelease: boolean) {
  const apiUrl = isRelease
    ? z.url({ protocol: /^https$/, error: 'A release build requires an https:// URL' })
    : z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' });

  return z.object({
    EXPO_PUBLIC_API_URL: apiUrl.transform((url) => url.replace(/\/+$/, '')),
    EXPO_PUBLIC_SENTRY_DSN: emptyAsUndefined.pipe(z.url({ protocol: /^https$/ }).optional()),
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: googleClientId,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: googleClientId,
  });
}

export interface AppConfig {
  /** Has no trailing slash. */
  apiUrl: string;
  sentryDsn?: string;
  googleClientIds: { ios?: string; android?: string };
}

export function parseAppConfig(
  environment: Record<string, string | undefined>,
  { isRelease }: { isRelease: boolean },
): AppConfig {
  const { data, error } = createEnvironmentSchema(isRelease).safeParse(environment);
  if (error) throw new Error(`Invalid environment:\n${z.prettifyError(error)}`);

  return {
    apiUrl: data.EXPO_PUBLIC_API_URL,
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN,
    googleClientIds: {
      ios: data.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: data.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    },
  };
}
