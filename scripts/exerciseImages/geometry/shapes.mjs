// A shape is one primitive. A solid is a smooth union of shapes with one material.
import {createTransform, translateTransform} from './transforms.mjs';
import {
  computeDotProduct,
  computeLength,
  interpolateVectors,
  scaleVector,
  subtractVectors,
} from './vectors.mjs';

function computeBoundingRadius(type, size) {
  switch (type) {
    case 'capsule':
      return size[1] + Math.max(size[0], size[2]);
    case 'ellipsoid':
      return Math.max(...size);
    default:
      return computeLength(size);
  }
}

function createShape(type, {origin, forward, up, right}, size, cornerRadius = 0) {
  const worldToLocal = [forward, up, right].flatMap(axis => [
    ...axis,
    -computeDotProduct(axis, origin),
  ]);
  return {
    type,
    origin,
    axes: [forward, up, right],
    // Typed arrays keep the distance function, which dominates the render time, monomorphic.
    matrix: Float64Array.from(worldToLocal),
    size: Float64Array.from(size),
    boundingSphere: Float64Array.of(...origin, computeBoundingRadius(type, size)),
    cornerRadius,
    blendRadius: 0,
  };
}

/** The size of a capsule or cylinder is [startRadius, halfLength, endRadius]. */
function createAxialShape(type, start, end, [startRadius, endRadius], cornerRadius) {
  const axis = subtractVectors(end, start);
  const transform = createTransform(interpolateVectors(start, end, 0.5), axis);
  const size = [startRadius, computeLength(axis) / 2, endRadius];
  return createShape(type, transform, size, cornerRadius);
}

export const createCapsule = (start, end, startRadius, endRadius = startRadius) =>
  createAxialShape('capsule', start, end, [startRadius, endRadius], 0);

export const createCylinder = (start, end, startRadius, endRadius = startRadius) =>
  createAxialShape('cylinder', start, end, [startRadius, endRadius], 0.7);

export const createEllipsoid = (transform, localCenter, radii) =>
  createShape('ellipsoid', translateTransform(transform, localCenter), radii);

export const createSphere = (center, radius) =>
  createShape('ellipsoid', createTransform(center), [radius, radius, radius]);

export const createBox = (transform, localCenter, halfSizes, cornerRadius = 1) =>
  createShape('box', translateTransform(transform, localCenter), halfSizes, cornerRadius);

/** Returns the capsules that join consecutive `points`. */
export const createTube = (points, radius) =>
  points.slice(1).map((point, index) => createCapsule(points[index], point, radius));

/** Sets the distance over which each of `shapes` merges with the earlier shapes of its solid. */
export const blendShapes = (blendRadius, shapes) =>
  shapes.map(shape => Object.assign(shape, {blendRadius}));

/** `clipPlane` is a transform; the part of the solid below it is removed. */
export const createSolid = (material, shapes, clipPlane = null) => ({
  material,
  shapes,
  clipPlane,
  maxBlendRadius: Math.max(...shapes.map(shape => shape.blendRadius)),
});

/** Returns the largest coordinate of a shape along the unit vector `direction`. */
function computeSupport({type, origin, axes, size}, direction) {
  const center = computeDotProduct(origin, direction);
  const [x, y, z] = axes.map(axis => computeDotProduct(axis, direction));
  if (type === 'ellipsoid') {
    return center + Math.hypot(size[0] * x, size[1] * y, size[2] * z);
  }
  if (type === 'box') {
    return center + computeDotProduct(size, [x, y, z].map(Math.abs));
  }
  const radialFactor = type === 'cylinder' ? Math.hypot(x, z) : 1;
  const [startRadius, halfLength, endRadius] = size;
  return (
    center +
    Math.max(startRadius * radialFactor - halfLength * y, endRadius * radialFactor + halfLength * y)
  );
}

/** Returns the interval that `shapes` cover along the unit vector `direction`. */
export const computeExtent = (shapes, direction) => ({
  min: -Math.max(...shapes.map(shape => computeSupport(shape, scaleVector(direction, -1)))),
  max: Math.max(...shapes.map(shape => computeSupport(shape, direction))),
});

export const listShapes = solids => solids.flatMap(solid => solid.shapes);
