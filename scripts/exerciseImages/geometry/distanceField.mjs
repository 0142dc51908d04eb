// Signed distances: positive outside a surface, negative inside.
import {computeDotProduct} from './vectors.mjs';

function computeCapsuleDistance(size, x, y, z) {
  const axialPosition = Math.min(Math.max(y, -size[1]), size[1]);
  const radius = size[0] + (size[2] - size[0]) * (0.5 + axialPosition / (2 * size[1]));
  const axialOffset = y - axialPosition;
  return Math.sqrt(x * x + axialOffset * axialOffset + z * z) - radius;
}

function computeCylinderDistance({size, cornerRadius}, x, y, z) {
  const fraction = Math.min(Math.max(0.5 + y / (2 * size[1]), 0), 1);
  const radius = size[0] + (size[2] - size[0]) * fraction;
  const radialExcess = Math.sqrt(x * x + z * z) - radius;
  return computeCornerDistance(radialExcess, Math.abs(y) - size[1], -Infinity, cornerRadius);
}

/** An approximation: an ellipsoid has no closed-form distance. */
function computeEllipsoidDistance(size, x, y, z) {
  const unitX = x / size[0];
  const unitY = y / size[1];
  const unitZ = z / size[2];
  const slopeX = unitX / size[0];
  const slopeY = unitY / size[1];
  const slopeZ = unitZ / size[2];
  const level = Math.sqrt(unitX * unitX + unitY * unitY + unitZ * unitZ);
  return (level * (level - 1)) / Math.sqrt(slopeX * slopeX + slopeY * slopeY + slopeZ * slopeZ);
}

/** Each excess is the signed distance to one of three perpendicular faces. */
function computeCornerDistance(excessX, excessY, excessZ, cornerRadius) {
  const x = Math.max(excessX + cornerRadius, 0);
  const y = Math.max(excessY + cornerRadius, 0);
  const z = Math.max(excessZ + cornerRadius, 0);
  const interiorDistance = Math.min(Math.max(excessX, excessY, excessZ), -cornerRadius);
  return Math.sqrt(x * x + y * y + z * z) + interiorDistance;
}

export function computeShapeDistance(shape, point) {
  const {matrix, size} = shape;
  const x = matrix[0] * point[0] + matrix[1] * point[1] + matrix[2] * point[2] + matrix[3];
  const y = matrix[4] * point[0] + matrix[5] * point[1] + matrix[6] * point[2] + matrix[7];
  const z = matrix[8] * point[0] + matrix[9] * point[1] + matrix[10] * point[2] + matrix[11];
  switch (shape.type) {
    case 'capsule':
      return computeCapsuleDistance(size, x, y, z);
    case 'ellipsoid':
      return computeEllipsoidDistance(size, x, y, z);
    case 'cylinder':
      return computeCylinderDistance(shape, x, y, z);
    default:
      return computeCornerDistance(
        Math.abs(x) - size[0],
        Math.abs(y) - size[1],
        Math.abs(z) - size[2],
        shape.cornerRadius,
      );
  }
}

function computeSmoothMinimum(left, right, blendRadius) {
  const overlap = blendRadius - Math.abs(left - right);
  const minimum = left < right ? left : right;
  return overlap > 0 ? minimum - (overlap * overlap) / (4 * blendRadius) : minimum;
}

function isSphereInRange(sphere, point, range) {
  const x = point[0] - sphere[0];
  const y = point[1] - sphere[1];
  const z = point[2] - sphere[2];
  const radius = sphere[3] + range;
  return x * x + y * y + z * z < radius * radius;
}

/** The result is exact only below `maxDistance`, because more distant shapes are skipped. */
export function computeSolidDistance({shapes, clipPlane, maxBlendRadius}, point, maxDistance) {
  const range = maxDistance + 1.5 * maxBlendRadius;
  let distance = Infinity;
  for (let index = 0; index < shapes.length; index++) {
    const shape = shapes[index];
    if (isSphereInRange(shape.boundingSphere, point, range)) {
      const shapeDistance = computeShapeDistance(shape, point);
      distance = computeSmoothMinimum(distance, shapeDistance, shape.blendRadius);
    }
  }
  if (!clipPlane || distance > maxDistance) {
    return distance;
  }
  const {origin, up} = clipPlane;
  return Math.max(distance, computeDotProduct(origin, up) - computeDotProduct(point, up));
}

/** Returns the distance to the nearest of `solids`, capped at `maxDistance`. */
export function computeSceneDistance(solids, point, maxDistance) {
  let distance = maxDistance;
  for (let index = 0; index < solids.length; index++) {
    distance = Math.min(distance, computeSolidDistance(solids[index], point, distance));
  }
  return distance;
}
