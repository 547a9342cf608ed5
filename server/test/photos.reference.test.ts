import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PRINT } from '@kochi/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { colourOf, ok, startServer } from './support';

const inPhotos = (...parts) => path.join(process.env.REFERENCE_PHOTOS, ...parts);
const photo = (...parts) => readFileSync(inPhotos(...parts));
const photosIn = folder => readdirSync(inPhotos(folder)).filter(name => name.endsWith('.jpg'));

/** Stretches a photo to a print's size, keeping its profile, tags, encoding and orientation. */
async function asPrint(bytes) {
  const { orientation = 1, space, isProgressive } = await sharp(bytes).metadata();
  const [width, height] =
    orientation > 4 ? [PRINT.height, PRINT.width] : [PRINT.width, PRINT.height];
  return sharp(bytes)
    .resize(width, height, { fit: 'fill' })
    .keepMetadata()
    .toColourspace(space)
    .jpeg({ quality: 85, progressive: isProgressive })
    .toBuffer();
}

async function served(user, bytes) {
  const { image_public_id } = ok(await user.upload(bytes));
  const post = await user.share({ image_public_id });
  const [full, thumb] = await Promise.all([post.image_url, post.thumbnail_url].map(user.get));
  return { full: full.bytes, thumb: thumb.bytes };
}

/** Where the fig's saturated red lies once the photo is stretched. */
async function redPatch() {
  const { width, height } = await sharp(photo('variants', 'baseline-srgb.jpg')).metadata();
  const [x, y] = [PRINT.width / width, PRINT.height / height];
  const [left, top, across, down] = [1200 * x, 400 * y, 100 * x, 100 * y].map(Math.round);
  return { left, top, width: across, height: down };
}

test.each(photosIn('variants'))(
  '%s is served upright, in its colours, with no tags',
  async name => {
    const user = await (await startServer()).signUp();
    const print = await asPrint(photo('variants', name));
    if (name.startsWith('gps')) expect((await sharp(print).metadata()).exif).toBeDefined();

    const { full, thumb } = await served(user, print);

    for (const image of [full, thumb]) {
      const { space, exif, xmp, iptc, icc, orientation } = await sharp(image).metadata();
      expect({ space, exif, xmp, iptc, icc, orientation }).toEqual({ space: 'srgb' });
    }
    // Grey and printer's inks cannot hold that red, so those two are compared with themselves.
    const patch = await redPatch();
    const expected = ['greyscale.jpg', 'cmyk.jpg'].includes(name)
      ? await colourOf(print, patch)
      : [198, 22, 2];
    const colour = await colourOf(full, patch);
    expected.forEach((value, channel) => expect(Math.abs(colour[channel] - value)).toBeLessThan(8));
  },
);

test('all eight orientations give the same picture', async () => {
  const user = await (await startServer()).signUp();
  const sketches = [];
  for (const name of photosIn('orientation').sort()) {
    const { full } = await served(user, await asPrint(photo('orientation', name)));
    sketches.push(await sharp(full).resize(18, 22).greyscale().raw().toBuffer());
  }
  expect(sketches).toHaveLength(8);
  for (const sketch of sketches) {
    const difference = sketch.reduce((sum, value, i) => sum + Math.abs(value - sketches[0][i]), 0);
    expect(difference / sketch.length).toBeLessThan(4);
  }
});

test.each(photosIn('real'))('the thumbnail of %s is at most a fifth of its bytes', async name => {
  const user = await (await startServer()).signUp();
  const { full, thumb } = await served(user, await asPrint(photo('real', name)));
  expect(thumb.length).toBeLessThanOrEqual(full.length / 5);
});
