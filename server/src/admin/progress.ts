import { SECOND } from '../time';

/** Returns what to call as work gets done. It prints a line each second, and one at the end. */
export function showProgress(label: string, total: number): (amount: number) => void {
  let done = 0;
  let shownAt = performance.now();
  return amount => {
    done += amount;
    if (done < total && performance.now() - shownAt < SECOND) return;
    shownAt = performance.now();
    console.log(`${label}: ${done} of ${total}`);
  };
}
