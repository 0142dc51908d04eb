// Runs the steps of a native build that need no SDK: autolinking and codegen.
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {exitWithMessage, readCommandOutput, ROOT_DIRECTORY} from './lib/processes.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/codegen');

function hasNativeCode(packageName, platform) {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);
  if (packageName === 'react-native' || !existsSync(directory)) {
    return false;
  }
  return platform === 'ios'
    ? readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
    : existsSync(path.join(directory, 'android/src/main'));
}

/** Autolinking skips a native package that a library needs unless package.json lists it too. */
function listLinkingErrors(libraries, platform) {
  const linkedNames = libraries.map(({name}) => name);
  return libraries.flatMap(({name, root}) => {
    const manifest = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
    return Object.keys({...manifest.dependencies, ...manifest.peerDependencies})
      .filter(
        dependency => !linkedNames.includes(dependency) && hasNativeCode(dependency, platform),
      )
      .map(dependency => `${name} requires ${dependency}, which is not autolinked on ${platform}`);
  });
}

const {dependencies} = JSON.parse(readCommandOutput('react-native', ['config']));
for (const platform of ['ios', 'android']) {
  const libraries = Object.values(dependencies).filter(({platforms}) => platforms[platform]);
  const errors = listLinkingErrors(libraries, platform);
  if (errors.length > 0) {
    exitWithMessage(errors.join('\n'));
  }
  console.log(`${platform}: ${libraries.length} libraries autolinked`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
readCommandOutput('react-native', [
  'codegen',
  '--platform=all',
  `--outputPath=${OUTPUT_DIRECTORY}`,
]);
console.log('Codegen succeeded for both platforms: build/codegen');
