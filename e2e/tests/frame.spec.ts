import { expect } from '@playwright/test';
import sharp from 'sharp';
import { button, text } from '../support/app';
import { SAMPLE_SCENE } from '../support/browser';
import { openCamera, pressShutter, shoot, shutter, simulate, standAt } from '../support/camera';
import { test } from '../support/ownCamera';
import {
  expectPrintOf,
  greys,
  MARGIN,
  meanDifference,
  previewedPrint,
  readMargin,
} from '../support/print';

const WHOLE = { left: 0, top: 0, width: 1080, height: 1320 };

for (const [width, height] of [
  [3264, 2448],
  [1080, 1920],
]) {
  test(`a ${width}×${height} shot prints its centre square, as the viewfinder showed it`, async ({
    phoneSeeing,
  }, info) => {
    const scene = info.outputPath('scene.jpg');
    await sharp(SAMPLE_SCENE).resize(width, height).toFile(scene);
    const page = await phoneSeeing(scene);
    await standAt(page);
    await openCamera(page);
    await expect(shutter(page)).toBeEnabled();
    const seen = await page.locator('video').screenshot();

    await pressShutter(page);
    const print = await previewedPrint(page);
    await expectPrintOf(print, scene);
    const printed = await greys(print, { left: 40, top: 40, width: 1000, height: 1000 }, 40, 40);
    const framed = await sharp(seen).resize(40, 40).greyscale().raw().toBuffer();
    expect(meanDifference(printed, framed)).toBeLessThan(6);
  });
}

test('the print is the same at every density, screen size and theme', async ({ phoneSeeing }) => {
  const prints = [];
  for (const options of [
    { deviceScaleFactor: 1 },
    { deviceScaleFactor: 2.75, colorScheme: 'dark' },
    { deviceScaleFactor: 3, viewport: { width: 320, height: 568 } },
  ] as const) {
    const page = await phoneSeeing(SAMPLE_SCENE, options);
    await page.clock.setFixedTime('2020-02-02T03:00:00Z');
    await shoot(page);
    const print = await previewedPrint(page);
    await page.close();
    await expectPrintOf(print, SAMPLE_SCENE);
    prints.push(await greys(print, WHOLE));
  }
  for (const print of prints) expect(meanDifference(print, prints[0])).toBeLessThan(0.5);
});

test('the date is Japan’s, on a phone set to Los Angeles time', async ({ phoneSeeing }) => {
  const page = await phoneSeeing(SAMPLE_SCENE, { timezoneId: 'America/Los_Angeles' });
  await page.clock.setFixedTime('2026-08-09T15:30:00Z');
  await simulate(page, 'Kōchi City');
  await shoot(page);
  const dates = ['2026.08.09', '2026.08.10', '2026.08.11'];
  expect(await readMargin(page, await previewedPrint(page), MARGIN.date, dates)).toBe('2026.08.10');
});

test('the front camera prints what its mirror showed', async ({ phoneSeeing }) => {
  const page = await phoneSeeing(SAMPLE_SCENE);
  await standAt(page);
  await openCamera(page);
  await expect(text(page, 'In Kochi ✓')).toBeVisible();
  await button(page, 'Switch camera').click();
  await pressShutter(page);
  await expectPrintOf(await previewedPrint(page), await sharp(SAMPLE_SCENE).flop().toBuffer());
});
