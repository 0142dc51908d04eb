import {computeShapeDistance} from '../geometry/distanceField.mjs';
import {computeExtent} from '../geometry/shapes.mjs';
import {unprojectPoint} from './camera.mjs';

const MAX_COLUMN_COUNT = 4096;
const MIN_STEP = 0.5;

const isInRange = ({min, max}, value, margin) => value > min - margin && value < max + margin;

/**
 * Returns getTile(x, y) for view coordinates of `camera`. A tile holds only the shapes within
 * `margin` of its rays, and their depth range, so a ray tests a few shapes instead of all.
 */
export function createTileIndex(solids, camera, {tileSize, margin}) {
  const boundsBySolid = solids.map(solid =>
    solid.shapes.map(shape => ({
      shape,
      xRange: computeExtent([shape], camera.right),
      yRange: computeExtent([shape], camera.up),
      depthRange: computeExtent([shape], camera.backward),
    })),
  );

  /** Returns the depth at which the ray through (x, y) comes within `radius` of a shape, or null. */
  function findEntryDepth({shape, xRange, yRange, depthRange}, x, y, radius) {
    if (!isInRange(xRange, x, radius) || !isInRange(yRange, y, radius)) {
      return null;
    }
    let depth = depthRange.max + radius;
    while (depth > depthRange.min - radius) {
      const gap = computeShapeDistance(shape, unprojectPoint(camera, x, y, depth)) - radius;
      if (gap < 0) {
        return depth + MIN_STEP;
      }
      depth -= Math.max(gap, MIN_STEP);
    }
    return null;
  }

  function createTile(x, y) {
    const tile = {solids: [], minDepth: Infinity, maxDepth: -Infinity};
    solids.forEach((solid, index) => {
      const radius = margin + solid.maxBlendRadius + tileSize * Math.SQRT1_2;
      const shapes = [];
      for (const bounds of boundsBySolid[index]) {
        const entryDepth = findEntryDepth(bounds, x, y, radius);
        if (entryDepth !== null) {
          shapes.push(bounds.shape);
          tile.minDepth = Math.min(tile.minDepth, bounds.depthRange.min);
          tile.maxDepth = Math.max(tile.maxDepth, entryDepth);
        }
      }
      if (shapes.length > 0) {
        const {material, clipPlane, maxBlendRadius} = solid;
        tile.solids.push({material, shapes, clipPlane, maxBlendRadius});
      }
    });
    return tile;
  }

  const tiles = new Map();
  return function getTile(x, y) {
    const column = Math.round(x / tileSize);
    const row = Math.round(y / tileSize);
    const key = row * MAX_COLUMN_COUNT + column;
    if (!tiles.has(key)) {
      tiles.set(key, createTile(column * tileSize, row * tileSize));
    }
    return tiles.get(key);
  };
}
