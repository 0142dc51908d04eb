import {addVectors, normalizeVector, scaleVector, subtractVectors} from '../geometry/vectors.mjs';
import {COLORS} from '../palette.mjs';
import {projectPoint} from './camera.mjs';
import {rasterizeScene} from './rasterizer.mjs';

export const CLOSE_UP_RADIUS = 42;

const drawCircle = ([x, y], radius, attributes = '') =>
  `<circle cx="${x}" cy="${y}" r="${radius}" ${attributes}/>`;

/**
 * Returns SVG markup, in view coordinates, of a circle at `position` that magnifies `closeUpSolids`
 * within `targetRadius` of the world point `target`. `scale` is the frame's pixels per centimetre.
 */
export async function drawCloseUp({closeUp, closeUpSolids}, camera, scale) {
  const {target, targetRadius, position} = closeUp;
  const source = projectPoint(camera, target);
  const diameter = 2 * CLOSE_UP_RADIUS;
  const pixelSize = Math.round(diameter * scale);
  const image = await rasterizeScene(closeUpSolids, camera, {
    left: source[0] - targetRadius,
    top: source[1] + targetRadius,
    width: pixelSize,
    height: pixelSize,
    scale: pixelSize / (2 * targetRadius),
  })
    .png()
    .toBuffer();
  const direction = normalizeVector(subtractVectors(position, source));
  const lineStart = addVectors(source, scaleVector(direction, targetRadius));
  const lineEnd = subtractVectors(position, scaleVector(direction, CLOSE_UP_RADIUS));
  return `
    <clipPath id="closeUp">${drawCircle([0, 0], CLOSE_UP_RADIUS)}</clipPath>
    ${drawCircle(position, CLOSE_UP_RADIUS, `fill="${COLORS.closeUpFill}"`)}
    <image transform="translate(${position}) scale(1,-1)" clip-path="url(#closeUp)"
      x="${-CLOSE_UP_RADIUS}" y="${-CLOSE_UP_RADIUS}" width="${diameter}" height="${diameter}"
      href="data:image/png;base64,${image.toString('base64')}"/>
    <g fill="none" stroke="${COLORS.closeUpOutline}" stroke-width="0.8">
      ${drawCircle(position, CLOSE_UP_RADIUS)}
      ${drawCircle(source, targetRadius)}
      <path d="M${lineStart} L${lineEnd}"/>
    </g>`;
}
