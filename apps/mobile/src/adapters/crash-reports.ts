import * as Sentry from '@sentry/react-native';

/** An allowlist, since an error's message, a URL or the device's name can identify a person. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, environment, release, dist, sdk } = event;
  const exceptions = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    environment,
    release,
    dist,
    sdk,
    debug_meta: event.debug_meta,
    exception: { values: exceptions },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
  };
}

export function getSentryOptions(dsn: string): Sentry.ReactNativeOptions {
  return {
    dsn,
    sendDefaultPii: false,
    // A native crash bypasses `beforeSend`, and its breadcrumbs would hold URLs and labels.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  };
}

/** Reports uncaught errors from now on, and returns the function that reports a caught one. */
export function startCrashReports(dsn: string): (error: Error) => void {
  Sentry.init(getSentryOptions(dsn));
  return (error) => void Sentry.captureException(error);
}
