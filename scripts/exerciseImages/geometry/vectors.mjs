// Lengths are centimetres and angles are degrees. World axes: x forward, y up, z to the right.

export const toRadians = degrees => (degrees * Math.PI) / 180;

export const clampNumber = (value, min, max) => Math.min(Math.max(value, min), max);

export const addVectors = (...vectors) =>
  vectors.reduce((sum, vector) => sum.map((value, index) => value + vector[index]));

export const scaleVector = (vector, factor) => vector.map(value => value * factor);

export const subtractVectors = (left, right) => addVectors(left, scaleVector(right, -1));

export const computeLength = vector => Math.hypot(...vector);

export const normalizeVector = vector => scaleVector(vector, 1 / computeLength(vector));

export const interpolateVectors = (start, end, fraction) =>
  addVectors(start, scaleVector(subtractVectors(end, start), fraction));

export const computeDotProduct = (left, right) =>
  left[0] * right[0] + left[1] * right[1] + left[2] * right[2];

export const computeCrossProduct = (left, right) => [
  left[1] * right[2] - left[2] * right[1],
  left[2] * right[0] - left[0] * right[2],
  left[0] * right[1] - left[1] * right[0],
];

export const translatePoint = (point, direction, distance) => [
  point[0] + direction[0] * distance,
  point[1] + direction[1] * distance,
  point[2] + direction[2] * distance,
];

/** Returns the unit vector closest to `vector` that is perpendicular to the unit vector `axis`. */
export const orthonormalizeVector = (vector, axis) =>
  normalizeVector(translatePoint(vector, axis, -computeDotProduct(vector, axis)));
