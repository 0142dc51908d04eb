import {computeExtent, listShapes} from '../geometry/shapes.mjs';
import {ARROW_HEAD_LENGTH} from './arrows.mjs';
import {CLOSE_UP_RADIUS} from './closeUp.mjs';

/** About half of the guided workout's picture area on a 3x screen. */
const PIXELS_PER_FRAME = 340_000;
const PADDING = 3;

const mergeRanges = ranges => ({
  min: Math.min(...ranges.map(({min}) => min)),
  max: Math.max(...ranges.map(({max}) => max)),
});

/** Returns the [x, y] ranges, in view coordinates, of everything that `scene` draws. */
function computeSceneRanges({solids, arrows, closeUp}, camera) {
  const circles = arrows
    .flatMap(arrow => Object.values(arrow))
    .map(center => ({center, radius: ARROW_HEAD_LENGTH}));
  if (closeUp) {
    circles.push({center: closeUp.position, radius: CLOSE_UP_RADIUS});
  }
  return [camera.right, camera.up].map((axis, index) =>
    mergeRanges([
      computeExtent(listShapes(solids), axis),
      ...circles.map(({center, radius}) => ({
        min: center[index] - radius,
        max: center[index] + radius,
      })),
    ]),
  );
}

/**
 * Returns one viewport per scene, all with the same size, scale and floor line. Each is centered on
 * its own scene, which crops tighter, unless `isAligned` keeps the scenes in register for stacking.
 */
export function fitViewports(scenes, camera, {isAligned}) {
  const sceneRanges = scenes.map(scene => computeSceneRanges(scene, camera));
  const [sharedXRange, yRange] = [0, 1].map(index =>
    mergeRanges(sceneRanges.map(ranges => ranges[index])),
  );
  const xRanges = sceneRanges.map(([xRange]) => (isAligned ? sharedXRange : xRange));
  const viewWidth = Math.max(...xRanges.map(({min, max}) => max - min)) + 2 * PADDING;
  const viewHeight = yRange.max - yRange.min + 2 * PADDING;
  const scale = Math.sqrt(PIXELS_PER_FRAME / (viewWidth * viewHeight));
  return xRanges.map(({min, max}) => ({
    left: (min + max - viewWidth) / 2,
    top: yRange.max + PADDING,
    width: Math.ceil(viewWidth * scale),
    height: Math.ceil(viewHeight * scale),
    scale,
  }));
}
