import {readdirSync, readFileSync} from 'node:fs';
import sharp from 'sharp';
import catalog from '../../src/domain/training/exerciseCatalog.json';
import {formatImageIndex} from './imageIndex.mjs';
import {getImagePath, IMAGE_DIRECTORY, IMAGE_INDEX_PATH, SERVER_CATALOG_PATH} from './paths.mjs';

const ids = catalog.map(({id}) => id);

async function readImageSize(id, frameName) {
  const {width, height} = await sharp(getImagePath(id, frameName)).metadata();
  return {id, width, height};
}

const readImageSizes = frameName => Promise.all(ids.map(id => readImageSize(id, frameName)));

describe('the output of `npm run generate:exercises`', () => {
  it('gives the server the same catalog as the app', () => {
    expect(JSON.parse(readFileSync(SERVER_CATALOG_PATH, 'utf8'))).toEqual(catalog);
  });

  it('has a start and an end image for each exercise, and no other image', () => {
    const fileNames = readdirSync(IMAGE_DIRECTORY).filter(name => name.endsWith('.png'));
    const expectedFileNames = ids.flatMap(id => [`${id}_start.png`, `${id}_end.png`]);

    expect(fileNames.sort()).toEqual(expectedFileNames.sort());
  });

  it('has the same size for both images of an exercise', async () => {
    expect(await readImageSizes('end')).toEqual(await readImageSizes('start'));
  });

  it('indexes each exercise with the current aspect ratio of its images', async () => {
    expect(readFileSync(IMAGE_INDEX_PATH, 'utf8')).toBe(await formatImageIndex(ids));
  });
});
