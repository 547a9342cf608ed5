import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// OWASP's advice for argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

let decoy: Promise<string> | undefined;

/** For passwords and reset codes. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret, COST);
}

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function matchesSecret(stored: string | undefined, secret: string): Promise<boolean> {
  return verify(stored ?? (await (decoy ??= hashSecret(randomUUID()))), secret);
}
