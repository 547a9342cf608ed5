import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { settings } from '../native/settings';
import { backoffMs } from '../utils/backoff';

/** How long the server may stay silent before it counts as slow. */
export const PATIENCE_MS = 4000;
const TIMEOUT_MS = 15_000;
const LONGEST_PAUSE_MS = 8000;

let running: AbortController | undefined;
let slowTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * A request failed or is slow. On a weak signal that is common, so it does not put the app offline:
 * the server is asked first.
 */
export function doubtServer(): void {
  if (onlineManager.isOnline() && !running) void checkServer();
}

/** Something got through, which settles any doubt, however the check itself fares. */
export function noteSignOfLife(): void {
  if (onlineManager.isOnline()) stopCheck();
}

/** Asks the server at once if the app is offline, whatever the device says about its link. */
export function tryToReconnect(): void {
  if (!onlineManager.isOnline()) void checkServer();
}

export function goOffline(): void {
  stopCheck();
  onlineManager.setOnline(false);
}

/** Keeps asking the server while the app is in front, until the returned function is called. */
export function keepReconnecting(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait(failures: number): void {
    timer = setTimeout(
      () => {
        if (!running && focusManager.isFocused()) tryToReconnect();
        wait(failures + 1);
      },
      backoffMs(failures, LONGEST_PAUSE_MS),
    );
  }
  wait(0);
  return () => clearTimeout(timer);
}

async function checkServer(): Promise<void> {
  stopCheck();
  const { signal } = (running = new AbortController());
  slowTimer = setTimeout(() => onlineManager.setOnline(false), PATIENCE_MS);
  const healthy = await isHealthy(signal);
  if (signal.aborted) return;
  stopCheck();
  onlineManager.setOnline(healthy);
}

function stopCheck(): void {
  running?.abort();
  running = undefined;
  clearTimeout(slowTimer);
}

function isHealthy(signal: AbortSignal): Promise<boolean> {
  return axios.get('/health', { baseURL: settings.apiUrl, timeout: TIMEOUT_MS, signal }).then(
    // A Wi-Fi portal answers 200 too, but with a page.
    ({ data }) => typeof data === 'object',
    () => false,
  );
}
