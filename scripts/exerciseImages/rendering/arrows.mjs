import {
  addVectors,
  computeLength,
  interpolateVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../geometry/vectors.mjs';
import {COLORS} from '../palette.mjs';

export const ARROW_HEAD_LENGTH = 6;
const ARROW_HEAD_HALF_WIDTH = 3.6;

const invertVector = vector => scaleVector(vector, 1 / computeLength(vector) ** 2);

/** Returns the SVG path of the circular arc through three points, and its direction at `to`. */
function computeArc(from, via, to) {
  const chord = subtractVectors(to, from);
  const lastChord = subtractVectors(to, via);
  const crossProduct = chord[0] * lastChord[1] - chord[1] * lastChord[0];
  const endDirection = normalizeVector(
    subtractVectors(invertVector(lastChord), invertVector(chord)),
  );
  if (crossProduct === 0) {
    return {path: `M${from} L${to}`, endDirection};
  }
  const sides = [chord, lastChord, subtractVectors(via, from)].map(computeLength);
  const radius = (sides[0] * sides[1] * sides[2]) / (2 * Math.abs(crossProduct));
  const largeArcFlag = Number(sides[0] < Math.hypot(sides[1], sides[2]));
  const sweepFlag = Number(crossProduct > 0);
  return {path: `M${from} A${radius},${radius} 0 ${largeArcFlag} ${sweepFlag} ${to}`, endDirection};
}

/** Returns SVG markup in view coordinates. The arrow is straight, or curves through `via`. */
export function drawArrow({from, to, via = interpolateVectors(from, to, 0.5)}) {
  const {path, endDirection} = computeArc(from, via, to);
  const perpendicular = scaleVector([-endDirection[1], endDirection[0]], ARROW_HEAD_HALF_WIDTH);
  const headPoints = [
    addVectors(to, perpendicular),
    addVectors(to, scaleVector(endDirection, ARROW_HEAD_LENGTH)),
    subtractVectors(to, perpendicular),
  ];
  return `
    <g stroke="${COLORS.arrow}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${path}" fill="none" stroke-width="2.2"/>
      <polygon points="${headPoints.join(' ')}" fill="${COLORS.arrow}" stroke-width="1.2"/>
    </g>`;
}
