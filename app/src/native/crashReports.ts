import Bugsnag, { type Event } from '@bugsnag/react-native';
import { redact } from '../utils/redact';
import { settings } from './settings';

/** The tabs under which Bugsnag files a thrown value that is not an Error, whatever it holds. */
const THROWN_VALUE_TABS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

/** The native side starts only with a key, and `start` throws unless it has. */
export function startCrashReports(): void {
  if (!settings.bugsnagKey) return;
  try {
    Bugsnag.start({
      // JavaScript's breadcrumbs are console output and request addresses. Native ones are kept.
      onBreadcrumb: () => false,
      onError: removePrivateData,
    });
  } catch (error) {
    console.warn('Crash reports are off.', error);
  }
}

export function reportCrash(error: unknown): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : String(error));
}

function removePrivateData(event: Event): void {
  for (const error of event.errors) error.errorMessage = redact(error.errorMessage);
  for (const tab of THROWN_VALUE_TABS) event.clearMetadata(tab);
}
