// The scripts in this folder are plain JavaScript because they run before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** @param {string[]} parts @returns {string} */
export const inRoot = (...parts) => path.join(ROOT, ...parts);

export const isCheckout = existsSync(inRoot('server/src'));

/**
 * Runs a program with the project's tools on PATH, and ends this process if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {{ cwd?: string, env?: Record<string, string> }} [options]
 * @returns {void}
 */
export function run(program, args, { cwd = ROOT, env = {} } = {}) {
  const PATH = [inRoot('node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const { status, error } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, PATH, ...env },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status === 0) return;
  console.error(`Failed: ${program} ${args.join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}
