import { KOCHI_PREFECTURE } from './geo/gate';
import type { Address, Point } from './wire/geo';

const WORST_ACCURACY_M = 1000;
const FIX_LIFETIME_MS = 5 * 60 * 1000;

export interface Fix extends Point {
  accuracyM: number;
  /** The device's own stamp, since a phone may hand over a fix from hours ago. */
  measuredAt: number;
}

/** `approximate` is a permission for the rough location only; `imprecise` is a poor fix. */
export type LocationProblem = 'imprecise' | 'approximate' | 'off' | 'timeout';

export interface InsideKochi {
  state: 'inside';
  fix: Fix;
  /** Null when the geocoder gave no answer. */
  address: Address | null;
}

export type LocationCheck =
  | { state: 'unknown' | 'checking' | 'outside' | 'denied' }
  | { state: 'error'; problem: LocationProblem }
  | InsideKochi;

export type LocationEvent =
  /** Forget what was known. */
  | { type: 'restarted' }
  /** Look again, and meanwhile keep what still holds. */
  | { type: 'refreshing' }
  | { type: 'denied' }
  | { type: 'failed'; problem: LocationProblem }
  | { type: 'located'; fix: Fix; inPolygon: boolean; address: Address | null };

export const isFresh = (fix: Fix, now: number): boolean => now - fix.measuredAt <= FIX_LIFETIME_MS;

/** iOS marks a position that it does not trust with a negative accuracy. */
export const isPrecise = ({ accuracyM }: Fix): boolean =>
  accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M;

/** The one rule for the shutter. */
export function allowsShot(check: LocationCheck, now: number): check is InsideKochi {
  return check.state === 'inside' && isFresh(check.fix, now);
}

export function advanceCheck(
  check: LocationCheck,
  event: LocationEvent,
  now: number,
): LocationCheck {
  switch (event.type) {
    case 'restarted':
      return { state: 'checking' };
    case 'refreshing':
      return hasLapsed(check, now) ? { state: 'checking' } : check;
    case 'denied':
      return { state: 'denied' };
    case 'failed':
      return fail(check, event.problem, now);
    case 'located':
      return judge(check, event, now);
  }
}

function hasLapsed(check: LocationCheck, now: number): boolean {
  return check.state === 'unknown' || (check.state === 'inside' && !isFresh(check.fix, now));
}

/** A poor signal, as in a tunnel, takes nothing from a fix that is still valid. A setting does. */
function fail(check: LocationCheck, problem: LocationProblem, now: number): LocationCheck {
  const isPoorSignal = problem === 'imprecise' || problem === 'timeout';
  return isPoorSignal && allowsShot(check, now) ? check : { state: 'error', problem };
}

function judge(
  check: LocationCheck,
  { fix, inPolygon, address }: Extract<LocationEvent, { type: 'located' }>,
  now: number,
): LocationCheck {
  if (!isFresh(fix, now)) return fail(check, 'timeout', now);
  if (!isPrecise(fix)) return fail(check, 'imprecise', now);
  const isVetoed = address !== null && address.prefecture !== KOCHI_PREFECTURE;
  if (!inPolygon || isVetoed) return { state: 'outside' };
  // A stamp ahead of the phone's clock must not make the fix last longer.
  return { state: 'inside', fix: { ...fix, measuredAt: Math.min(fix.measuredAt, now) }, address };
}
