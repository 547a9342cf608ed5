import { statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { inApp, inPackages, readJson } from './support/files';
import { reactNative, run, scratchFolder } from './support/tools';

const HERMES_BUILDS: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = inPackages(`hermes-compiler/hermesc/${HERMES_BUILDS[process.platform]}/hermesc`);

const NOT_FOR_PHONES =
  /\.web\.\w+$|^(web|test|checks)\/|^\.\.\/(server|e2e|map\/(src|recipe))\/|node_modules\/(react-native-web|react-dom|html2canvas-pro|idb|idb-keyval)\//;

const scratch = await scratchFolder();

interface Build {
  platform?: string;
  entry?: string;
  dev?: boolean;
  settings?: string;
  env?: Record<string, string>;
}

/** Bundles as Gradle and Xcode do, with these settings in place of app/.env. */
async function bundle(build: Build): Promise<string> {
  const { platform = 'android', entry = 'index.js', dev = false } = build;
  const output = path.join(scratch, `${platform}.js`);
  const ENVFILE = path.join(scratch, 'settings');
  writeFileSync(ENVFILE, build.settings ?? 'API_URL=https://kochi.example\n');
  await reactNative(
    [
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entry}`,
      `--dev=${dev}`,
      '--minify=false',
      `--bundle-output=${output}`,
      `--sourcemap-output=${output}.map`,
    ],
    { ENVFILE, ...build.env },
  );
  return output;
}

const sourcesOf = (output: string): string[] =>
  readJson<{ sources: string[] }>(`${output}.map`).sources.map(source =>
    path.relative(inApp(), source).replaceAll(path.sep, '/'),
  );

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let output: string;
  beforeAll(async () => {
    output = await bundle({ platform });
  });

  test('compiles to Hermes bytecode', async () => {
    await run(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${output}.hbc`, output]);
    expect(statSync(`${output}.hbc`).size).toBeGreaterThan(1_000_000);
  });

  test('holds the app and the full gate', () => {
    expect(sourcesOf(output)).toEqual(
      expect.arrayContaining(['App.tsx', '../map/build/full/gate.json']),
    );
  });

  test('holds no preview, test or server code', () => {
    expect(sourcesOf(output).filter(source => NOT_FOR_PHONES.test(source))).toEqual([]);
  });
});

describe('the starter map', () => {
  const starter = { entry: 'src/native/gate.ts', env: { MAP_SOURCES: 'starter' } };

  test('is refused in a release', async () => {
    await expect(bundle(starter)).rejects.toThrow('A release needs the full map');
  });

  test('serves a debug build', async () => {
    expect(sourcesOf(await bundle({ ...starter, dev: true }))).toContain(
      '../map/build/starter/gate.json',
    );
  });
});

test('a release is refused without an https server', async () => {
  const build = { entry: 'src/native/settings.ts', settings: 'API_URL=http://kochi.example\n' };
  await expect(bundle(build)).rejects.toThrow('but it is http://kochi.example');
});
