import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { autolinkedLibraries, NODE_MODULES, reactNative, runInProject, scratchFolder } from './project';

const HERMESC_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const HERMESC = path.join(NODE_MODULES, 'hermes-compiler/hermesc', HERMESC_FOLDER, 'hermesc');
const NOT_FOR_PHONES =
  /simulator\/src\/|mobile\/App\/.*\.(demo|web)\.|node_modules\/react-(native-web|dom)\//;

function packagesWithNativeCode(sources: string[]) {
  const folders = new Set(
    sources.flatMap((source) => /.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []),
  );
  return [...folders]
    .filter((folder) => readdirSync(folder).some((file) => file.endsWith('.podspec')))
    .map((folder) => folder.replace(/.*node_modules\//, ''))
    .filter((name) => name !== 'react-native');
}

describe.each(['ios', 'android'])('%s', { timeout: 600_000 }, (platform) => {
  test('the release bundle builds, compiles for Hermes and holds only what a phone can run', async () => {
    const bundle = path.join(scratchFolder(), 'app.js');
    await reactNative(
      ...[
        'bundle',
        '--platform',
        platform,
        '--dev',
        'false',
        '--minify',
        'false',
        '--entry-file',
        'index.ts',
      ],
      ...[
        '--bundle-output',
        bundle,
        '--sourcemap-output',
        `${bundle}.map`,
        '--assets-dest',
        path.dirname(bundle),
      ],
    );
    await runInProject(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
    expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(1_000_000);

    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    expect(sources).toContainEqual(expect.stringMatching(/core\/src\/bluetooth\//));
    expect(sources.filter((source) => NOT_FOR_PHONES.test(source))).toEqual([]);

    const native = packagesWithNativeCode(sources);
    expect(native).toContain('react-native-ble-plx');
    expect(Object.keys(await autolinkedLibraries(platform))).toEqual(expect.arrayContaining(native));
  });

  test("codegen accepts each linked library's specs", async () => {
    const output = scratchFolder();
    const script = path.join(NODE_MODULES, 'react-native/scripts/generate-codegen-artifacts.js');
    await runInProject(process.execPath, [
      script,
      '--path',
      '.',
      '--targetPlatform',
      platform,
      '--outputPath',
      output,
    ]);

    const generated = readdirSync(output, { recursive: true }).join('\n');
    const specs = Object.values(await autolinkedLibraries(platform))
      .map(({ root }) => JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8')).codegenConfig)
      .filter((config) => config && !config.includesGeneratedCode);
    expect(specs.length).toBeGreaterThan(10);
    expect(specs.map(({ name }) => name).filter((name) => !generated.includes(name))).toEqual([]);
  });
});
