import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './crashReporter';

const NOTIFY_URL = 'https://notify.bugsnag.com';
const UNHANDLED_CODE = 'unhandled';
const DELIVERY_TIMEOUT_MS = 3000;
/** A line of a multi-line error message can parse as a frame; a real frame names a code file. */
const CODE_FILE_PATTERN = /\.(jsbundle|bundle|js|tsx?)\b/;

/** Lists the allowed fields. Messages, ids, metadata and breadcrumbs can hold personal data. */
function buildPayload(event: Event): object {
  const exceptions = event.errors.map(({ errorClass, stacktrace, type }) => ({
    errorClass,
    message: event.context,
    type,
    stacktrace: stacktrace.filter(({ file }) => CODE_FILE_PATTERN.test(file)),
  }));
  const { severity, unhandled } = event;
  const { version, releaseStage } = event.app;
  const { osName, osVersion, model } = event.device;
  return {
    notifier: {
      name: 'Bugsnag Expo',
      version: '57',
      url: 'https://github.com/bugsnag/bugsnag-expo',
    },
    events: [
      {
        exceptions,
        severity,
        unhandled,
        app: { version, releaseStage },
        device: { osName, osVersion, model },
      },
    ],
  };
}

async function sendEvent(event: Event, apiKey: string): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DELIVERY_TIMEOUT_MS);
  const headers = {
    'Content-Type': 'application/json',
    'Bugsnag-Api-Key': apiKey,
    'Bugsnag-Payload-Version': '4',
  };
  const body = JSON.stringify(buildPayload(event));
  // An undeliverable report is dropped.
  await fetch(NOTIFY_URL, { method: 'POST', headers, body, signal: controller.signal }).catch(
    () => undefined,
  );
  clearTimeout(timer);
}

/** Captures unhandled errors from now on. Without `apiKey` nothing is captured or sent. */
export function createBugsnagReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => undefined };
  const client = Bugsnag.createClient({
    apiKey,
    context: UNHANDLED_CODE,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    // Returning false skips the library's own delivery, which queues failed reports on disk.
    onError: async (event) => {
      await sendEvent(event, apiKey);
      return false;
    },
  });
  return {
    reportError(code, error) {
      // A callback passed to `notify` would run after `onError`, so the context carries the code.
      client.setContext(code);
      client.notify(error instanceof Error ? error : new Error(code));
      client.setContext(UNHANDLED_CODE);
    },
  };
}
