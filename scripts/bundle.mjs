// Builds the release bundle of each platform, compiles it to Hermes bytecode and checks its sources.
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {exitWithMessage, ROOT_DIRECTORY, runCommand} from './lib/processes.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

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
  ]);
  const devSources = JSON.parse(readFileSync(`${outputPath}.map`, 'utf8'))
    .sources.map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => /^(dev|test|e2e)\//.test(source));
  if (devSources.length > 0) {
    exitWithMessage(`The ${platform} release bundle contains ${devSources.join(', ')}`);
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
  console.log(
    `${platform}: ${(statSync(`${outputPath}.hbc`).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
