import {createTransform} from '../geometry/transforms.mjs';
import {
  computeCrossProduct,
  computeLength,
  normalizeVector,
  orthonormalizeVector,
  subtractVectors,
  translatePoint,
} from '../geometry/vectors.mjs';

/**
 * Solves a two-bone limb from `root` to `target`, with the middle joint bent towards `pole`.
 * Each bone's transform has its origin at the proximal joint, the bone along negative y, and its
 * forward axis on the outside of the bend. `targetError` is the distance by which `end` falls short.
 */
export function solveLimb({root, target, pole, upperLength, lowerLength}) {
  const offset = subtractVectors(target, root);
  const direction = normalizeVector(offset);
  const distance = Math.min(computeLength(offset), upperLength + lowerLength);
  const axialDistance = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const bendDistance = Math.sqrt(Math.max(0, upperLength ** 2 - axialDistance ** 2));
  const bendDirection = orthonormalizeVector(pole, direction);
  const hingeAxis = computeCrossProduct(direction, bendDirection);

  const axialPoint = translatePoint(root, direction, axialDistance);
  const middle = translatePoint(axialPoint, bendDirection, bendDistance);
  const end = translatePoint(root, direction, distance);
  const createBone = (proximalJoint, distalJoint) => {
    const up = subtractVectors(proximalJoint, distalJoint);
    return createTransform(proximalJoint, up, computeCrossProduct(up, hingeAxis));
  };
  return {
    upperBone: createBone(root, middle),
    lowerBone: createBone(middle, end),
    end,
    targetError: computeLength(offset) - distance,
  };
}
