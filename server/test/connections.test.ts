import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { inBatches } from '../src/batches';
import {
  beginPost,
  emptyData,
  eventually,
  FORM_START,
  FORM_TYPE,
  halfUpload,
  listen,
  outcome,
  startProcess,
  startServer,
} from './support';

const MEGABYTE = 1024 * 1024;
const JSON_TYPE = { 'content-type': 'application/json' };
const TERABYTE_LONG = { 'content-length': 1e12 };

describe('a slow connection', () => {
  const PATIENCE = 3000;

  async function impatientServer() {
    const server = await startServer();
    const user = await server.signUp();
    server.api.server.timeout = PATIENCE;
    return { server, user };
  }

  test('that stalls is told so and closed, and leaves nothing behind', async () => {
    const { server, user } = await impatientServer();
    const [upload, post] = [await halfUpload(user), await beginPost(user, '/posts', JSON_TYPE)];
    post.body.write('{"id":');

    for (const { reply } of [upload, post])
      expect(outcome(await reply)).toBe('408 request_timeout');
    await eventually(() => expect(upload.body.socket.destroyed).toBe(true));
    expect(server.files()).toEqual([]);
    expect(server.log.filter(line => JSON.parse(line).level >= 40)).toEqual([]);
  });

  test('that keeps moving may take longer than any stall', async () => {
    const { body, reply, rest } = await halfUpload((await impatientServer()).user);
    for (const drop of inBatches([...rest], Math.ceil(rest.length / 30))) {
      await sleep(PATIENCE / 20);
      body.write(Buffer.from(drop));
    }
    body.end();
    expect(outcome(await reply)).toBe('201');
  });
});

describe('a huge body', () => {
  test.each([
    ['/posts', 'a declared', { ...JSON_TYPE, ...TERABYTE_LONG }, '413 body_too_large'],
    ['/posts', 'an undeclared', JSON_TYPE, '413 body_too_large'],
    ['/media', 'a declared', { ...FORM_TYPE, ...TERABYTE_LONG }, '413 image_too_large file'],
    ['/media', 'an undeclared', FORM_TYPE, '413 image_too_large file'],
  ])(
    'to %s of %s length is refused before its end, and cut off',
    async (path, _, headers, refusal) => {
      const user = await (await startServer()).signUp();
      const { body, reply } = await beginPost(user, path, headers);
      const { socket } = body;
      body.write(Buffer.concat([FORM_START], path === '/media' ? 6 * MEGABYTE : 100_000));

      expect(outcome(await reply)).toBe(refusal);
      await eventually(() => expect(socket.destroyed).toBe(true));
      expect(outcome(await user.upload())).toBe('201');
    },
  );
});

test('SIGTERM finishes the requests in flight, and waits for no idle connection', async () => {
  const server = await startProcess(await emptyData());
  const user = await server.nobody.signUp();
  const unused = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
  await once(unused, 'connect');
  const [listener, upload] = [await listen(user), await halfUpload(user)];

  server.child.kill('SIGTERM');
  await listener.closed;
  server.child.kill('SIGINT');
  // It goes while the upload is still welcome, so not at the end of the grace.
  await eventually(() => expect(unused.destroyed).toBe(true));
  upload.body.end(upload.rest);

  expect(outcome(await upload.reply)).toBe('201');
  await eventually(() => expect(server.child.exitCode).toBe(0));
});
