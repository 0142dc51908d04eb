import {computeSceneDistance} from '../geometry/distanceField.mjs';
import {
  addVectors,
  clampNumber,
  computeDotProduct,
  normalizeVector,
  translatePoint,
} from '../geometry/vectors.mjs';
import {createCamera, projectPoint} from './camera.mjs';
import {createTileIndex} from './tileIndex.mjs';

// Light colors are linear RGB.
const KEY_COLOR = [0.72, 0.69, 0.64];
const AMBIENT_COLOR = [0.2, 0.215, 0.27];
const FILL_COLOR = [0.25, 0.25, 0.26];
const RIM_COLOR = [0.3, 0.38, 0.58];
const MAX_PENUMBRA_WIDTH = 4;
const MAX_SHADOW_STEP = 10;
const CONTOUR_WIDTH = 0.55;
const OCCLUSION_OFFSETS = [1.5, 4];

/** Returns the visible fraction of the light, from the ray's closest approach to any surface. */
function computeLightVisibility({solids, maxDepth}, origin, direction) {
  const maxRayLength = maxDepth - computeDotProduct(origin, direction);
  let clearance = 1;
  let rayLength = 1.5;
  while (rayLength < maxRayLength && clearance > -1) {
    const distance = computeSceneDistance(
      solids,
      translatePoint(origin, direction, rayLength),
      MAX_SHADOW_STEP,
    );
    const penumbraWidth = Math.min(rayLength * 0.2, MAX_PENUMBRA_WIDTH);
    clearance = Math.min(clearance, distance / penumbraWidth);
    rayLength += Math.max(distance, penumbraWidth * 0.5, 0.5);
  }
  const fraction = clampNumber((clearance + 1) / 2, 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns 1 on an open surface and less in a crease. */
function computeAmbientVisibility({solids}, point, normal) {
  let visibility = 1;
  for (const offset of OCCLUSION_OFFSETS) {
    const distance = computeSceneDistance(solids, translatePoint(point, normal, offset), offset);
    visibility -= 0.36 * clampNumber(1 - distance / offset, 0, 1);
  }
  return visibility;
}

/** Darkens what lies just behind a silhouette, which separates overlapping limbs of one color. */
const computeContourFactor = silhouetteDistance =>
  0.24 + 0.76 * Math.min(silhouetteDistance / CONTOUR_WIDTH, 1) ** 2;

/** Returns shadeSurface(surface) -> linear RGB. The lights follow `camera`. */
export function createShader(solids, camera) {
  const keyLight = createCamera({yaw: camera.yaw + 38, elevation: 52});
  const rimDirection = createCamera({yaw: camera.yaw - 125, elevation: 25}).backward;
  const halfVector = normalizeVector(addVectors(keyLight.backward, camera.backward));
  const getShadowTile = createTileIndex(solids, keyLight, {
    tileSize: 3,
    margin: MAX_PENUMBRA_WIDTH,
  });
  const getOcclusionTile = createTileIndex(solids, camera, {
    tileSize: 3,
    margin: 1.5 * OCCLUSION_OFFSETS.at(-1),
  });

  function computeKeyIntensity(point, normal) {
    const incidence = computeDotProduct(normal, keyLight.backward);
    if (incidence <= 0) {
      return 0;
    }
    const origin = translatePoint(point, normal, 0.6);
    const tile = getShadowTile(...projectPoint(keyLight, origin));
    return incidence * (0.2 + 0.8 * computeLightVisibility(tile, origin, keyLight.backward));
  }

  return function shadeSurface({point, normal, material, silhouetteDistance}) {
    const occlusionTile = getOcclusionTile(...projectPoint(camera, point));
    const visibility = computeAmbientVisibility(occlusionTile, point, normal);
    const facingRatio = Math.max(computeDotProduct(normal, camera.backward), 0);
    const key = computeKeyIntensity(point, normal);
    const ambient = visibility * (0.75 + 0.35 * normal[1]);
    const fill = visibility * facingRatio;
    const rimIncidence = Math.max(computeDotProduct(normal, rimDirection), 0);
    const rim = material.rimLight * visibility * rimIncidence * (1 - facingRatio);
    const highlight =
      material.specular * key * Math.max(computeDotProduct(normal, halfVector), 0) ** 28;
    const contour = computeContourFactor(silhouetteDistance);
    return material.albedo.map((albedo, channel) => {
      const diffuse =
        key * KEY_COLOR[channel] + ambient * AMBIENT_COLOR[channel] + fill * FILL_COLOR[channel];
      return contour * (albedo * diffuse + (0.1 + albedo) * rim * RIM_COLOR[channel] + highlight);
    });
  };
}
