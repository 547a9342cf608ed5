import { expect } from '@playwright/test';
import { button, field, logIn, text } from '../support/app';
import { SAMPLE_SCENE } from '../support/browser';
import { openCamera, pressShutter, shutter, simulate } from '../support/camera';
import { offlineBanner } from '../support/network';
import { test } from '../support/ownCamera';
import { expectPrintOf, previewedPrint } from '../support/print';

test('a laptop with no location and no webcam gets to a print with one choice', async ({
  phoneSeeing,
}) => {
  const page = await phoneSeeing(null, { viewport: { width: 1280, height: 720 } });
  await openCamera(page);
  await field(page, 'Kōchi City').check();
  await pressShutter(page);
  await expectPrintOf(await previewedPrint(page), SAMPLE_SCENE);
});

test('each simulated place reaches an open Camera at once', async ({ page, newUser }) => {
  await logIn(page, await newUser('visitor'));
  await simulate(page, 'Use the sample scene');
  await openCamera(page);
  for (const [place, chip] of [
    ['Osaka', 'Outside Kochi'],
    ['Katsurahama', 'In Kochi ✓'],
    ['Imprecise', 'Location too imprecise, try outdoors'],
    ['Denied', 'Location not allowed'],
  ]) {
    await simulate(page, place);
    await expect(text(page, chip)).toBeVisible();
  }

  await button(page, 'Open settings').click();
  const hint = text(page, /A page cannot open the browser’s settings/);
  await expect(hint).toBeVisible();
  await field(page, 'Kōchi City').check();
  await expect(hint).toBeHidden();
  await expect(shutter(page)).toBeEnabled();
});

test('offline, the choices outlast a reload and the camera still prints', async ({
  page,
  newUser,
}) => {
  await logIn(page, await newUser('visitor'));
  for (const choice of ['Kōchi City', 'Use the sample scene', 'Go offline']) {
    await simulate(page, choice);
  }
  await page.reload();
  await expect(offlineBanner(page)).toBeVisible();
  await openCamera(page);
  await pressShutter(page);
  await expect(text(page, /^The place name could not be looked up/)).toBeVisible();
});
