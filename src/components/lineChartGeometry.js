import {scaleLinear} from 'd3-scale';
import {area, curveMonotoneX, line} from 'd3-shape';

const PLOT_PADDING = 8;

/** Maps `points` ({x, y}; a null y is a gap) to pixel positions and SVG paths. */
export function createLineChartGeometry({
  points,
  scatterPoints = [],
  projectedPoint,
  yDomain,
  width,
  height,
}) {
  const endPoint = projectedPoint ?? points.at(-1);
  const scaleX = scaleLinear([points[0].x, endPoint.x], [PLOT_PADDING, width - PLOT_PADDING]);
  const scaleY = scaleLinear(yDomain, [height - PLOT_PADDING, PLOT_PADDING]);
  const hasValue = point => point?.y != null;
  const getX = point => scaleX(point.x);
  const getY = point => scaleY(point.y);

  return {
    scaleX,
    scaleY,
    linePath: line(getX, getY).defined(hasValue).curve(curveMonotoneX)(points),
    areaPath: area(getX, height, getY).defined(hasValue).curve(curveMonotoneX)(points),
    projectionPath: projectedPoint && line(getX, getY)([points.at(-1), projectedPoint]),
    dots: scatterPoints.map(point => ({x: getX(point), y: getY(point)})),
    markers: points.flatMap((point, index) => {
      const isIsolated = !hasValue(points[index - 1]) && !hasValue(points[index + 1]);
      return hasValue(point) ? [{index, cx: getX(point), cy: getY(point), isIsolated}] : [];
    }),
    findNearestIndex(pixelX) {
      const distances = points.map(point => Math.abs(getX(point) - pixelX));
      return distances.indexOf(Math.min(...distances));
    },
  };
}
