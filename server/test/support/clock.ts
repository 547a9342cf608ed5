import { onTestFinished, vi } from 'vitest';

/** Moves the date forward for the rest of the test, for a server in this process too. */
export function travel(milliseconds: number) {
  vi.setSystemTime(Date.now() + milliseconds);
  onTestFinished(() => void vi.useRealTimers());
}
