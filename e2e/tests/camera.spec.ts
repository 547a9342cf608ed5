import type { Page } from '@playwright/test';
import { button, logIn, text } from '../support/app';
import { SAMPLE_SCENE } from '../support/browser';
import { openCamera, OSAKA, pressShutter, shoot, shutter, standAt } from '../support/camera';
import { expect, test } from '../support/fixtures';
import { expectPrintOf, MARGIN, previewedPrint, readMargin } from '../support/print';
import { KOCHI_CITY } from '../support/users';

test.beforeEach(async ({ page, newUser }) => logIn(page, await newUser('visitor')));

const cameraIsOn = (page: Page) =>
  page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => (video.srcObject as MediaStream).active);

test('acceptance check 2: in Kōchi City the chip says so and the shutter is enabled', async ({
  page,
}) => {
  await standAt(page, KOCHI_CITY);
  await openCamera(page);
  await expect(text(page, 'In Kochi ✓')).toBeVisible();
  await expect(shutter(page)).toBeEnabled();
});

test('acceptance check 3: in Osaka the chip says so and the shutter is disabled', async ({
  page,
}) => {
  const lookUps: string[] = [];
  page.on('request', request => request.url().includes('/geo/') && lookUps.push(request.url()));
  await standAt(page, OSAKA);
  await openCamera(page);
  await expect(text(page, 'Outside Kochi')).toBeVisible();
  await expect(shutter(page)).toBeDisabled();
  expect(lookUps).toEqual([]);

  await standAt(page, KOCHI_CITY);
  await button(page, 'Retry').click();
  await expect(shutter(page)).toBeEnabled();
});

for (const [title, granted, explanation] of [
  ['acceptance check 4: location denied', 'camera', /^The camera needs your location/],
  ['camera denied', 'geolocation', /the app needs your camera/],
] as const) {
  test(`${title} shows an explanation, a settings button and no shutter`, async ({
    page,
    context,
  }) => {
    await context.grantPermissions([granted]);
    await context.setGeolocation({ latitude: KOCHI_CITY.lat, longitude: KOCHI_CITY.lng });
    await openCamera(page);
    await expect(page.getByText(explanation)).toBeVisible();
    await expect(button(page, 'Open settings')).toBeVisible();
    await expect(shutter(page)).toHaveCount(0);

    await standAt(page, KOCHI_CITY);
    await expect(shutter(page)).toBeEnabled();
  });
}

test('acceptance check 5: Preview shows "Kochi" centred, and the place name in the margin', async ({
  page,
}) => {
  const lookUp = page.waitForResponse('/geo/reverse');
  await shoot(page, KOCHI_CITY);
  const { suburb, city } = await (await lookUp).json();

  const print = await previewedPrint(page);
  await expectPrintOf(print, SAMPLE_SCENE);
  const names = ['本町', '高知市', '南国市', 'Kochi Prefecture'];
  expect(await readMargin(page, print, MARGIN.name, names)).toBe(suburb ?? city);
});

test('a fix worse than 1,000 m is too imprecise, until a better one comes', async ({ page }) => {
  await standAt(page, KOCHI_CITY, 1001);
  await openCamera(page);
  await expect(text(page, 'Location too imprecise, try outdoors')).toBeVisible();
  await expect(shutter(page)).toBeDisabled();

  await standAt(page, KOCHI_CITY, 1000);
  await expect(shutter(page)).toBeEnabled();
});

test('a geocoder that names another prefecture overrules the polygon', async ({ page }) => {
  await page.route('/geo/reverse', async route => {
    const address = await (await route.fetch()).json();
    await route.fulfill({ json: { ...address, prefecture: '愛媛県' } });
  });
  await standAt(page);
  await openCamera(page);
  await expect(text(page, 'Outside Kochi')).toBeVisible();
});

for (const [failure, answer] of Object.entries({
  'never answers': () => {},
  'answers 503': route => route.fulfill({ status: 503 }),
  'answers nonsense': route => route.fulfill({ json: { portal: 'log in' } }),
})) {
  test(`when the geocoder ${failure}, the polygon decides`, async ({ page }) => {
    await page.route('/geo/reverse', answer);
    await shoot(page);
    const print = await previewedPrint(page);
    const names = ['高知市', 'Kochi Prefecture'];
    expect(await readMargin(page, print, MARGIN.name, names)).toBe('Kochi Prefecture');
  });
}

test('the camera is off under Preview, and live again after Retake', async ({ page }) => {
  await shoot(page);
  await expect.poll(() => cameraIsOn(page)).toBe(false);

  await button(page, 'Retake').click();
  await expect.poll(() => cameraIsOn(page)).toBe(true);
  await pressShutter(page);
  await expectPrintOf(await previewedPrint(page), SAMPLE_SCENE);
});

test('a double tap makes one photo', async ({ page }) => {
  await standAt(page);
  await openCamera(page);
  await expect(shutter(page)).toBeEnabled();
  await shutter(page).evaluate((control: HTMLElement) => [control.click(), control.click()]);
  await expect(button(page, 'Retake')).toBeVisible();

  await page.reload();
  await expect(button(page, /^1 photo waiting/)).toBeVisible();
});
