import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { inApp, inPackages, readJson, readText } from './support/files';
import { autolinked, run, scratchFolder } from './support/tools';

interface Manifest {
  codegenConfig?: { name: string };
}

const scratch = await scratchFolder();
const linked = await autolinked();

const manifestOf = (name: string): Manifest => readJson(inPackages(name, 'package.json'));

test('every installed native library is linked on both platforms', () => {
  // The whole lock file, since autolinking misses a library that only another library asks for.
  const { packages } = readJson<{ packages: Record<string, unknown> }>('../package-lock.json');
  const native = Object.keys(packages)
    .filter(folder => folder.includes('node_modules/') && folder !== 'node_modules/react-native')
    .map(folder => inApp('..', folder))
    .filter(
      folder => existsSync(folder) && readdirSync(folder).some(file => file.endsWith('.podspec')),
    );
  const onBoth = Object.values(linked).filter(
    ({ platforms }) => platforms.ios && platforms.android,
  );

  expect(native.length).toBeGreaterThan(0);
  expect(onBoth.map(library => library.root).sort()).toEqual(native.sort());
});

test('codegen writes both platforms’ glue for every library that has a spec', async () => {
  const script = inPackages('react-native/scripts/generate-codegen-artifacts.js');
  await run(process.execPath, [script, '-p', inApp(), '-t', 'all', '-o', scratch]);

  const written = readdirSync(scratch, { recursive: true, encoding: 'utf8' });
  const specs = Object.keys(linked).flatMap(name => manifestOf(name).codegenConfig?.name ?? []);
  expect(specs.length).toBeGreaterThan(0);
  for (const platform of ['android', 'ios']) {
    const files = written.filter(file => file.split(path.sep).includes(platform));
    expect(specs.filter(spec => !files.some(file => file.includes(spec)))).toEqual([]);
  }
});

test('the image resizer is patched', () => {
  const resizer = inPackages('@bam.tech/react-native-image-resizer');
  expect(readText(`${resizer}/react-native-image-resizer.podspec`)).not.toMatch(
    /AssetsLibrary|RCT-Folly|React-Codegen/,
  );
  expect(readText(`${resizer}/ios/ImageResizer.mm`)).not.toContain('AssetsLibrary');
});
