import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';
import { Client } from './client';

const CLI = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

/** Runs the `kochi` command from its sources, with no settings but those given. */
export function kochi(args: string[], env: Record<string, string | undefined>) {
  return runProgram(process.execPath, ['--import', 'tsx', CLI, ...args], env);
}

/** Runs a program until the current test ends. */
export function runProgram(
  program: string,
  args: string[],
  env: Record<string, string | undefined>,
) {
  const child = spawn(program, args, {
    env: { PATH: process.env.PATH, MAP_SOURCES: 'starter', PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });

  /** Waits for the output to match, for as long as the program runs, and returns the match. */
  const printed = (pattern: RegExp) =>
    new Promise<string>((resolve, reject) => {
      const look = () => pattern.test(output) && resolve(pattern.exec(output)![0]);
      for (const stream of [child.stdout, child.stderr]) stream.on('data', look);
      ended.then(() => reject(new Error(`The program ended before ${pattern}:\n${output}`)));
      look();
    });
  return { child, ended, printed, address: () => printed(/http:\/\/127\.0\.0\.1:\d+/) };
}

/** A server in a process of its own. Rate limits are off unless `env` turns them on. */
export async function startProcess(env: Record<string, string | undefined>) {
  const run = kochi(['start'], { RATE_LIMITS: 'off', ...env });
  const nobody = new Client(await run.address());
  return { ...run, url: nobody.url, nobody };
}

/** Matches the end of a command that failed with this message. */
export const failure = (text: string) => ({ code: 1, output: expect.stringContaining(text) });
