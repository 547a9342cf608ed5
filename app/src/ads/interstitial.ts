import { findAdProvider } from '../native/adProvider';

/** How long the app waits for an ad to load, and again for it to appear. */
const OPEN_MS = 3000;
/** After this the app carries on beneath an ad that has not reported its close. */
const CLOSE_MS = 60_000;

export interface AdProvider {
  hasTrackingConsent(): Promise<boolean>;
  load(request: { personalised: boolean }): Promise<LoadedAd>;
}

export interface LoadedAd {
  /** Resolves when the ad is on screen. */
  open(): Promise<void>;
  /** Resolves when the user has closed it. */
  closed(): Promise<void>;
}

/**
 * Shows one full-screen ad, and resolves when it has closed. It never rejects and never hangs.
 * `mayOpen` is asked after loading, since the user may have moved on meanwhile.
 */
export async function showInterstitial(mayOpen = (): boolean => true): Promise<void> {
  try {
    const provider = findAdProvider();
    const ad = provider && (await within(OPEN_MS, load(provider)));
    if (!ad || !mayOpen()) return;
    await within(OPEN_MS, ad.open());
    await within(CLOSE_MS, ad.closed());
  } catch {
    // A failed ad is nothing the user needs to hear about.
  }
}

async function load(provider: AdProvider): Promise<LoadedAd> {
  return provider.load({ personalised: await provider.hasTrackingConsent().catch(() => false) });
}

function within<Result>(limitMs: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The ad took too long.')), limitMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
