import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { freePorts, LOOPBACK, type RunningDaemon, startDaemon } from './daemon';

export interface ScratchPostgres {
  /** The `postgres` database, as a superuser. */
  url: string;
  /** Makes an empty database, and returns its address. */
  createDatabase(name: string): Promise<string>;
  /** Shuts the server down and keeps its data. Returns what starts it again on the same port. */
  pause(): Promise<() => Promise<void>>;
  /** Shuts the server down and deletes its data. */
  stop(): Promise<void>;
}

/** Starts a throwaway PostgreSQL on a free loopback port. `settings` go to `postgres -c`. */
export async function startScratchPostgres(
  settings: Record<string, string> = {},
): Promise<ScratchPostgres> {
  const programs = findPrograms();
  const folder = mkdtempSync(path.join(tmpdir(), 'kochi-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? idsOf('nobody') : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder };
  const setup = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N'];
  execFileSync(path.join(programs, 'initdb'), setup, { ...options, stdio: 'pipe' });

  const [port] = await freePorts(1);
  const urlOf = (name: string): string => `postgres://postgres@${LOOPBACK}:${port}/${name}`;
  const url = urlOf('postgres');
  const all = { port, listen_addresses: LOOPBACK, unix_socket_directories: '', ...settings };
  const start = (): Promise<RunningDaemon> =>
    startDaemon({
      program: path.join(programs, 'postgres'),
      args: ['-D', folder, ...Object.entries(all).map(([name, value]) => `--${name}=${value}`)],
      options,
      stopSignal: 'SIGINT',
      probe: () => runStatement(url, 'select 1'),
    });
  let server = await start();

  return {
    url,
    async createDatabase(name) {
      await runStatement(url, `create database ${pg.escapeIdentifier(name)}`);
      return urlOf(name);
    },
    async pause() {
      await server.stop();
      return async () => void (server = await start());
    },
    async stop() {
      await server.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Runs one statement on a connection of its own. */
export async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Debian keeps the server's programs off PATH. */
function findPrograms(): string {
  try {
    return execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  } catch (cause) {
    throw new Error('Install PostgreSQL, with its pg_config on PATH.', { cause });
  }
}

function idsOf(user: string): { uid: number; gid: number } {
  const id = (flag: string): number => Number(execFileSync('id', [flag, user]));
  return { uid: id('-u'), gid: id('-g') };
}
