import {projectPoints} from '../../domain/tracks/geometry';

// A recording made at a standstill is drawn as a dot, not as magnified GPS noise.
const MIN_EXTENT_M = 50;

/** Returns a function from a position to its `{x, y}` in pixels, which fits `positions` north up. */
export function createRouteProjection({positions, width, height, padding}) {
  const vertices = projectPoints(positions);
  const [xRange, yRange] = ['x', 'y'].map(axis => {
    const values = vertices.map(vertex => vertex[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {center: (min + max) / 2, extent: Math.max(max - min, MIN_EXTENT_M)};
  });
  const scale = Math.min(
    (width - 2 * padding) / xRange.extent,
    (height - 2 * padding) / yRange.extent,
  );
  return position => {
    const [, {x, y}] = projectPoints([positions[0], position]);
    return {
      x: width / 2 + (x - xRange.center) * scale,
      y: height / 2 - (y - yRange.center) * scale,
    };
  };
}

/** Returns the SVG path of `routes`, each a list of positions. */
export function createRoutePath(routes, projectPosition) {
  const formatPixel = ({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`;
  return routes.map(route => `M${route.map(projectPosition).map(formatPixel).join('L')}`).join('');
}
