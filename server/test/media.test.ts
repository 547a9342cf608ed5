import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LIMITS } from '@kochi/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../src/time';
import {
  claiming,
  colourOf,
  formWith,
  ok,
  outcome,
  picture,
  PRINT_JPEG,
  startServer,
  travel,
} from './support';

const paddedTo = size => Buffer.concat([PRINT_JPEG], size);

/** Makes every use of the store fail, until the returned function is called. */
function breakStore({ env }) {
  const folder = path.join(env.DATA_DIR, 'media');
  mkdirSync(folder, { recursive: true });
  renameSync(folder, `${folder}.away`);
  writeFileSync(folder, '');
  return () => {
    rmSync(folder);
    renameSync(`${folder}.away`, folder);
  };
}

describe('uploading', () => {
  test('serves the print and its thumbnail to anyone with the address, for private caches', async () => {
    const server = await startServer();
    const post = await (await server.signUp()).share();

    for (const [address, size] of [
      [post.image_url, { width: 1080, height: 1320 }],
      [post.thumbnail_url, { width: 360, height: 440 }],
    ]) {
      const { headers, bytes } = await server.nobody.get(address);
      expect(headers.get('content-type')).toBe('image/jpeg');
      expect(headers.get('cache-control')).toMatch(/^private, max-age=\d+$/);
      expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', ...size });
    }
  });

  test('a JPEG stored on its side comes back upright, with nothing but the picture', async () => {
    const user = await (await startServer()).signUp();
    const corner = { left: 0, top: 0, width: 100, height: 100 };
    const mark = { create: { width: 100, height: 100, channels: 3, background: '#f00' } } as const;
    const sideways = await picture({ width: 1320, height: 1080 })
      .composite([{ input: mark, left: 0, top: 980 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'PRIVATE' }, IFD3: { GPSLatitude: '33/1 33/1 32/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">PRIVATE</x:xmpmeta>')
      .jpeg()
      .toBuffer();

    const upload = ok(await user.upload(Buffer.concat([sideways, Buffer.from('PRIVATE')])));

    const { bytes } = await user.get(upload.image_url);
    const { width, height, exif, xmp, icc } = await sharp(bytes).metadata();
    expect({ width, height, exif, xmp, icc }).toEqual({ width: 1080, height: 1320 });
    expect(bytes.includes('PRIVATE')).toBe(false);
    expect((await colourOf(bytes, corner))[0]).toBeGreaterThan(230);
  });

  test('a bad upload is refused by its cause, and leaves nothing behind', async () => {
    const server = await startServer();
    const user = await server.signUp();
    const cases = [
      [Buffer.alloc(0), '422 image_damaged file'],
      [PRINT_JPEG.subarray(0, 20), '422 image_damaged file'],
      [PRINT_JPEG.subarray(0, PRINT_JPEG.length / 2), '422 image_damaged file'],
      [await picture().png().toBuffer(), '415 image_not_jpeg file'],
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), '415 image_not_jpeg file'],
      [await picture({ width: 1079 }).jpeg().toBuffer(), '422 image_wrong_size file'],
      [claiming(30_000), '422 image_wrong_size file'],
      [paddedTo(LIMITS.uploadBytes + 1), '413 image_too_large file'],
      [paddedTo(2 * LIMITS.uploadBytes), '413 image_too_large file'],
    ];
    for (const [bytes, expected] of cases) expect(outcome(await user.upload(bytes))).toBe(expected);

    expect(server.files()).toEqual([]);
    expect(await server.db.selectFrom('uploads').selectAll().execute()).toEqual([]);
    expect(outcome(await user.upload(paddedTo(LIMITS.uploadBytes)))).toBe('201');
  });

  test('a form without the file, or a broken one, is refused', async () => {
    const user = await (await startServer()).signUp();
    for (const body of [undefined, {}, new FormData(), formWith(PRINT_JPEG, 'photo')]) {
      expect(outcome(await user.post('/media', body))).toBe('400 image_missing file');
    }
    const cutShort = Buffer.from(
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
    );
    for (const type of ['multipart/form-data', 'multipart/form-data; boundary=x']) {
      const reply = await user.send('POST', '/media', cutShort, { 'content-type': type });
      expect(outcome(reply)).toBe('400 invalid_request file');
    }
  });
});

test('a deleted upload leaves the disk and cannot be posted, while a posted one stays', async () => {
  const server = await startServer();
  const user = await server.signUp();
  const [posted, withdrawn] = [await user.draft(), await user.draft()];
  const post = ok(await user.post('/posts', posted));

  expect(outcome(await user.delete(`/media/${posted.image_public_id}`))).toBe('404 not_found');
  expect(outcome(await user.delete(`/media/${withdrawn.image_public_id}`))).toBe('204');

  expect(server.files()).toHaveLength(2);
  expect(outcome(await user.get(post.image_url))).toBe('200');
  expect(outcome(await user.post('/posts', withdrawn))).toBe('422 upload_unknown image_public_id');
});

describe('sweeping', () => {
  test('an upload that never became a post goes after a day, and can be sent again', async () => {
    const server = await startServer();
    const user = await server.signUp();
    const [kept, draft] = [await user.share(), await user.draft()];
    travel(23 * HOUR);
    await server.sweep();
    expect(server.files()).toHaveLength(4);

    travel(DAY);
    await server.sweep();

    expect(server.files()).toHaveLength(2);
    expect(outcome(await user.get(kept.image_url))).toBe('200');
    expect(outcome(await user.post('/posts', draft))).toBe('422 upload_unknown image_public_id');
    expect(outcome(await user.post('/posts', await user.draft({ id: draft.id })))).toBe('201');
  });

  test('a deletion while the store is down holds at once, and a sweep finishes it', async () => {
    const server = await startServer();
    const user = await server.signUp();
    const post = await user.share();

    const mend = breakStore(server);
    expect(outcome(await user.delete(`/posts/${post.id}`))).toBe('204');
    await server.sweep();
    mend();
    expect(server.files()).toHaveLength(2);
    expect(outcome(await user.get(post.image_url))).toBe('404 not_found');

    await server.sweep();
    expect(server.files()).toEqual([]);
    expect(await server.db.selectFrom('discarded_images').selectAll().execute()).toEqual([]);
  });

  test('an upload that the store fails is not acknowledged', async () => {
    const server = await startServer();
    const user = await server.signUp();
    const mend = breakStore(server);
    expect(outcome(await user.upload())).toBe('503 unavailable');
    mend();
    expect(await server.db.selectFrom('uploads').selectAll().execute()).toEqual([]);
    expect(outcome(await user.upload())).toBe('201');
  });
});
