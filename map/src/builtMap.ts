import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { RECIPE_FOLDER, ROOT } from './folders';
import { sha256 } from './sources';

export interface BuiltMap {
  kind: 'full' | 'starter';
  gateFile: string;
  placesFile: string;
  /** Holds the fingerprint of the recipe that made the other two. */
  stampFile: string;
}

export function mapIn(buildFolder: string, kind: BuiltMap['kind']): BuiltMap {
  const file = (name: string): string => path.resolve(buildFolder, kind, name);
  return {
    kind,
    gateFile: file('gate.json'),
    placesFile: file('places.json'),
    stampFile: file('recipe.sha256'),
  };
}

export function isFresh(map: BuiltMap): boolean {
  return (
    filesOf(map).every(file => existsSync(file)) &&
    readFileSync(map.stampFile, 'utf8') === recipeFingerprint()
  );
}

/**
 * Runs the recipe in a child process, on checked sources or, without any, for the starter map.
 * Files are renamed into place with the stamp last, so processes may build side by side.
 */
export async function build(map: BuiltMap, sources?: string): Promise<void> {
  const folder = path.dirname(map.gateFile);
  await mkdir(folder, { recursive: true });
  const draft = await mkdtemp(path.join(folder, 'draft-'));
  const inDraft = (file: string): string => path.join(draft, path.basename(file));
  try {
    await writeFile(inDraft(map.stampFile), recipeFingerprint());
    const recipe = [path.join(RECIPE_FOLDER, 'main.ts'), draft];
    if (sources) recipe.push(path.resolve(sources));
    await promisify(execFile)(process.execPath, ['--import', 'tsx', ...recipe], { cwd: ROOT });
    for (const file of filesOf(map)) await rename(inDraft(file), file);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

function filesOf(map: BuiltMap): string[] {
  return [map.gateFile, map.placesFile, map.stampFile];
}

/** Covers the recipe's code, the pins and the starter data: a change to any makes a map stale. */
function recipeFingerprint(): string {
  const files = readdirSync(RECIPE_FOLDER).sort();
  return sha256(files.map(name => sha256(readFileSync(path.join(RECIPE_FOLDER, name)))).join());
}
