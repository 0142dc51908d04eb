import {createFloorDisc, createMat} from '../equipment/floor.mjs';
import {computeExtent, listShapes} from '../geometry/shapes.mjs';
import {createScene, FRAME_NAMES} from '../scene.mjs';
import {ARROW_HEAD_LENGTH, drawArrow} from './arrows.mjs';
import {createCamera} from './camera.mjs';
import {CLOSE_UP_RADIUS, drawCloseUp} from './closeUp.mjs';
import {rasterizeScene} from './rasterizer.mjs';

/** Half of the guided workout's picture area on a 3x screen. */
const PIXELS_PER_FRAME = 340_000;
const PADDING = 3;
const STANDING_VIEW = {yaw: 30, elevation: 10};
const MAT_VIEW = {yaw: 16, elevation: 14};

/** Returns the smallest viewport that holds both frames, so they share scale and floor line. */
function fitViewport({shapes, arrows, closeUp}, camera) {
  const circles = arrows
    .flatMap(arrow => Object.values(arrow))
    .map(center => ({center, radius: ARROW_HEAD_LENGTH}));
  if (closeUp) {
    circles.push({center: closeUp.position, radius: CLOSE_UP_RADIUS});
  }
  const [[left, right], [bottom, top]] = [camera.right, camera.up].map((axis, index) => {
    const {min, max} = computeExtent(shapes, axis);
    return [
      Math.min(min, ...circles.map(({center, radius}) => center[index] - radius)) - PADDING,
      Math.max(max, ...circles.map(({center, radius}) => center[index] + radius)) + PADDING,
    ];
  });
  const scale = Math.sqrt(PIXELS_PER_FRAME / ((right - left) * (top - bottom)));
  const width = Math.ceil((right - left) * scale);
  const height = Math.ceil((top - bottom) * scale);
  return {left, top, width, height, scale};
}

const createOverlay = (markup, {left, top, width, height, scale}) =>
  Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <g transform="scale(${scale},${-scale}) translate(${-left},${-top})">${markup}</g>
    </svg>`);

/** Returns [{frameName, png}] for the start and end frames. */
export function renderIllustration(illustration) {
  const {hasMat, closeUp, view} = illustration;
  const camera = createCamera({...(hasMat ? MAT_VIEW : STANDING_VIEW), ...view});
  const scenes = FRAME_NAMES.map(frameName => createScene(illustration, frameName));
  const shapes = scenes.flatMap(scene => listShapes(scene.solids));
  const arrows = scenes.flatMap(scene => scene.arrows);
  const floor = hasMat ? createMat(shapes) : createFloorDisc(shapes);
  const viewport = fitViewport({shapes: [...shapes, ...floor.shapes], arrows, closeUp}, camera);

  return Promise.all(
    scenes.map(async (scene, index) => {
      const solids = [...scene.solids, floor];
      const closeUpMarkup = closeUp
        ? await drawCloseUp(closeUp, {solids, camera, scale: viewport.scale})
        : '';
      const overlay = createOverlay(closeUpMarkup + scene.arrows.map(drawArrow).join(''), viewport);
      const png = await rasterizeScene(solids, camera, viewport)
        .composite([{input: overlay}])
        .png({palette: true, dither: 0.5, compressionLevel: 9})
        .toBuffer();
      return {frameName: FRAME_NAMES[index], png};
    }),
  );
}
