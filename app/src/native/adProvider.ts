import type { AdProvider } from '../ads/interstitial';

/** The app ships without an ad vendor, so it tracks nobody. A vendor's SDK is wrapped here. */
export const findAdProvider = (): AdProvider | undefined => undefined;
