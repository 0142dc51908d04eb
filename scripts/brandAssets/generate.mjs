import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../lib/processes.mjs';
import {createAndroidResources} from './androidResources.mjs';
import {createContourLines} from './contourLines.mjs';
import {createIosAssets} from './iosAssets.mjs';

async function writeFiles(outputDirectory, contentByPath) {
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const outputPath = path.join(ROOT_DIRECTORY, outputDirectory, relativePath);
    await mkdir(path.dirname(outputPath), {recursive: true});
    await writeFile(outputPath, content);
  }
}

await writeFiles('src/assets', {
  'contourLines.json': `${JSON.stringify(createContourLines(), null, 2)}\n`,
});
await writeFiles('android/app/src/main/res', createAndroidResources());
await writeFiles('ios/Roost/Images.xcassets', await createIosAssets());
