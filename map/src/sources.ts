import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A source file: its place in a sources folder, where it is published, and its content's hash. */
export interface Pin {
  file: string;
  url: string;
  sha256: string;
}

const FILE_TIMEOUT_MS = 120_000;

/** Throws, naming the file, unless the folder holds every pinned file unchanged. */
export function checkSources(folder: string, pins: Pin[]): void {
  for (const pin of pins) {
    const fault = faultOf(folder, pin);
    if (fault) throw new Error(`MAP_SOURCES: ${path.join(folder, pin.file)} ${fault}.`);
  }
}

/** Fetches the pinned files that the folder lacks. Those already there are kept, also on failure. */
export async function downloadSources(
  folder: string,
  pins: Pin[],
  log: (line: string) => void,
): Promise<void> {
  const wanted = pins.filter(pin => faultOf(folder, pin));
  for (const [index, pin] of wanted.entries()) {
    log(`Downloading map data, ${index + 1} of ${wanted.length}: ${pin.file}`);
    const content = await download(pin).catch((error: Error) => {
      const reason = error.cause instanceof Error ? error.cause.message : error.message;
      throw new Error(`${pin.url}: ${reason}`, { cause: error });
    });
    const file = path.join(folder, pin.file);
    const draft = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(draft, content);
    await rename(draft, file);
  }
}

async function download(pin: Pin): Promise<Buffer> {
  const reply = await fetch(pin.url, { signal: AbortSignal.timeout(FILE_TIMEOUT_MS) });
  if (!reply.ok) throw new Error(`HTTP ${reply.status}`);
  const content = Buffer.from(await reply.arrayBuffer());
  if (sha256(content) !== pin.sha256) throw new Error('the file does not have its pinned SHA-256');
  return content;
}

function faultOf(folder: string, pin: Pin): string | null {
  const file = path.join(folder, pin.file);
  if (!existsSync(file)) return 'is missing';
  return sha256(readFileSync(file)) === pin.sha256 ? null : 'does not have its pinned SHA-256';
}

export function sha256(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('hex');
}
