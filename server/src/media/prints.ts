import { availableParallelism } from 'node:os';
import { PRINT } from '@kochi/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../http/refusal';

export const VARIANTS = ['full', 'thumb'] as const;
export type Variant = (typeof VARIANTS)[number];

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const THUMBNAIL = { width: 360, quality: 72 };

// Strangers' bytes reach one decoder only, and an image gets one thread and no cache.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
sharp.concurrency(1);
sharp.cache(false);

/** Leaves cores for the feed, and some of Node's four worker threads for files and passwords. */
const inTurn = pLimit(availableParallelism() > 4 ? 2 : 1);

/** Makes both variants anew from the upload's pixels: upright, sRGB, and nothing but the picture. */
export async function encodePrint(upload: Buffer): Promise<Record<Variant, Buffer>> {
  if (upload.length < JPEG_START.length) refuseDamaged();
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new Refusal('image_not_jpeg', 'file');
  }
  // The header alone tells the size, so nothing huge is ever decoded.
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseDamaged);
  const { width, height } = header.autoOrient;
  if (width !== PRINT.width || height !== PRINT.height) {
    throw new Refusal('image_wrong_size', 'file');
  }
  return inTurn(encodeVariants, upload);
}

async function encodeVariants(upload: Buffer): Promise<Record<Variant, Buffer>> {
  const full = await sharp(upload, { autoOrient: true })
    .toColourspace('srgb')
    .jpeg({ quality: PRINT.jpegQuality * 100 })
    .toBuffer()
    .catch(refuseDamaged);
  const thumb = await sharp(full)
    .resize(THUMBNAIL.width)
    .jpeg({ quality: THUMBNAIL.quality })
    .toBuffer();
  return { full, thumb };
}

function refuseDamaged(): never {
  throw new Refusal('image_damaged', 'file');
}
