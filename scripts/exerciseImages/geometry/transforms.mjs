// A transform is a local coordinate system: an origin and the unit axes forward, up and right.
import {
  addVectors,
  computeCrossProduct,
  normalizeVector,
  orthonormalizeVector,
  scaleVector,
  toRadians,
  translatePoint,
} from './vectors.mjs';

/** Returns a transform with the given up axis, and the forward axis closest to `forwardHint`. */
export function createTransform(origin, upDirection = [0, 1, 0], forwardHint = undefined) {
  const up = normalizeVector(upDirection);
  const defaultHint = Math.abs(up[0]) < 0.99 ? [1, 0, 0] : [0, 1, 0];
  const forward = orthonormalizeVector(forwardHint ?? defaultHint, up);
  return {origin, forward, up, right: computeCrossProduct(forward, up)};
}

export const toWorldPoint = ({origin, forward, up, right}, [x, y, z]) =>
  addVectors(origin, scaleVector(forward, x), scaleVector(up, y), scaleVector(right, z));

export const translateTransform = (transform, localOffset) => ({
  ...transform,
  origin: toWorldPoint(transform, localOffset),
});

function rotateAxisPair(transform, sourceAxis, targetAxis, degrees) {
  const sine = Math.sin(toRadians(degrees));
  const cosine = Math.cos(toRadians(degrees));
  const source = transform[sourceAxis];
  const target = transform[targetAxis];
  return {
    ...transform,
    [sourceAxis]: translatePoint(scaleVector(source, cosine), target, sine),
    [targetAxis]: translatePoint(scaleVector(target, cosine), source, -sine),
  };
}

/** Rotates about the local axes in order: pitch tips forward, roll tips right, yaw turns right. */
export function rotateTransform(transform, {pitch = 0, roll = 0, yaw = 0}) {
  const pitched = rotateAxisPair(transform, 'up', 'forward', pitch);
  const rolled = rotateAxisPair(pitched, 'up', 'right', roll);
  return rotateAxisPair(rolled, 'forward', 'right', yaw);
}
