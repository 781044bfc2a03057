import * as Sentry from '@sentry/react-native';

import type { CrashReporting } from '@/shared/device';

// The stack parser also reads the lines of a multi-line message as frames, so only bundle frames pass.
const BUNDLE_FILENAME = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;
const IDENTIFIER = /^[\w$.#<>]+$/;

function keepIdentifier(name: string | undefined): string | undefined {
  return name !== undefined && IDENTIFIER.test(name) ? name : undefined;
}

function scrubException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  const frames = (stacktrace?.frames ?? [])
    .filter(({ filename }) => BUNDLE_FILENAME.test(filename ?? ''))
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
  return {
    type: keepIdentifier(type) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** Copies an allow-list of fields, because a message or a context can quote a trip. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (!exceptions) return null;
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    exception: { values: exceptions.map(scrubException) },
  };
}

export function createCrashReporting(dsn: string | undefined): CrashReporting {
  if (!dsn) return { captureError() {} };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    // Events from the native SDKs bypass beforeSend, and a native exception can quote its arguments.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    beforeSend: scrubEvent,
  });
  return { captureError: (error) => void Sentry.captureException(error) };
}
