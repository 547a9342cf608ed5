import { type Fix, isFresh, isPrecise } from '@kochi/domain';
import { watchFixes } from '../../../native/location';

/** On Android, high accuracy means satellites only, and those do not reach indoors. */
const SATELLITES = { satellites: true, patienceMs: 10_000 };
/** With no signal to help it, a receiver needs half a minute of unbroken listening to find itself. */
const COLD_SATELLITES = { satellites: true, patienceMs: 45_000 };
const TOWERS = { satellites: false, patienceMs: 5000 };

/** A phone's first fix is often rough, and a better one follows within moments. */
const SETTLING_MS = 2000;

type Finding = Fix | 'denied' | 'off' | 'timeout';

/** One fresh fix, precise if that can be had. The device stops looking once `signal` aborts. */
export async function findFix(signal: AbortSignal, afterTimeout = false): Promise<Finding> {
  const finding = await listen(afterTimeout ? COLD_SATELLITES : SATELLITES, signal);
  return finding === 'timeout' ? listen(TOWERS, signal) : finding;
}

function listen({ satellites, patienceMs }: typeof TOWERS, signal: AbortSignal): Promise<Finding> {
  if (signal.aborted) return Promise.resolve('timeout');
  return new Promise(resolve => {
    let rough: Fix | undefined;
    const giveUp = (): void => finish(rough ?? 'timeout');
    const stopWatching = watchFixes({ satellites, onFix, onRefusal: finish });
    const timers = [setTimeout(giveUp, patienceMs)];
    signal.addEventListener('abort', giveUp);

    function onFix(fix: Fix): void {
      if (!isFresh(fix, Date.now())) return;
      if (isPrecise(fix)) return finish(fix);
      rough = fix;
      timers.push(setTimeout(giveUp, SETTLING_MS));
    }

    function finish(finding: Finding): void {
      timers.forEach(timer => clearTimeout(timer));
      signal.removeEventListener('abort', giveUp);
      stopWatching();
      resolve(finding);
    }
  });
}
