// Writes the server's OpenAPI document and the files derived from it.
// With --check, writes nothing and fails if any of them is out of date.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import generateTypes, {astToString, COMMENT_HEADER} from 'openapi-typescript';

import {extractFieldBounds} from './lib/fieldBounds.mjs';
import {
  exitWithMessage,
  getPythonPath,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './lib/processes.mjs';

const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});

const openApiText = execFileSync(getPythonPath(), ['-m', 'roost.cli', 'openapi'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
});
const types = await generateTypes(openApiText, {defaultNonNullable: false});
const fieldBounds = extractFieldBounds(JSON.parse(openApiText));

const contentByPath = {
  'server/openapi.json': openApiText,
  'src/data/api/schema.d.ts': COMMENT_HEADER + astToString(types),
  'src/domain/fieldBounds.json': `${JSON.stringify(fieldBounds, null, 2)}\n`,
};

for (const [relativePath, content] of Object.entries(contentByPath)) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!options.check) {
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, content);
  } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
    exitWithMessage(`${relativePath} is out of date. Run: npm run generate:api`);
  }
}
