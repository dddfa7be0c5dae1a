import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';

import { autolinkedLibraries, matches, MOBILE, readProjectFile } from './project';

const MAIN = 'android/app/src/main';

const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
const parseXml = (file: string) => parser.parse(readProjectFile(file), true);
const { manifest } = parseXml(`${MAIN}/AndroidManifest.xml`);
const appGradle = readProjectFile('android/app/build.gradle');

const filesUnder = (folder: string) =>
  readdirSync(path.join(MOBILE, folder), { recursive: true, encoding: 'utf8' }).filter((file) =>
    /\.\w+$/.test(file),
  );
const appSource = filesUnder('App')
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readProjectFile(`App/${file}`))
  .join('\n');

test('the manifest declares each permission that the app asks for', () => {
  const declared = Object.fromEntries(
    manifest['uses-permission'].map(({ name, ...rest }) => [name.replace('android.permission.', ''), rest]),
  );
  expect(declared).toMatchObject({
    INTERNET: {},
    CAMERA: {},
    POST_NOTIFICATIONS: {},
    BLUETOOTH_SCAN: { usesPermissionFlags: 'neverForLocation' },
    BLUETOOTH_CONNECT: {},
    BLUETOOTH: { maxSdkVersion: '30' },
    BLUETOOTH_ADMIN: { maxSdkVersion: '30' },
    ACCESS_FINE_LOCATION: { maxSdkVersion: '30' },
  });
  const asked = matches(appSource, /(?:PERMISSIONS|android\.permission)\.([A-Z_]+)/g);
  expect(Object.keys(declared)).toEqual(expect.arrayContaining(asked));
  expect(manifest['uses-feature'].filter(({ required }) => required !== 'false')).toEqual([]);
});

test("the Bluetooth library's unbounded location permissions are taken out of the merged manifest", () => {
  expect(manifest['uses-permission-sdk-23']).toEqual([
    { name: 'android.permission.ACCESS_COARSE_LOCATION', node: 'remove' },
    { name: 'android.permission.ACCESS_FINE_LOCATION', node: 'remove' },
  ]);
});

test('a release has no cleartext HTTP, no backup of its session and no debug key', () => {
  // React Native's Gradle plugin fills this with true for debug and false for release.
  expect(manifest.application).toMatchObject({
    usesCleartextTraffic: '${usesCleartextTraffic}',
    allowBackup: 'false',
  });
  expect(appGradle).not.toMatch(/signingConfigs\.debug/);
  expect(filesUnder('android').filter((file) => /\.(keystore|jks)$/.test(file))).toEqual([]);
});

test("the manifest's map key comes from the settings that the screens read", () => {
  expect(manifest.application['meta-data']).toEqual({
    name: 'com.google.android.geo.API_KEY',
    value: '${googleMapsApiKey}',
  });
  expect(appGradle).toContain('manifestPlaceholders["googleMapsApiKey"] = buildSettings.googleMapsApiKey');
  expect(JSON.parse(readProjectFile('App/Config/build.json'))).toHaveProperty('googleMapsApiKey');
});

test('each resource parses, and each one that is named exists', () => {
  const files = filesUnder(`${MAIN}/res`);
  const defined = files.flatMap((file) => {
    const { resources } = parseXml(`${MAIN}/res/${file}`);
    if (!resources) return `${/^[a-z]+/.exec(file)[0]}/${path.parse(file).name}`;
    return Object.entries<any>(resources).flatMap(([type, items]) =>
      [items].flat().map(({ name }) => `${type}/${name}`),
    );
  });
  const xml = ['AndroidManifest.xml', ...files.map((file) => `res/${file}`)].map((file) =>
    readProjectFile(`${MAIN}/${file}`),
  );
  const named = [
    // AppCompat brings the `abc_` ones.
    ...matches(xml.join(), /[">]@(\w+\/(?!abc_)\w+)/g),
    ...matches(appSource, /smallIcon: '(\w+)'/g).map((name) => `drawable/${name}`),
  ];
  expect(named).toContain('mipmap/ic_launcher');
  expect(defined).toEqual(expect.arrayContaining(named));
});

test.each(['android/settings.gradle', 'android/app/build.gradle'])('each path in %s exists', (file) => {
  const paths = matches(readProjectFile(file), /"(\.\.[^"]*)"/g);
  expect(paths.length).toBeGreaterThan(4);
  expect(paths.filter((relative) => !existsSync(path.join(MOBILE, file, '..', relative)))).toEqual([]);
});

test('the activity starts the component that the bundle registers', () => {
  const { name, displayName } = JSON.parse(readProjectFile('app.json'));
  const [namespace] = matches(appGradle, /namespace "(.+)"/g);
  const activity = `${namespace}${manifest.application.activity.name}`.replaceAll('.', '/');
  expect(readProjectFile(`${MAIN}/java/${activity}.kt`)).toContain(
    `getMainComponentName(): String = "${name}"`,
  );
  expect(parseXml(`${MAIN}/res/values/strings.xml`).resources.string['#text']).toBe(displayName);
});

test('no linked library needs a newer Android than the app allows', async () => {
  const [appMinimum] = matches(readProjectFile('android/build.gradle'), /minSdkVersion = (\d+)/g);
  const minimums = Object.values(await autolinkedLibraries('android')).flatMap(({ sourceDir }) =>
    readdirSync(sourceDir)
      .filter((file) => /\.gradle|gradle\.properties/.test(file))
      .flatMap((file) =>
        matches(readProjectFile(path.join(sourceDir, file)), /minSdk(?:Version)?['", =]+(\d+)/g),
      ),
  );
  expect(minimums.length).toBeGreaterThan(10);
  expect(Math.max(...minimums.map(Number))).toBeLessThanOrEqual(Number(appMinimum));
});
