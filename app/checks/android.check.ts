import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@kochi/domain';
import { describe, expect, test } from 'vitest';
import { inApp, readJson, readText, readXml } from './support/files';
import { autolinked } from './support/tools';

interface Manifest {
  manifest: {
    'uses-permission'?: { name: string; node?: 'remove' }[];
    application: unknown;
  };
}

const MAIN = 'android/app/src/main';
const USED = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
].map(name => `android.permission.${name}`);

const manifestAt = (file: string): Manifest['manifest'] => readXml<Manifest>(file).manifest;
const manifest = manifestAt(`${MAIN}/AndroidManifest.xml`);
const gradle = readText('android/app/build.gradle');

describe('the manifest', () => {
  test('keeps only the permissions we use, once the libraries’ are merged in', async () => {
    const libraries = Object.values(await autolinked())
      .map(({ platforms }) => `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`)
      .filter(file => existsSync(file))
      .map(manifestAt);
    const asked = [manifest, ...libraries].flatMap(each => each['uses-permission'] ?? []);
    const kept = new Set(asked.map(({ name }) => name));
    for (const { name, node } of asked) if (node === 'remove') kept.delete(name);

    expect([...kept].sort()).toEqual(USED);
  });

  test('locks portrait, stays out of backups, and leaves cleartext to debug builds', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
      usesCleartextTraffic: '${usesCleartextTraffic}',
      activity: { screenOrientation: 'portrait', theme: '@style/LaunchTheme' },
    });
  });

  test('declares the app’s languages', () => {
    expect(manifest.application).toMatchObject({ localeConfig: '@xml/locales_config' });
    expect(readXml(`${MAIN}/res/xml/locales_config.xml`)).toMatchObject({
      'locale-config': { locale: LANGUAGES.map(name => ({ name })) },
    });
  });
});

describe('the resources', () => {
  const files = readdirSync(inApp(MAIN, 'res'), { recursive: true, encoding: 'utf8' });
  const xmlFiles = files.filter(file => file.endsWith('.xml')).map(file => `${MAIN}/res/${file}`);

  test.each(xmlFiles)('%s is well formed', file => {
    expect(() => readXml(file)).not.toThrow();
  });

  test('include every picture and XML file that is named', () => {
    const present = files.map(
      file => `@${path.dirname(file).split('-')[0]}/${path.parse(file).name}`,
    );
    const named = [`${MAIN}/AndroidManifest.xml`, ...xmlFiles]
      .flatMap(file => readText(file).match(/@(drawable|mipmap|xml)\/\w+/g) ?? [])
      // AppCompat's own pictures.
      .filter(name => !name.includes('/abc_'));
    expect(present).toEqual(expect.arrayContaining(named));
  });

  test('give an adaptive icon with a monochrome layer', () => {
    const icon = readXml<{ 'adaptive-icon': object }>(`${MAIN}/res/mipmap-anydpi/ic_launcher.xml`);
    expect(Object.keys(icon['adaptive-icon'])).toEqual(['background', 'foreground', 'monochrome']);
  });
});

describe('Gradle', () => {
  test.each(['android/settings.gradle', 'android/build.gradle', 'android/app/build.gradle'])(
    '%s names only paths that exist',
    script => {
      const paths = readText(script).match(/(?<=")\.\.\/[^"]+/g) ?? [];
      expect(paths.length).toBeGreaterThan(0);
      expect(paths.filter(each => !existsSync(inApp(script, '..', each)))).toEqual([]);
    },
  );

  test('signs a release from the environment, never with the debug key', () => {
    expect(gradle).toContain('signingConfig signingConfigs.release');
    expect(gradle).toContain('System.getenv("ANDROID_" + name)');
    expect(gradle).not.toMatch(/signingConfigs\.debug|Password\s*=?\s*["']/);
  });

  test('packs the fonts and the settings', () => {
    expect(gradle).toContain('main.assets.srcDir file("../../assets")');
    expect(gradle).toContain('react-native-config/android/dotenv.gradle');
  });
});

test('the activity starts the registered component, with react-native-screens’ factory', () => {
  const activity = readText(`${MAIN}/java/jp/kochiprint/app/MainActivity.kt`);
  expect(activity).toContain(`= "${readJson<{ name: string }>('app.json').name}"`);
  expect(activity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});
