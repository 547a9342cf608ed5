import { setTimeout as pause } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import type { S3Settings } from '../settings';
import { SECOND } from '../time';
import { type MediaStore, pathOf } from './mediaStore';

const TIMEOUT = 10 * SECOND;
const RETRY_PAUSES_MS = [50, 200];

/** Keeps the files in a private bucket of an S3-compatible store, addressed by path. */
export function createS3Store(settings: S3Settings): MediaStore {
  const bucket = `${settings.S3_ENDPOINT.replace(/\/+$/, '')}/${settings.S3_BUCKET}`;
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });

  // Not `client.fetch`. It puts the signal on a Request that nothing holds, and once that has been
  // garbage-collected the timeout no longer reaches the call.
  async function send(url: string, init: { method: string; body?: Buffer }): Promise<Response> {
    const signal = AbortSignal.timeout(TIMEOUT);
    const attempt = async (): Promise<Response> => fetch(await client.sign(url, init), { signal });
    for (const pauseMs of RETRY_PAUSES_MS) {
      const response = await attempt();
      if (response.status < 500 && response.status !== 429) return response;
      await response.body?.cancel();
      await pause(pauseMs);
    }
    return attempt();
  }

  /** The reply's body, or null if there is no such file. A missing bucket is a failure. */
  async function call(method: string, name: string, body?: Buffer): Promise<Buffer | null> {
    const response = await send(`${bucket}/${pathOf(name)}`, { method, body });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    const code = /<Code>(\w+)<\/Code>/.exec(bytes.toString())?.[1] ?? response.statusText;
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    throw new Error(`S3 answered ${response.status} ${code}`);
  }

  return {
    put: async (name, bytes) => void (await call('PUT', name, bytes)),
    get: name => call('GET', name),
    delete: async name => void (await call('DELETE', name)),
  };
}
