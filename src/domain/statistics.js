export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the arithmetic mean, or null when `values` is empty. */
export function calculateMean(values) {
  return values.length === 0 ? null : sumValues(values) / values.length;
}

/** Returns the least-squares slope of `points`, which need at least two distinct `x` values. */
export function calculateSlope(points) {
  const meanX = calculateMean(points.map(({x}) => x));
  const meanY = calculateMean(points.map(({y}) => y));
  const covariance = sumValues(points.map(({x, y}) => (x - meanX) * (y - meanY)));
  return covariance / sumValues(points.map(({x}) => (x - meanX) ** 2));
}

/** Returns the sample standard deviation of at least two `values`. */
export function calculateStandardDeviation(values) {
  const mean = calculateMean(values);
  return Math.sqrt(sumValues(values.map(value => (value - mean) ** 2)) / (values.length - 1));
}
