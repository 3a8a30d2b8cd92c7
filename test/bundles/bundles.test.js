// Everything that can be checked of the phone build without an SDK, and what its entry points ship.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import difference from 'lodash-es/difference.js';
import once from 'lodash-es/once.js';
import { listUnshippedPaths, toProjectPath } from '../support/shippedPaths.js';

const OUTPUT_DIRECTORY = resolve('build/bundles');
const SHARED_TRANSFORM_DIRECTORY = `${OUTPUT_DIRECTORY}/transforms`;
const PLATFORMS = ['android', 'ios'];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${{ darwin: 'osx', linux: 'linux64', win32: 'win64' }[process.platform]}-bin/hermesc`;

const runCommand = (command, args) =>
  promisify(execFile)(command, args, {
    maxBuffer: Infinity,
    env: { ...process.env, SHARED_TRANSFORM_DIRECTORY },
  });

// A larger young generation cuts the garbage collection that Babel causes.
const runReactNative = (...args) =>
  runCommand(process.execPath, [
    '--max-semi-space-size=128',
    'node_modules/react-native/cli.js',
    ...args,
  ]);

const readCliConfig = once(() => runReactNative('config'));
const readJson = async path => JSON.parse(await readFile(path, 'utf8'));
const filterPaths = (paths, pattern) =>
  paths.filter(path => pattern.test(path));

/** Uses the options of a Hermes release build. Resolves to the bundle's path and its source files. */
const bundleEntry = async (entryFile, platform) => {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}-${entryFile.replace('/', '-')}`;
  await runReactNative(
    'bundle',
    '--config=test/bundles/metro.config.cjs',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  const { sources } = await readJson(`${bundlePath}.map`);
  return { bundlePath, sources: sources.map(toProjectPath) };
};

const listNativePackages = async () => {
  const { dependencies } = await readJson('package.json');
  const names = [];
  for (const name of difference(Object.keys(dependencies), ['react-native'])) {
    const filenames = await readdir(`node_modules/${name}`);
    if (filenames.some(filename => filename.endsWith('.podspec'))) {
      names.push(name);
    }
  }
  return names;
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(SHARED_TRANSFORM_DIRECTORY, { recursive: true });

// The platforms run in turn, so that the second reuses the first one's transforms.
describe('phone bundles', () => {
  for (const platform of PLATFORMS) {
    test(platform, async t => {
      const { bundlePath, sources } = await bundleEntry('index.js', platform);

      await t.test('index.js ships nothing from dev/ or test/', () => {
        assert.ok(sources.includes('App.js'));
        assert.deepEqual(listUnshippedPaths(sources), []);
      });

      await t.test('index.js ships no server, browser or notifee code', () => {
        assert.deepEqual(
          filterPaths(
            sources,
            /^(server|web|node_modules\/(@notifee|react-native-web|react-dom))\//,
          ),
          [],
        );
      });

      await t.test('hermesc compiles the bundle', async () => {
        // Optimization takes ten times as long and reports no further source errors.
        const bytecodePath = `${bundlePath}.hbc`;
        await runCommand(HERMESC_PATH, [
          '-O0',
          '-w',
          '-emit-binary',
          '-out',
          bytecodePath,
          bundlePath,
        ]);
        assert.ok((await stat(bytecodePath)).size > 0);
      });

      await t.test(
        'dev/index.js adds the gateway and nothing else',
        async () => {
          const devBundle = await bundleEntry('dev/index.js', platform);
          const addedSources = difference(devBundle.sources, sources);
          assert.deepEqual(
            filterPaths(
              addedSources,
              /^(?!node_modules\/(@notifee|@babel\/runtime|lodash-es)\/)/,
            ),
            ['dev/index.js', 'dev/notifeeGateway.js'],
          );
        },
      );

      await t.test('every native package is autolinked', async () => {
        const { stdout } = await readCliConfig();
        const linkedNames = Object.values(JSON.parse(stdout).dependencies)
          .filter(dependency => dependency.platforms[platform])
          .map(dependency => dependency.name);
        assert.deepEqual(
          new Set(linkedNames),
          new Set(await listNativePackages()),
        );
      });

      await t.test('codegen accepts every native module', async () => {
        const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
        await runReactNative(
          'codegen',
          `--platform=${platform}`,
          `--outputPath=${outputPath}`,
        );
        const paths = await readdir(outputPath, { recursive: true });
        assert.notDeepEqual(filterPaths(paths, /rnscreens/), []);
      });
    });
  }
});
