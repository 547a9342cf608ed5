import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect } from 'vitest';
import { inApp, inPackages } from './files';

interface Linked {
  root: string;
  platforms: { ios: { podspecPath: string } | null; android: { sourceDir: string } | null };
}

/** Runs a program in app/ and gives its output. A failure carries the program's own words. */
export async function run(
  program: string,
  args: string[],
  env: Record<string, string> = {},
): Promise<string> {
  const options = { cwd: inApp(), env: { ...process.env, NODE_ENV: undefined, ...env } };
  return (await promisify(execFile)(program, args, options)).stdout;
}

export const reactNative = (args: string[], env?: Record<string, string>): Promise<string> =>
  run(process.execPath, [inPackages('react-native/cli.js'), ...args], env);

/** The libraries that Gradle and CocoaPods will link, by package name. */
export async function autolinked(): Promise<Record<string, Linked>> {
  return JSON.parse(await reactNative(['config'])).dependencies;
}

/** A folder for tools' output. Afterwards it is removed, and app/ must be as it was before. */
export async function scratchFolder(): Promise<string> {
  const strayFiles = (): Promise<string> => run('git', ['status', '--porcelain', '--ignored', '.']);
  const before = await strayFiles();
  const folder = mkdtempSync(path.join(tmpdir(), 'kochi-native-'));
  afterAll(async () => {
    rmSync(folder, { recursive: true });
    expect(await strayFiles()).toBe(before);
  });
  return folder;
}
