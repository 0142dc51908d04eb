import {mkdir, rm} from 'node:fs/promises';
import sharp from 'sharp';
import {COLORS} from './palette.mjs';
import {CONTACT_SHEET_DIRECTORY, getImagePath} from './paths.mjs';
import {FRAME_NAMES} from './scene.mjs';

const COLUMN_COUNT = 3;
const CELLS_PER_SHEET = 9;
const CELL = {width: 640, height: 500, padding: 16, captionHeight: 32};
const MIN_STACKED_ASPECT_RATIO = 1.3;

const createCaption = text =>
  Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="400" height="${CELL.captionHeight}">
      <text y="22" font-family="sans-serif" font-size="20" fill="${COLORS.caption}">${text}</text>
    </svg>`);

async function createCellLayers(id, cellIndex) {
  const left = (cellIndex % COLUMN_COUNT) * CELL.width + CELL.padding;
  const top = Math.floor(cellIndex / COLUMN_COUNT) * CELL.height;
  const metadata = await sharp(getImagePath(id, 'start')).metadata();
  const isStacked = metadata.width / metadata.height >= MIN_STACKED_ASPECT_RATIO;
  const width = (CELL.width - 2 * CELL.padding) / (isStacked ? 1 : 2);
  const height = (CELL.height - CELL.captionHeight) / (isStacked ? 2 : 1);
  const frameLayers = FRAME_NAMES.map(async (frameName, frameIndex) => ({
    input: await sharp(getImagePath(id, frameName))
      .resize(width, height, {fit: 'contain', background: COLORS.background})
      .png({palette: false})
      .toBuffer(),
    left: left + (isStacked ? 0 : frameIndex * width),
    top: top + CELL.captionHeight + (isStacked ? frameIndex * height : 0),
  }));
  return [{input: createCaption(id), left, top}, ...(await Promise.all(frameLayers))];
}

/** Replaces the contact sheets with ones that show both frames of each of `ids`. */
export async function writeContactSheets(ids) {
  await rm(CONTACT_SHEET_DIRECTORY, {recursive: true, force: true});
  await mkdir(CONTACT_SHEET_DIRECTORY, {recursive: true});
  for (let sheetIndex = 0; sheetIndex * CELLS_PER_SHEET < ids.length; sheetIndex++) {
    const sheetIds = ids.slice(sheetIndex * CELLS_PER_SHEET, (sheetIndex + 1) * CELLS_PER_SHEET);
    const layers = await Promise.all(sheetIds.map(createCellLayers));
    const width = COLUMN_COUNT * CELL.width;
    const height = Math.ceil(sheetIds.length / COLUMN_COUNT) * CELL.height;
    await sharp({create: {width, height, channels: 3, background: COLORS.background}})
      .composite(layers.flat())
      .toFile(`${CONTACT_SHEET_DIRECTORY}/sheet_${sheetIndex + 1}.png`);
  }
}
