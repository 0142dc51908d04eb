import {contours} from 'd3-contour';
import {curveBasisClosed, line} from 'd3-shape';

const WIDTH = 400;
const HEIGHT = 860;
const CELL_SIZE = 10;
// The grid extends past the picture so that the closing edge of each contour is out of view.
const MARGIN = 60;

function calculateElevation(x, y) {
  return (
    Math.sin(x / 83 + Math.cos(y / 121) * 1.6) +
    Math.cos(y / 97 + Math.sin(x / 139) * 1.9) +
    0.5 * Math.sin((x + y) / 71)
  );
}

/** Returns the terrain pattern behind hero cards as one SVG path. */
export function createContourLines() {
  const columnCount = (WIDTH + 2 * MARGIN) / CELL_SIZE;
  const rowCount = (HEIGHT + 2 * MARGIN) / CELL_SIZE;
  const elevations = Array.from({length: columnCount * rowCount}, (_, index) =>
    calculateElevation(
      (index % columnCount) * CELL_SIZE,
      Math.floor(index / columnCount) * CELL_SIZE,
    ),
  );
  const drawRing = line(
    ([x]) => x * CELL_SIZE - MARGIN,
    ([, y]) => y * CELL_SIZE - MARGIN,
  )
    .curve(curveBasisClosed)
    .digits(1);
  const path = contours()
    .size([columnCount, rowCount])
    .thresholds(20)(elevations)
    .flatMap(contour => contour.coordinates.flat())
    .filter(ring => ring.length > 24)
    .map(ring => drawRing(ring.filter((_, index) => index % 5 === 1)))
    .join('');
  return {width: WIDTH, height: HEIGHT, path};
}
