import {computeSceneDistance, computeSolidDistance} from '../geometry/distanceField.mjs';
import {translatePoint} from '../geometry/vectors.mjs';
import {unprojectPoint} from './camera.mjs';
import {createTileIndex} from './tileIndex.mjs';

const HIT_TOLERANCE = 0.03;
const GRADIENT_STEP = 0.02;
const MAX_STEP = 6;
const ORIGIN = [0, 0, 0];

function describeSurface(solids, point, silhouetteDistance) {
  const distances = solids.map(candidate => computeSolidDistance(candidate, point, MAX_STEP));
  const distance = Math.min(...distances);
  const solid = solids[distances.indexOf(distance)];
  const sampleDistance = samplePoint => computeSolidDistance(solid, samplePoint, MAX_STEP);
  const [x, y, z] = point;
  const gradient = [
    sampleDistance([x + GRADIENT_STEP, y, z]) - distance,
    sampleDistance([x, y + GRADIENT_STEP, z]) - distance,
    sampleDistance([x, y, z + GRADIENT_STEP]) - distance,
  ];
  const normal = translatePoint(ORIGIN, gradient, 1 / Math.hypot(...gradient));
  return {point, normal, material: solid.material, silhouetteDistance};
}

/**
 * Returns castRay(x, y) -> {point, normal, material, silhouetteDistance} of the nearest surface, or
 * null. `silhouetteDistance` is the ray's closest approach to a surface that it passed on the way.
 */
export function createRayCaster(solids, camera) {
  const getTile = createTileIndex(solids, camera, {tileSize: 2, margin: 0.5});

  return function castRay(x, y) {
    const tile = getTile(x, y);
    let depth = tile.maxDepth;
    let previousDistance = Infinity;
    let silhouetteDistance = Infinity;
    while (depth > tile.minDepth) {
      const point = unprojectPoint(camera, x, y, depth);
      const distance = computeSceneDistance(tile.solids, point, MAX_STEP);
      if (distance < HIT_TOLERANCE) {
        return describeSurface(tile.solids, point, silhouetteDistance);
      }
      if (distance > previousDistance) {
        silhouetteDistance = Math.min(silhouetteDistance, previousDistance);
      }
      previousDistance = distance;
      depth -= distance;
    }
    return null;
  };
}
