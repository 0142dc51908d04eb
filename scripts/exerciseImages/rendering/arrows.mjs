import {
  addVectors,
  interpolateVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../geometry/vectors.mjs';
import {COLORS} from '../palette.mjs';

export const ARROW_HEAD_LENGTH = 6;
const ARROW_HEAD_HALF_WIDTH = 3.6;

/** Returns SVG markup in view coordinates. The arrow is straight, or curves through `via`. */
export function drawArrow({from, to, via = interpolateVectors(from, to, 0.5)}) {
  const controlPoint = interpolateVectors(interpolateVectors(from, to, 0.5), via, 2);
  const direction = normalizeVector(subtractVectors(to, controlPoint));
  const perpendicular = scaleVector([-direction[1], direction[0]], ARROW_HEAD_HALF_WIDTH);
  const headPoints = [
    addVectors(to, perpendicular),
    addVectors(to, scaleVector(direction, ARROW_HEAD_LENGTH)),
    subtractVectors(to, perpendicular),
  ];
  return `
    <g stroke="${COLORS.arrow}" stroke-linecap="round" stroke-linejoin="round">
      <path d="M${from} Q${controlPoint} ${to}" fill="none" stroke-width="2.2"/>
      <polygon points="${headPoints.join(' ')}" fill="${COLORS.arrow}" stroke-width="1.2"/>
    </g>`;
}
