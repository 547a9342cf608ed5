import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { SERVER_BUNDLE } from '../../scripts/build.mjs';

const CLI = fileURLToPath(SERVER_BUNDLE);

/** Runs what `npm start` runs, on a free port and an empty database. */
export async function startServer(settings: Record<string, string> = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'kochi-e2e-'));
  const env = {
    PATH: process.env.PATH,
    MAP_SOURCES: process.env.MAP_SOURCES ?? 'starter',
    DATA_DIR: dataDir,
    PORT: '0',
    RATE_LIMITS: 'off',
    ...settings,
  };
  const child = spawn(process.execPath, [CLI, 'start'], { env });
  const exited = once(child, 'exit');
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        const address = output.match(/http:\/\/127\.0\.0\.1:\d+(?=\D)/);
        if (address) resolve(address[0]);
      });
    }
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });

  return {
    url,
    dataDir,
    output: () => output,
    admin: (...args: string[]) =>
      execFileSync(process.execPath, [CLI, 'admin', ...args], { env, encoding: 'utf8' }),
    async stop() {
      child.kill('SIGKILL');
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
