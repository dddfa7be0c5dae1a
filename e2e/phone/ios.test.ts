import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import { expect, test } from 'vitest';
import xcode from 'xcode';

import { LANGUAGES } from '@beehive/core/languages';

import { autolinkedLibraries, matches, MOBILE, NODE_MODULES, readProjectFile } from './project';

const APP = 'ios/BeehiveScale';

const info: any = parsePlist(readProjectFile(`${APP}/Info.plist`));
const appDelegate = readProjectFile(`${APP}/AppDelegate.swift`);
const projectText = readProjectFile(`${APP}.xcodeproj/project.pbxproj`);
const { objects } = xcode.project(path.join(MOBILE, `${APP}.xcodeproj/project.pbxproj`)).parseSync()
  .hash.project;

const all = (type: string) => Object.values<any>(objects[type]).filter((object) => object.isa);
const unquote = (text: string) => text.replace(/^"|"$/g, '');
const pathsIn = (phase: string) =>
  all(phase)[0].files.map(({ value }) =>
    unquote(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path),
  );

test('the Xcode project refers only to objects and files that exist', () => {
  const defined = Object.values<any>(objects).flatMap(Object.keys);
  expect(defined).toEqual(expect.arrayContaining(matches(projectText, /\b([\dA-F]{24})\b/g)));

  const files = [...pathsIn('PBXSourcesBuildPhase'), ...pathsIn('PBXResourcesBuildPhase')];
  expect(files).toContain('BeehiveScale/PrivacyInfo.xcprivacy');
  expect(files.filter((file) => !existsSync(path.join(MOBILE, 'ios', file)))).toEqual([]);
  expect(existsSync(path.join(MOBILE, matches(projectText, /ENTRY_FILE=([\w.]+)/g)[0]))).toBe(true);
  expect(XMLValidator.validate(readProjectFile(`${APP}/LaunchScreen.storyboard`))).toBe(true);
  expect(parsePlist(readProjectFile(`${APP}/PrivacyInfo.xcprivacy`))).toMatchObject({
    NSPrivacyTracking: false,
  });
});

test('the file library is built without the call that the privacy manifest gives no reason for', () => {
  const podspec = path.join(NODE_MODULES, 'react-native-file-access/ReactNativeFileAccess.podspec');
  const [flag] = matches(readProjectFile(podspec), /defined\?\((\$\w+Privacy\w+)\)/g);
  expect(readProjectFile('ios/Podfile')).toContain(`\n${flag} = true\n`);
});

test('each font is registered and copied into the app', () => {
  const fontsIn = (folder: string) => readdirSync(folder).filter((file) => file.endsWith('.ttf'));
  const own = fontsIn(path.join(MOBILE, 'App/Assets/Fonts'));
  // The icon library's pod copies its own.
  const icons = fontsIn(path.join(NODE_MODULES, '@react-native-vector-icons/material-design-icons/fonts'));
  expect(info.UIAppFonts.toSorted()).toEqual([...own, ...icons].sort());
  expect(pathsIn('PBXResourcesBuildPhase').map((file) => path.basename(file))).toEqual(
    expect.arrayContaining(own),
  );
});

test.each([
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
])('%s is there in every language of the app', (key) => {
  const { localizations } = JSON.parse(readProjectFile(`${APP}/InfoPlist.xcstrings`)).strings[key];
  expect(localizations.en.stringUnit.value).toBe(info[key]);
  expect(Object.keys(localizations).sort()).toEqual(info.CFBundleLocalizations.toSorted());
  expect(info.CFBundleLocalizations.map((tag) => tag.split('-')[0]).sort()).toEqual(LANGUAGES.toSorted());
});

test('the background check is permitted and registered', () => {
  expect(info.UIBackgroundModes).toEqual(['fetch']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch']);
  expect(appDelegate).toContain('TSBackgroundFetch.sharedInstance().didFinishLaunching()');
});

test('the app has a scene, and starts the component that the bundle registers', () => {
  const { name, displayName } = JSON.parse(readProjectFile('app.json'));
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(appDelegate).toContain(`class ${scene.UISceneDelegateClassName.split('.')[1]}:`);
  expect(appDelegate).toContain(`withModuleName: "${name}"`);
  expect(info.CFBundleDisplayName).toBe(displayName);
});

test('a release allows no cleartext HTTP', () => {
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test("its id and version are Android's", () => {
  const settings = all('XCBuildConfiguration').map(({ buildSettings }) => buildSettings);
  const [id] = matches(readProjectFile('android/app/build.gradle'), /applicationId (".+")/g);
  const identity = {
    PRODUCT_BUNDLE_IDENTIFIER: id,
    MARKETING_VERSION: JSON.parse(readProjectFile('package.json')).version,
  };
  expect(settings.filter((setting) => setting.PRODUCT_NAME)).toMatchObject([identity, identity]);
});

test('the icon is 1024 pixels square and opaque, as the App Store asks', () => {
  const folder = `${APP}/Images.xcassets/AppIcon.appiconset`;
  const [{ filename }] = JSON.parse(readProjectFile(`${folder}/Contents.json`)).images;
  const png = readFileSync(path.join(MOBILE, folder, filename));
  const RGB_WITHOUT_ALPHA = 2;
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, RGB_WITHOUT_ALPHA]);
});

test('no linked library needs a newer iOS than the app allows', async () => {
  const libraries = await autolinkedLibraries('ios');
  expect(libraries).not.toHaveProperty(['react-native-vision-camera-barcode-scanner']);

  const pattern = /(?::ios(?: =>|,)|ios\.deployment_target =) ['"]?([\d.]+)/g;
  const minimums = Object.values(libraries).flatMap(({ podspecPath }) =>
    matches(readProjectFile(podspecPath), pattern),
  );
  const targets = matches(projectText, /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g);
  expect(minimums.length).toBeGreaterThan(10);
  expect(Math.max(...minimums.map(parseFloat))).toBeLessThanOrEqual(Math.min(...targets.map(parseFloat)));
});
