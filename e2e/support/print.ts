import { PRINT } from '@kochi/domain';
import { expect, type Page } from '@playwright/test';
import sharp, { type Region } from 'sharp';

const { photoInset: inset, photoSide: side } = PRINT;

const PHOTO: Region = { left: inset, top: inset, width: side, height: side };
/** The part of the photo that the word and its shade may touch. */
const WORD: Region = { left: 140, top: 380, width: 800, height: 320 };

export const MARGIN = {
  name: { left: 40, top: 1060, width: 1000, height: 140 },
  romanised: { left: 40, top: 1204, width: 730, height: 70 },
  date: { left: 780, top: 1204, width: 260, height: 70 },
} satisfies Record<string, Region>;

const printOnScreen = (page: Page) =>
  page.locator('img[alt^="Your print of"]').filter({ visible: true });

/** The JPEG that Preview shows. */
export async function previewedPrint(page: Page) {
  const bytes = await printOnScreen(page).evaluate(async (image: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

/** Checks the size, the paper, the photo's centre square, and the word in the middle of it. */
export async function expectPrintOf(print: Buffer, scene: string | Buffer) {
  expect(await sharp(print).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1320,
  });

  for (const paper of [
    { left: 0, top: 0, width: PRINT.width, height: inset - 8 },
    { left: 0, top: 0, width: inset - 8, height: PRINT.height },
    { left: inset + side + 8, top: 0, width: inset - 8, height: PRINT.height },
  ]) {
    const darkest = (await greys(print, paper)).reduce((a, b) => Math.min(a, b));
    expect(darkest).toBeGreaterThan(235);
  }

  const square = await sharp(scene).resize(side, side).png().toBuffer();
  for (const top of [0, 700]) {
    const band = { left: 0, top, width: side, height: 300 };
    const printed = await greys(print, { ...PHOTO, top: inset + top, height: 300 }, 100, 30);
    // Chromium's fake camera stretches the contrast a little.
    expect(meanDifference(printed, await greys(square, band, 100, 30))).toBeLessThan(15);
  }

  const word = await wordOn(print, square);
  expect(Math.abs(word.left + word.width / 2 - (inset + side / 2))).toBeLessThan(15);
  expect(Math.abs(word.top + word.height / 2 - (inset + side / 2))).toBeLessThan(15);
  expect(word.width).toBeGreaterThan(550);
}

/** The box around what is white in the print, and was not in the scene. */
async function wordOn(print: Buffer, square: Buffer): Promise<Region> {
  const printed = await greys(print, WORD);
  const behind = await greys(square, { ...WORD, left: WORD.left - inset, top: WORD.top - inset });
  const mask = printed.map((grey, at) => (grey > 245 && behind[at] < 200 ? 255 : 0));
  const raw = { width: WORD.width, height: WORD.height, channels: 1 } as const;
  const cleaned = await sharp(mask, { raw }).median(7).png().toBuffer();
  const { info } = await sharp(cleaned).trim().toBuffer({ resolveWithObject: true });
  const { width, height, trimOffsetLeft = 0, trimOffsetTop = 0 } = info;
  return { left: WORD.left - trimOffsetLeft, top: WORD.top - trimOffsetTop, width, height };
}

/** Reads a line of the margin: the candidate that, set in the margin's font, looks most like it. */
export async function readMargin(page: Page, print: Buffer, line: Region, candidates: string[]) {
  const ink = await inkOf(await sharp(print).extract(line).png().toBuffer());
  const differences = [];
  for (const candidate of candidates) {
    differences.push(meanDifference(ink, await inkOf(await typeset(page, candidate))));
  }
  const least = Math.min(...differences);
  return least < 25 ? candidates[differences.indexOf(least)] : `unreadable (${least})`;
}

async function typeset(page: Page, words: string) {
  const uri = await page.evaluate(line => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 160 });
    const context = canvas.getContext('2d')!;
    context.font = '88px KleeOne-SemiBold';
    context.fillText(line, 20, 110);
    return canvas.toDataURL();
  }, words);
  const png = Buffer.from(uri.split(',')[1], 'base64');
  return sharp(png).flatten({ background: 'white' }).toBuffer();
}

/** Lettering cut out of its paper, at one size and contrast. */
async function inkOf(image: Buffer) {
  const cut = await sharp(image).trim({ threshold: 60 }).toBuffer();
  return sharp(cut).resize(64, 12, { fit: 'fill' }).greyscale().normalise().raw().toBuffer();
}

export function greys(image: Buffer, region: Region, width = region.width, height = region.height) {
  return sharp(image).extract(region).resize(width, height).greyscale().raw().toBuffer();
}

export function meanDifference(a: Buffer, b: Buffer) {
  return a.reduce((sum, grey, at) => sum + Math.abs(grey - b[at]), 0) / a.length;
}
