import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';

/** Reports unhandled errors only, and nothing when `dsn` is not set. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    // The tracing, profiling and replay sample rates are omitted: even 0 installs their integrations.
    Sentry.init({
      dsn,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableCaptureFailedRequests: false,
      enableLogs: false,
      sendClientReports: false,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      maxBreadcrumbs: 0,
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}
