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

/** Returns the median, or null when `values` is empty. */
export function calculateMedian(values) {
  // A typed array sorts numerically without calling a comparator.
  const sortedValues = new Float64Array(values).sort();
  const middle = (values.length - 1) / 2;
  return values.length === 0
    ? null
    : (sortedValues[Math.floor(middle)] + sortedValues[Math.ceil(middle)]) / 2;
}

/** Returns the median of the pairwise slopes of at least two `points` with distinct `x` values. */
export function calculateTheilSenSlope(points) {
  const slopes = [];
  points.forEach(({x, y}, index) => {
    for (let otherIndex = 0; otherIndex < index; otherIndex += 1) {
      const other = points[otherIndex];
      slopes.push((y - other.y) / (x - other.x));
    }
  });
  return calculateMedian(slopes);
}

/** Returns the sample standard deviation of at least two `values`. */
export function calculateStandardDeviation(values) {
  const mean = calculateMean(values);
  return Math.sqrt(sumValues(values.map(value => (value - mean) ** 2)) / (values.length - 1));
}
