import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { button, logIn, tiles } from '../support/app';
import { SAMPLE_SCENE } from '../support/browser';
import { shoot, simulate } from '../support/camera';
import { test } from '../support/ownCamera';
import { expectPrintOf, MARGIN, previewedPrint, readMargin } from '../support/print';

const REAL = path.join(process.env.REFERENCE_PHOTOS ?? '', 'real');

/** The photographs are progressive JPEGs, which Chromium's fake camera cannot play. */
async function playable(name: string, size: { width: number; height: number }) {
  const scene = test.info().outputPath(name);
  await sharp(path.join(REAL, name)).resize(size).toFile(scene);
  return scene;
}

test('every real photograph makes a print', async ({ phoneSeeing }) => {
  test.slow();
  const names = readdirSync(REAL);
  expect(names.length).toBeGreaterThan(0);
  for (const name of names) {
    await test.step(name, async () => {
      const scene = await playable(name, { width: 1920, height: 1440 });
      const page = await phoneSeeing(scene);
      await shoot(page);
      await expectPrintOf(await previewedPrint(page), scene);
      await page.close();
    });
  }
});

test('a shot in each of the eight EXIF orientations prints the same upright square', async ({
  page,
  newUser,
}) => {
  const stored = (orientation: number) =>
    path.join(REAL, `../orientation/Landscape_${orientation}.jpg`);
  await logIn(page, await newUser('visitor'));
  await simulate(page, 'Use the sample scene');
  for (let orientation = 1; orientation <= 8; orientation++) {
    await test.step(`orientation ${orientation}`, async () => {
      // The fake camera ignores EXIF, so the file takes the sample scene's place.
      await page.route('**/sample-scene*', route => route.fulfill({ path: stored(orientation) }));
      await page.reload();
      await shoot(page);
      await expectPrintOf(await previewedPrint(page), stored(1));
    });
  }
});

test('a 16 MP shot, posted at once, is never a blank frame', async ({
  phoneSeeing,
  server,
  newUser,
}) => {
  const scene = await playable('dandelions.jpg', { width: 5312, height: 2988 });
  const page = await phoneSeeing(scene);
  await shoot(page);
  await button(page, 'Post').click();
  await expect(tiles(page)).toHaveCount(1);

  const { items } = await (await newUser('reader')).call('GET', '/posts');
  const posted = await fetch(new URL(items[0].image_url, server.url));
  await expectPrintOf(Buffer.from(await posted.arrayBuffer()), scene);
});

test('40 m inside the border, the print names the place that it is in', async ({ phoneSeeing }) => {
  const page = await phoneSeeing(SAMPLE_SCENE);
  const lookUp = page.waitForResponse('/geo/reverse');
  await shoot(page, { lat: 33.472161, lng: 132.9807 });
  const { prefecture, suburb, city, suburb_romaji } = await (await lookUp).json();
  expect({ prefecture, city }).toEqual({ prefecture: '高知県', city: '梼原町' });

  const print = await previewedPrint(page);
  const names = [suburb, city, 'Kochi Prefecture'];
  expect(await readMargin(page, print, MARGIN.name, names)).toBe(suburb);
  const lines = [`${suburb_romaji}, Yusuhara-cho`, 'Hommachi, Kochi-shi'];
  expect(await readMargin(page, print, MARGIN.romanised, lines)).toBe(lines[0]);
});
