import type { Page } from '@playwright/test';

const SHOWN = 'e2e.adsShown';

export const ad = (page: Page) => page.getByRole('dialog', { name: 'Advertisement' });

export const closeAd = (page: Page) => ad(page).getByRole('button').click();

/** What each ad that appeared was asked for with, reloads included. */
export const adsShown = (page: Page) =>
  page.evaluate(key => JSON.parse(sessionStorage.getItem(key) ?? '[]'), SHOWN);

/** Gives the app a vendor whose ad covers the screen until it is closed. Call it before logging in. */
export async function provideAds(page: Page) {
  await page.addInitScript(key => {
    window.adProvider = {
      hasTrackingConsent: async () => false,
      async load(request) {
        const dialog = document.createElement('dialog');
        dialog.ariaLabel = 'Advertisement';
        dialog.style.cssText = 'width: 100vw; height: 100vh';
        dialog.innerHTML = '<form method="dialog"><button>Close ad</button></form>';
        return {
          async open() {
            const shown = JSON.parse(sessionStorage.getItem(key) ?? '[]');
            sessionStorage.setItem(key, JSON.stringify([...shown, request]));
            document.body.appendChild(dialog).showModal();
          },
          closed: () => new Promise(closed => dialog.addEventListener('close', () => closed())),
        };
      },
    };
  }, SHOWN);
}
