import { PRINT } from '@kochi/domain';
import sharp, { type Region } from 'sharp';

export const KOCHI_CITY = { lat: 33.55912, lng: 133.53117 };
export const OSAKA = { lat: 34.69, lng: 135.5 };
/** Inside the bounding box, but in Ehime. */
export const MATSUYAMA = { lat: 33.8392, lng: 132.7657 };

/** A plain picture, print-sized unless told otherwise. */
export function picture({ width = PRINT.width as number, height = PRINT.height as number } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#3a7bd5' } });
}

export const PRINT_JPEG = await picture().jpeg().toBuffer();

export function formWith(bytes: Buffer, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'print.jpg');
  return form;
}

/** The mean colour of a region. */
export async function colourOf(image: Buffer, region: Region) {
  const pixels = await sharp(image).extract(region).toColourspace('srgb').raw().toBuffer();
  const sums = [0, 0, 0];
  pixels.forEach((value, index) => (sums[index % 3]! += value));
  return sums.map(sum => sum / (region.width * region.height));
}

/** The print, with a header that claims another size. */
export function claiming(side: number) {
  const bytes = Buffer.from(PRINT_JPEG);
  const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(side, frameHeader + 5);
  bytes.writeUInt16BE(side, frameHeader + 7);
  return bytes;
}
