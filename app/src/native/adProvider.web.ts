import type { AdProvider } from '../ads/interstitial';

declare global {
  interface Window {
    adProvider?: AdProvider;
  }
}

/** A browser has no ads, unless the page was given a provider, as the tests' pages are. */
export const findAdProvider = (): AdProvider | undefined => window.adProvider;
