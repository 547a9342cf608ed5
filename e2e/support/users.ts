import { readFileSync } from 'node:fs';
import { PRINT } from '@kochi/domain';
import sharp from 'sharp';
import { formWith } from '../../server/test/support/prints';
import { SAMPLE_SCENE } from './browser';
import type { Server } from './server';

export const KOCHI_CITY = { lat: 33.559, lng: 133.531 };
export const PASSWORD = 'katsuo tataki';

let print: Promise<Buffer>;
const anyPrint = () =>
  (print ??= sharp(readFileSync(SAMPLE_SCENE)).resize(PRINT.width, PRINT.height).toBuffer());

/** Signs a user up through the API, to set a scene or to act from "another phone". */
export async function createUser(server: Server, name: string) {
  const email = `${name}@example.com`;
  let token = '';

  /** Resolves with the reply's JSON, and rejects on a refusal. */
  async function call(method: string, path: string, body?: object) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${text}`);
    return text && JSON.parse(text);
  }

  async function post(fields: object = {}, jpeg?: Buffer) {
    const form = formWith(jpeg ?? (await anyPrint()));
    const { image_public_id } = await call('POST', '/media', form);
    return call('POST', '/posts', {
      image_public_id,
      place_name: '高知市',
      taken_at: new Date().toISOString(),
      ...KOCHI_CITY,
      ...fields,
    });
  }

  const session = await call('POST', '/auth/signup', {
    account_name: name,
    email,
    password: PASSWORD,
    accepted_terms: true,
  });
  token = session.token;
  return { id: session.profile.id, name, email, token, call, post };
}

export type User = Awaited<ReturnType<typeof createUser>>;

/** Posts one after another, and returns the posts newest first, as a grid shows them. */
export async function postMany(user: User, count: number) {
  const posts = [];
  while (posts.length < count) posts.unshift(await user.post());
  return posts;
}
