import {
  advanceCheck,
  allowsShot,
  type InsideKochi,
  isPrecise,
  type LocationCheck,
  type LocationEvent,
} from '@kochi/domain';
import { createStore } from 'zustand';
import { reverseGeocode } from '../../../api/geo';
import { inPolygon } from '../../../native/gate';
import { locationAccess } from '../../../native/permissions';
import { findFix } from './findFix';

/** Often enough that the name follows a traveller, and a fix seldom lapses under the shutter. */
const REFRESH_MS = 60_000;
/** Whoever steps outdoors for a better signal should find the camera ready. */
const REFRESH_AFTER_ERROR_MS = 5000;

/** A device that fails in any other way also gets a Retry. */
const NOT_FOUND: LocationEvent = { type: 'failed', problem: 'timeout' };

/** Feeds the location check's state machine from the device and the geocoder. */
export class LocationChecker {
  readonly store = createStore<LocationCheck>(() => ({ state: 'unknown' }));
  private round?: AbortController;
  private nextRound?: ReturnType<typeof setTimeout>;

  /** Checks now, and again at intervals until `stop`. A round in progress is abandoned. */
  async refresh(): Promise<void> {
    this.stop();
    this.round = new AbortController();
    const { signal } = this.round;
    this.send({ type: 'refreshing' });
    const event = await survey(this.store.getState(), signal).catch(() => NOT_FOUND);
    if (signal.aborted) return;
    this.send(event);
    const delay = this.store.getState().state === 'error' ? REFRESH_AFTER_ERROR_MS : REFRESH_MS;
    this.nextRound = setTimeout(() => this.refresh(), delay);
  }

  forget(): void {
    this.send({ type: 'restarted' });
  }

  retry(): Promise<void> {
    this.forget();
    return this.refresh();
  }

  stop(): void {
    this.round?.abort();
    clearTimeout(this.nextRound);
  }

  /** The place for a shot, checked afresh if the last fix has lapsed. Null forbids the shot. */
  async placeForShot(): Promise<InsideKochi | null> {
    if (!allowsShot(this.store.getState(), Date.now())) await this.refresh();
    const check = this.store.getState();
    return allowsShot(check, Date.now()) ? check : null;
  }

  private send(event: LocationEvent): void {
    this.store.setState(check => advanceCheck(check, event, Date.now()), true);
  }
}

async function survey(last: LocationCheck, signal: AbortSignal): Promise<LocationEvent> {
  const afterTimeout = last.state === 'error' && last.problem === 'timeout';
  const access = await locationAccess();
  const finding = access === 'precise' ? await findFix(signal, afterTimeout) : access;
  if (finding === 'denied') return { type: 'denied' };
  if (typeof finding === 'string') return { type: 'failed', problem: finding };

  const inside = inPolygon(finding);
  // A position outside Kochi never leaves the phone.
  const address =
    inside && isPrecise(finding) ? await reverseGeocode(finding).catch(() => null) : null;
  return { type: 'located', fix: finding, inPolygon: inside, address };
}
