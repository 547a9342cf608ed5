const FIRST_WAIT_MS = 1000;

/** A wait that doubles with each failure. Its jitter keeps phones from all returning at once. */
export function backoffMs(failures: number, longestMs: number): number {
  const ceiling = Math.min(FIRST_WAIT_MS * 2 ** failures, longestMs);
  return (ceiling * (1 + Math.random())) / 2;
}
