import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../lib/processes.mjs';
import {createContourLines} from './contourLines.mjs';

await writeFile(
  path.join(ROOT_DIRECTORY, 'src/assets/contourLines.json'),
  `${JSON.stringify(createContourLines(), null, 2)}\n`,
);
