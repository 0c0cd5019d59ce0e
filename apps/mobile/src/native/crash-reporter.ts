import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { CrashReporter } from '../device';

/** An allowlist. An error's message can quote a URL or typed text, so it is left out too. */
function removePersonalData(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, sdk, debug_meta, contexts } = event;
  const exceptions = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  return {
    type: undefined,
    ...{ event_id, timestamp, level, platform, release, dist, sdk, debug_meta },
    exception: { values: exceptions },
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
  };
}

export function createCrashReporter(sentryDsn: string | null): CrashReporter {
  if (sentryDsn === null) {
    return { reportError: () => {} };
  }
  init({
    dsn: sentryDsn,
    beforeSend: removePersonalData,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // The native SDKs send these without beforeSend, and with an installation id.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAutoSessionTracking: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableCaptureFailedRequests: false,
    enableAutoPerformanceTracing: false,
  });
  return { reportError: (error) => void captureException(error) };
}
