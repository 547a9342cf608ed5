import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { z } from 'zod';

const httpsAddress = z.url({ protocol: /^https$/ });
const COMMENT_AFTER_VALUE = /^[^#\n]*=.*#/m;

/** Throws unless the file gives a release build a server that phones will talk to. */
export function checkReleaseSettings(envFile: string): void {
  const text = existsSync(envFile) ? readFileSync(envFile, 'utf8') : '';
  if (COMMENT_AFTER_VALUE.test(text)) {
    throw new Error(
      `${envFile}: put comments on lines of their own. react-native-config would take this one as part of a value.`,
    );
  }
  const address = parseEnv(text).API_URL;
  if (!httpsAddress.safeParse(address).success) {
    throw new Error(
      `A release needs API_URL in ${envFile} to be the server's https:// address, but it is ${address || 'missing'}. See app/.env.example.`,
    );
  }
}
