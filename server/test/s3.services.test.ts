import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { readSettings } from '../src/settings';
import { configuredStore } from '../src/storage/openStore';
import { cableTo, emptyData, ok, outcome, scratchBucket, startServer } from './support';

test.each([
  ['a folder', emptyData],
  ['a bucket', async () => (await scratchBucket()).env],
])('%s keeps, replaces and deletes files', async (_, makeEnv) => {
  const store = configuredStore(readSettings(await makeEnv()));
  const bytes = randomBytes(1_500_000);

  expect(await store.get('print.jpg')).toBeNull();
  await store.put('print.jpg', Buffer.from('draft'));
  await store.put('print.jpg', bytes);
  expect(bytes.equals(await store.get('print.jpg'))).toBe(true);
  await store.delete('print.jpg');
  await store.delete('print.jpg');
  expect(await store.get('print.jpg')).toBeNull();
});

test.each([
  ['S3_SECRET_ACCESS_KEY', '403 SignatureDoesNotMatch'],
  ['S3_BUCKET', '404 NoSuchBucket'],
])('a wrong %s is a failure, not a missing file', async (name, answer) => {
  const store = configuredStore(readSettings({ ...(await scratchBucket()).env, [name]: 'wrong' }));
  await expect(store.get('print.jpg')).rejects.toThrow(answer);
});

describe('a server on S3', () => {
  async function setUp() {
    const bucket = await scratchBucket();
    const cable = await cableTo(bucket.env.S3_ENDPOINT);
    const server = await startServer({ ...bucket.env, S3_ENDPOINT: cable.url });
    const user = await server.signUp();
    return { bucket, cable, server, user, post: await user.share() };
  }

  test('keeps images in the bucket alone, and deletes them with their post', async () => {
    const { bucket, server, user, post } = await setUp();
    expect(outcome(await user.get(post.thumbnail_url))).toBe('200');
    expect([(await bucket.files()).length, server.files()]).toEqual([2, []]);

    ok(await user.delete(`/posts/${post.id}`));
    expect(await bucket.files()).toEqual([]);
  });

  test.each(['cut', 'silence'])(
    'answers 503 while the store is down (%s), and recovers',
    async fault => {
      const { bucket, cable, server, user, post } = await setUp();
      const doomed = await user.share();

      cable[fault]();
      const replies = await Promise.all([
        user.upload(),
        user.get(post.image_url),
        user.get('/posts'),
        user.delete(`/posts/${doomed.id}`),
      ]);
      expect(replies.map(outcome)).toEqual(['503 unavailable', '503 unavailable', '200', '204']);

      cable.mend();
      await server.sweep();
      expect(await bucket.files()).toHaveLength(2);
      expect(outcome(await user.get((await user.share()).image_url))).toBe('200');
    },
  );
});
