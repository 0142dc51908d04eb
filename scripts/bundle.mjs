// Builds the release bundle of each platform, checks its sources and compiles it to Hermes bytecode.
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import nativeConfig from '../react-native.config.js';
import {exitWithMessage, ROOT_DIRECTORY, runCommand} from './lib/processes.mjs';

const MAX_BYTECODE_SIZE_MB = 7;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Lists dev code, and libraries whose native module is not linked on `platform`. */
function listForbiddenSources(sourceMapPath, platform) {
  const unlinkedDirectories = Object.entries(nativeConfig.dependencies)
    .filter(([, {platforms}]) => platforms[platform] === null)
    .map(([name]) => `node_modules/${name}/`);
  const directories = ['dev/', 'test/', 'e2e/', ...unlinkedDirectories];
  return JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => directories.some(directory => source.startsWith(directory)));
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of ['ios', 'android']) {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform);
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${outputPath}.jsbundle`,
    `--sourcemap-output=${outputPath}.map`,
    `--assets-dest=${outputPath}`,
  ]);
  const forbiddenSources = listForbiddenSources(`${outputPath}.map`, platform);
  if (forbiddenSources.length > 0) {
    exitWithMessage(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}`);
  }
  // The flags of the React Native Gradle plugin's release build.
  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${outputPath}.hbc`,
    `${outputPath}.jsbundle`,
  ]);
  const sizeMb = statSync(`${outputPath}.hbc`).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb >= MAX_BYTECODE_SIZE_MB) {
    exitWithMessage(`The ${platform} bytecode must be under ${MAX_BYTECODE_SIZE_MB} MB`);
  }
}
