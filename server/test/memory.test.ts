// A file of its own, since the peak that it reads is the whole process's.
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { expect, test } from 'vitest';
import {
  beginPost,
  claiming,
  FORM_START,
  FORM_TYPE,
  openSocket,
  outcome,
  startServer,
} from './support';

const MEGABYTE = Buffer.alloc(1024 * 1024);
const FLOOD_MEGABYTES = 1000;
const MESSAGE_TOO_BIG = 1009;
const peakMegabytes = () => process.resourceUsage().maxRSS / 1024;

async function flood(user, path, headers) {
  const { body, reply } = await beginPost(user, path, headers);
  const chunks = [FORM_START, ...Array(FLOOD_MEGABYTES).fill(MEGABYTE)];
  await Promise.allSettled([pipeline(Readable.from(chunks), body)]);
  return (await reply).status;
}

test('gigabytes of bodies and pixels, and an oversized message, cost little memory', async () => {
  const server = await startServer();
  const user = await server.signUp();
  await user.share();
  const before = peakMegabytes();

  expect(await flood(user, '/media', FORM_TYPE)).toBe(413);
  expect([413, 'cut off']).toContain(
    await flood(user, '/posts', { 'content-type': 'application/json' }),
  );

  const uploads = await Promise.all(
    Array.from({ length: 20 }, () => user.upload(claiming(30_000))),
  );
  expect(new Set(uploads.map(outcome))).toEqual(new Set(['422 image_wrong_size file']));

  // A frame's header that promises a gigabyte is enough: none of it is awaited.
  const { socket, closed } = await openSocket(server.url);
  socket._socket.write(Buffer.from([0x81, 0xff, 0, 0, 0, 0, 0x40, 0, 0, 0, 1, 2, 3, 4]));
  expect(await closed).toBe(MESSAGE_TOO_BIG);

  expect(peakMegabytes() - before).toBeLessThan(FLOOD_MEGABYTES / 4);
  expect(outcome(await user.upload())).toBe('201');
});
