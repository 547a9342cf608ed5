import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK = '127.0.0.1';
const START_MS = 120_000;
const POLL_MS = 100;
const LOG_CHARACTERS = 4000;

export interface Daemon {
  program: string;
  args: string[];
  options?: SpawnOptions;
  stopSignal: NodeJS.Signals;
  /** Rejects until the server is ready. */
  probe(): Promise<unknown>;
}

export interface RunningDaemon {
  pid: number;
  stop(): Promise<void>;
}

/** Starts a server and waits until it answers. */
export async function startDaemon(daemon: Daemon): Promise<RunningDaemon> {
  const child = spawn(daemon.program, daemon.args, { ...daemon.options, stdio: 'pipe' });
  let log = '';
  const keep = (text: unknown): string => (log = (log + text).slice(-LOG_CHARACTERS));
  child.stdout.on('data', keep);
  child.stderr.on('data', keep);
  const ended = new Promise(resolve => child.on('error', keep).on('close', resolve));

  const kill = (): boolean => child.kill(daemon.stopSignal);
  process.on('exit', kill);
  async function stop(): Promise<void> {
    process.off('exit', kill);
    kill();
    await ended;
  }

  const deadline = performance.now() + START_MS;
  while (child.pid && child.exitCode === null && performance.now() < deadline) {
    const [answer] = await Promise.allSettled([daemon.probe()]);
    if (answer.status === 'fulfilled') return { pid: child.pid, stop };
    await sleep(POLL_MS);
  }
  await stop();
  throw new Error(`${daemon.program} did not start:\n${log}`);
}

/** Loopback ports that nothing listens on now, all different. */
export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}
