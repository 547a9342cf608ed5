import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, PBXVariantGroup, XcodeProject } from '@bacons/xcode';
import { parse } from '@bacons/xcode/json';
import { LANGUAGES } from '@kochi/domain';
import { openSync } from 'fontkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { inApp, readJson, readPlist, readText } from './support/files';

interface Info extends Record<string, unknown> {
  NSCameraUsageDescription: string;
  NSLocationWhenInUseUsageDescription: string;
  NSLocationTemporaryUsageDescriptionDictionary: Record<string, string>;
  UIAppFonts: string[];
  UILaunchScreen: { UIColorName: string; UIImageName: string };
}

const ASSETS = 'ios/Kochi/Images.xcassets';
const info = readPlist<Info>('ios/Kochi/Info.plist');

describe('the Xcode project', () => {
  const project = XcodeProject.open(inApp('ios/Kochi.xcodeproj/project.pbxproj')).rootObject;
  const target = project.getMainAppTarget('ios');
  if (!target) throw new Error('The Xcode project has no app target.');

  test('compiles and copies every file of the app', () => {
    const built = [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
      .flatMap(phase => phase.props.files.map(file => file.props.fileRef))
      .flatMap(file => (PBXVariantGroup.is(file) ? file.props.children : [file]))
      .filter(file => PBXFileReference.is(file))
      .map(file => file.props.path);
    const own = readdirSync(inApp('ios/Kochi'))
      .filter(name => !['Info.plist', 'BridgingHeader.h', '.DS_Store'].includes(name))
      .map(name => `Kochi/${name}${name.endsWith('.lproj') ? '/InfoPlist.strings' : ''}`);

    expect(built.sort()).toEqual(['../assets/fonts', ...own].sort());
  });

  test('is for iPhones, signed by the team that the environment names', () => {
    const configurations = target.props.buildConfigurationList.props.buildConfigurations;
    const settings = {
      DEVELOPMENT_TEAM: '$(APPLE_TEAM_ID)',
      SWIFT_OBJC_BRIDGING_HEADER: 'Kochi/BridgingHeader.h',
      TARGETED_DEVICE_FAMILY: 1,
    };
    expect(configurations.map(each => each.props.buildSettings)).toMatchObject([
      settings,
      settings,
    ]);
  });

  test('declares the app’s languages', () => {
    expect(project.props.knownRegions).toEqual([...LANGUAGES, 'Base']);
    expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
  });
});

describe('permissions', () => {
  const reasons = {
    NSCameraUsageDescription: info.NSCameraUsageDescription,
    NSLocationWhenInUseUsageDescription: info.NSLocationWhenInUseUsageDescription,
    ...info.NSLocationTemporaryUsageDescriptionDictionary,
  };
  // A .strings file is the inside of a dictionary in the project file's syntax.
  const reasonsIn = (language: string): object =>
    parse(`{${readText(`ios/Kochi/${language}.lproj/InfoPlist.strings`)}}`);

  test('are the camera and location while in use, and no others', () => {
    expect(Object.keys(info).filter(key => key.includes('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocationTemporaryUsageDescriptionDictionary',
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(readText('ios/Podfile')).toContain(
      'setup_permissions(%w[Camera LocationAccuracy LocationWhenInUse])',
    );
  });

  test('give their reasons in English and Japanese', () => {
    const inJapanese = expect.stringMatching(/\p{Script=Hiragana}/u);
    expect(reasonsIn('en')).toEqual(reasons);
    expect(reasonsIn('ja')).toEqual(
      Object.fromEntries(Object.keys(reasons).map(key => [key, inJapanese])),
    );
  });
});

test('the app is portrait only, and refuses cleartext beyond the local network', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('a scene delegate starts the registered component', () => {
  expect(info).toHaveProperty(
    'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  const { name } = readJson<{ name: string }>('app.json');
  expect(readText('ios/Kochi/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test('every font is listed, and named so that both platforms find it by one name', () => {
  const fonts = readdirSync(inApp('assets/fonts')).filter(file => file.endsWith('.ttf'));
  expect(info.UIAppFonts).toEqual(['Ionicons.ttf', ...fonts.map(file => `fonts/${file}`)]);
  for (const file of fonts) {
    expect(openSync(inApp('assets/fonts', file))).toHaveProperty(
      'postscriptName',
      path.parse(file).name,
    );
  }
});

test('the icon is as the App Store wants it, and the launch screen has its parts', async () => {
  const icon = await sharp(inApp(ASSETS, 'AppIcon.appiconset/icon.png')).metadata();
  expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });

  const { UIColorName, UIImageName } = info.UILaunchScreen;
  expect(existsSync(inApp(ASSETS, `${UIImageName}.imageset/mark@3x.png`))).toBe(true);
  expect(readJson(`${ASSETS}/${UIColorName}.colorset/Contents.json`)).toHaveProperty(
    'colors.1.appearances.0.value',
    'dark',
  );
});

test('the privacy manifest declares what is collected, and no tracking', () => {
  const privacy = readPlist<{ NSPrivacyTracking: boolean; NSPrivacyCollectedDataTypes: object[] }>(
    'ios/Kochi/PrivacyInfo.xcprivacy',
  );
  const collected = [
    'EmailAddress',
    'UserID',
    'PreciseLocation',
    'PhotosorVideos',
    'OtherUserContent',
    'ProductInteraction',
    'CrashData',
  ];
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: collected.map(kind => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
      NSPrivacyCollectedDataTypeTracking: false,
    })),
  });
});
