import path from 'node:path';
import { type BuiltMap, ensureMap } from '@kochi/map';
import type { CustomResolver } from 'metro-resolver';
import { checkReleaseSettings } from './releaseSettings.mjs';

/** The file that react-native-config compiles into the app. */
const ENV_FILE = path.resolve(import.meta.dirname, '..', process.env.ENVFILE || '.env');

/**
 * Builds the map, and gives Metro its gate as the module `kochi-gate`. Gradle and Xcode both
 * bundle through here, so this is also where a release that could not work is refused.
 */
export async function createResolver(): Promise<CustomResolver> {
  const map = await ensureMap({
    sources: process.env.MAP_SOURCES,
    allowStarter: true,
    log: console.log,
  });

  return (context, moduleName, platform) => {
    if (moduleName === 'kochi-gate') {
      if (!context.dev) checkReleaseMap(map);
      return { type: 'sourceFile', filePath: map.gateFile };
    }
    if (moduleName === 'react-native-config' && !context.dev) checkReleaseSettings(ENV_FILE);
    return context.resolveRequest(context, moduleName, platform);
  };
}

function checkReleaseMap(map: BuiltMap): void {
  if (map.kind === 'full') return;
  throw new Error(
    'A release needs the full map: the starter map misjudges the border by kilometres. Leave MAP_SOURCES unset and go online once, or set it to a folder of the source files (docs/map.md).',
  );
}
