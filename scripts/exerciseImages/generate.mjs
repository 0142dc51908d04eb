// Usage: npm run generate:exercises [-- ID_OR_CATEGORY...]
import {copyFile, readFile, writeFile} from 'node:fs/promises';
import {writeContactSheets} from './contactSheets.mjs';
import {formatImageIndex} from './imageIndex.mjs';
import {
  CATALOG_PATH,
  CONTACT_SHEET_DIRECTORY,
  getImagePath,
  IMAGE_INDEX_PATH,
  SERVER_CATALOG_PATH,
} from './paths.mjs';
import {ILLUSTRATIONS} from './poses/index.mjs';
import {renderIllustration} from './rendering/renderIllustration.mjs';

function selectIds(catalog, filter) {
  const exercises = catalog.filter(({id, category}) => filter === id || filter === category);
  if (exercises.length === 0) {
    throw new Error(`"${filter}" is neither an id nor a category in ${CATALOG_PATH}.`);
  }
  return exercises.map(({id}) => id);
}

async function writeImages(id) {
  if (!ILLUSTRATIONS[id]) {
    throw new Error(`Exercise "${id}" has no entry in scripts/exerciseImages/poses/.`);
  }
  for (const {frameName, png} of await renderIllustration(ILLUSTRATIONS[id])) {
    await writeFile(getImagePath(id, frameName), png);
  }
}

const catalog = JSON.parse(await readFile(CATALOG_PATH, 'utf8'));
const allIds = catalog.map(({id}) => id);
const filters = process.argv.slice(2);
const selectedIds =
  filters.length > 0 ? filters.flatMap(filter => selectIds(catalog, filter)) : allIds;

await copyFile(CATALOG_PATH, SERVER_CATALOG_PATH);
for (const [index, id] of selectedIds.entries()) {
  console.log(`Rendering ${id} (${index + 1}/${selectedIds.length})`);
  await writeImages(id);
}
await writeContactSheets(selectedIds);
await writeFile(IMAGE_INDEX_PATH, await formatImageIndex(allIds));
console.log(`Contact sheets are in ${CONTACT_SHEET_DIRECTORY}/.`);
