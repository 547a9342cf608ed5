import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePorts, LOOPBACK, startDaemon } from './daemon';

const KEYS = { accessKeyId: 'scratch', secretAccessKey: 'scratch-secret' };
const PARTS = ['s3', 'master', 'volume', 'filer'];
const PORT_FLAGS = PARTS.flatMap(part => [`-${part}.port`, `-${part}.port.grpc`]);

export interface ScratchS3 {
  endpoint: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Starts a throwaway SeaweedFS, from `weed` on PATH, on free loopback ports. */
export async function startScratchSeaweed(): Promise<{ s3: ScratchS3; stop(): Promise<void> }> {
  const folder = mkdtempSync(path.join(tmpdir(), 'kochi-seaweed-'));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'scratch', credentials, actions: ['Admin'] }];
  writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = await freePorts(PORT_FLAGS.length);
  const s3 = { endpoint: `http://${LOOPBACK}:${ports[0]}`, ...KEYS };
  // It always puts these in /tmp.
  const sockets = PARTS.map(
    (part, index) => `/tmp/seaweedfs-${part}-grpc-${ports[2 * index + 1]}.sock`,
  );
  const remove = (): void =>
    [folder, ...sockets].forEach(each => rmSync(each, { recursive: true, force: true }));

  const server = await startDaemon({
    program: 'weed',
    args: [
      'server',
      `-dir=${folder}`,
      `-ip=${LOOPBACK}`,
      `-ip.bind=${LOOPBACK}`,
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
      '-master.telemetry=false',
      // Each bucket takes several volumes.
      '-master.volumeSizeLimitMB=16',
      '-volume.max=500',
      '-volume.minFreeSpace=0',
      '-filer.localSocket=filer.sock',
      '-s3',
      '-s3.config=s3.json',
      '-s3.localSocket=s3.sock',
      '-s3.port.iceberg=0',
    ],
    options: { cwd: folder },
    stopSignal: 'SIGKILL',
    // For its first 15 seconds it makes room for one bucket only, and keeps the others waiting.
    async probe() {
      for (const bucket of ['first', 'second']) {
        await callS3(s3, 'HEAD', bucket).catch(() => callS3(s3, 'PUT', bucket));
        await callS3(s3, 'PUT', `${bucket}/probe`, 'x'.repeat(10_000));
      }
    },
  }).catch((cause: unknown) => {
    remove();
    throw new Error('SeaweedFS must be installed, with its weed on PATH.', { cause });
  });
  return { s3, stop: () => server.stop().then(remove) };
}

/** Makes a signed request that must succeed, and returns the reply's text. */
export async function callS3(
  { endpoint, ...keys }: ScratchS3,
  method: string,
  resource: string,
  body?: string,
): Promise<string> {
  const client = new AwsClient({ ...keys, service: 's3', retries: 0 });
  const response = await client.fetch(`${endpoint}/${resource}`, { method, body });
  const text = await response.text();
  if (!response.ok) throw new Error(`S3 answered ${response.status}: ${text}`);
  return text;
}
