import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import type { Client } from './client';
import { PRINT_JPEG } from './prints';

export const FORM_TYPE = { 'content-type': 'multipart/form-data; boundary=x' };
export const FORM_START = Buffer.from(
  '--x\r\nContent-Disposition: form-data; name="file"; filename="print.jpg"\r\n\r\n',
);
const PRINT_FORM = Buffer.concat([FORM_START, PRINT_JPEG, Buffer.from('\r\n--x--\r\n')]);

/** A POST that the server has taken up, and whose body the test writes at its own pace. */
export async function beginPost({ url, token }: Client, path: string, headers = {}) {
  const body = request(new URL(path, url), {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, expect: '100-continue', ...headers },
  });
  onTestFinished(() => void body.destroy());
  const reply = new Promise(resolve => {
    body.on('error', () => resolve({ status: 'cut off' }));
    body.on('response', async response =>
      resolve({ status: response.statusCode, body: await json(response) }),
    );
  });
  await once(body, 'continue');
  return { body, reply };
}

/** An upload of which half has been sent. */
export async function halfUpload(user: Client) {
  const headers = { ...FORM_TYPE, 'content-length': PRINT_FORM.length };
  const { body, reply } = await beginPost(user, '/media', headers);
  const half = Math.floor(PRINT_FORM.length / 2);
  body.write(PRINT_FORM.subarray(0, half));
  return { body, reply, rest: PRINT_FORM.subarray(half) };
}
