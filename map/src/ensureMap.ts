import path from 'node:path';
import PINS from '../recipe/pins.json' with { type: 'json' };
import { build, type BuiltMap, isFresh, mapIn } from './builtMap';
import { BUILD_FOLDER } from './folders';
import { checkSources, downloadSources, type Pin } from './sources';

export interface MapOptions {
  /** The MAP_SOURCES setting: a folder, `starter`, or nothing to download the sources. */
  sources: string | undefined;
  allowStarter: boolean;
  log: (line: string) => void;
  /** Tests build in a folder of their own, and download from a server of their own. */
  buildFolder?: string;
  pins?: Pin[];
}

const REMEDY =
  'For the full map, leave MAP_SOURCES unset and go online once, or set it to a folder of the source files (docs/map.md).';

/** The map that the settings ask for, built first if it is missing or stale. */
export async function ensureMap(options: MapOptions): Promise<BuiltMap> {
  const { sources, log, buildFolder = BUILD_FOLDER, pins = PINS } = options;
  if (sources === 'starter') return starterMap('MAP_SOURCES is "starter"', options);
  if (sources) checkSources(sources, pins);

  const map = mapIn(buildFolder, 'full');
  if (isFresh(map)) return map;

  const folder = sources || path.join(buildFolder, 'sources');
  if (!sources) {
    try {
      await downloadSources(folder, pins, log);
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      return starterMap(`the download failed (${cause})`, options);
    }
  }
  log('Building the map. This takes a few seconds.');
  await build(map, folder);
  return map;
}

async function starterMap(reason: string, options: MapOptions): Promise<BuiltMap> {
  const { allowStarter, log, buildFolder = BUILD_FOLDER } = options;
  if (!allowStarter) {
    throw new Error(
      `This needs the full map, but ${reason}. The starter map misjudges the border by kilometres. ${REMEDY}`,
    );
  }
  log(`Using the coarse starter map, because ${reason}. ${REMEDY}`);
  const map = mapIn(buildFolder, 'starter');
  if (!isFresh(map)) await build(map);
  return map;
}
