import type { Api } from './http/api';
import { SHUTDOWN_GRACE } from './http/connections';
import { SECOND } from './time';

const LAST_MOMENT = SHUTDOWN_GRACE + 5 * SECOND;

/** npm passes on a signal that the terminal has sent already, so a second one must not hurry things. */
export function stopOnSignals(api: Api): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(api));
}

/**
 * npm signals only the shell that it ran the script in, and some shells die without passing it on.
 * `serve` replaces its shell with `exec`, but `start` must also run on Windows, which cannot.
 */
export function stopWithNpm(api: Api): void {
  if (process.env.npm_lifecycle_event !== 'start') return;
  const shell = process.ppid;
  setInterval(() => process.ppid === shell || stop(api), SECOND / 4).unref();
}

/** Lets the requests in flight finish. Whatever else may hang is safe to abandon. */
function stop(api: Api): void {
  setTimeout(() => process.exit(1), LAST_MOMENT).unref();
  void api.close();
}
