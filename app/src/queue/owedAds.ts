import { focusManager } from '@tanstack/react-query';
import { showInterstitial } from '../ads/interstitial';
import { claimAd } from './actions';
import { store } from './appQueue';

let lastAd: Promise<void> = Promise.resolve();

/**
 * Shows a post's ad over a screen, after any ad that is already up. It does nothing if that ad has
 * been shown, and leaves it owed if the screen is no longer in front. Never rejects.
 */
export function showAdFor(photoId: string, screen: { isFocused(): boolean }): Promise<void> {
  const inFront = (): boolean => focusManager.isFocused() && screen.isFocused();
  lastAd = lastAd.then(async () => {
    const claimed = inFront() && (await claimAd(store, photoId).catch(() => false));
    if (claimed) await showInterstitial(inFront);
  });
  return lastAd;
}
