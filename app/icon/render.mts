// Writes every icon and launch image of both phone projects from icon.svg: `npm run icon -w app`.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const SVG = path.join(import.meta.dirname, 'icon.svg');
const ANDROID = path.join(import.meta.dirname, '../android/app/src/main/res');
const IOS = path.join(import.meta.dirname, '../ios/Kochi/Images.xcassets');

const GRID = 108;
const VISIBLE = 72;
/** Android scales its densest images down for every other screen. */
const XXXHDPI = 4;
const LAUNCH_POINTS = 128;

const PRINT_ONLY = '.ground { display: none }';
const GROUND_ONLY = '.print { display: none }';
const STENCIL =
  '.ground, .hollow { fill: black } .solid { fill: white } .shadow, .detail { display: none }';

/** The whole grid, as a layer of an adaptive icon. */
function layer(pixels: number, stylesheet?: string): Sharp {
  return sharp(SVG, { density: (72 * pixels) / GRID, svg: { stylesheet } }).resize(pixels);
}

/** The part of the grid that a launcher shows. */
function face(pixels: number, stylesheet?: string): Sharp {
  const whole = Math.round((pixels * GRID) / VISIBLE);
  const margin = Math.round((whole - pixels) / 2);
  return layer(whole, stylesheet).extract({
    left: margin,
    top: margin,
    width: pixels,
    height: pixels,
  });
}

async function launchImage(scale: number): Promise<Sharp> {
  const pixels = LAUNCH_POINTS * scale;
  const corners = `<svg width="${pixels}" height="${pixels}"><rect width="100%" height="100%" rx="22.5%"/></svg>`;
  return sharp(await face(pixels).toBuffer()).composite([
    { input: Buffer.from(corners), blend: 'dest-in' },
  ]);
}

/** A themed icon is all alpha: the launcher supplies the colour. */
async function monochrome(pixels: number): Promise<Sharp> {
  const alpha = await layer(pixels, STENCIL).extractChannel('red').toBuffer();
  return sharp({
    create: { width: pixels, height: pixels, channels: 3, background: 'black' },
  }).joinChannel(alpha);
}

const adaptive = GRID * XXXHDPI;
const images = {
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_background.png`]: layer(adaptive, GROUND_ONLY),
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground.png`]: layer(adaptive, PRINT_ONLY),
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_monochrome.png`]: await monochrome(adaptive),
  [`${ANDROID}/drawable-xxxhdpi/launch_mark.png`]: await launchImage(XXXHDPI),
  // The App Store refuses an icon with an alpha channel.
  [`${IOS}/AppIcon.appiconset/icon.png`]: face(1024).removeAlpha(),
  [`${IOS}/LaunchMark.imageset/mark@2x.png`]: await launchImage(2),
  [`${IOS}/LaunchMark.imageset/mark@3x.png`]: await launchImage(3),
};

for (const [file, image] of Object.entries(images)) {
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}
