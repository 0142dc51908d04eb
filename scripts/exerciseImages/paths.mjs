// Relative to the repository root, which is the working directory of npm scripts and Jest.
export const CATALOG_PATH = 'src/domain/training/exerciseCatalog.json';
export const SERVER_CATALOG_PATH = 'server/roost/plans/exercise_catalog.json';
export const IMAGE_DIRECTORY = 'src/assets/exercises';
export const IMAGE_INDEX_PATH = `${IMAGE_DIRECTORY}/index.js`;
export const CONTACT_SHEET_DIRECTORY = 'build/exercises';

export const getImageFileName = (id, frameName) => `${id}_${frameName}.png`;

export const getImagePath = (id, frameName) =>
  `${IMAGE_DIRECTORY}/${getImageFileName(id, frameName)}`;
