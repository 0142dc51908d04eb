import {readFileSync} from 'node:fs';
import {DARK_COLORS} from '../../src/theme/colors.js';

const {size, sprayPath, sprayWidth, tyre, knobs} = JSON.parse(
  readFileSync(new URL('../../src/assets/logoMark.json', import.meta.url), 'utf8'),
);

/** The size of the logo in src/screens/SignIn/LaunchScreen.js, in points. */
export const LAUNCH_LOGO_SIZE = 112;

/** The gradient behind the app icon. Lengths are fractions of the visible icon's width. */
export const ICON_GLOW = {x: 0.95, y: 0, radius: 1.25, color: DARK_COLORS.accent};

/** Returns an arc path for each [start, end] distance along the circle's circumference. */
function createArcsPath({cx, cy, r}, intervals) {
  const formatPoint = distance =>
    [cx + r * Math.cos(distance / r), cy + r * Math.sin(distance / r)]
      .map(coordinate => coordinate.toFixed(3))
      .join(' ');
  return intervals
    .map(([start, end]) => `M${formatPoint(start)}A${r} ${r} 0 0 1 ${formatPoint(end)}`)
    .join('');
}

// Android's vector drawables have neither circles nor dashes.
function createKnobsPath() {
  const [dashLength, gapLength] = knobs.strokeDasharray.split(' ').map(Number);
  const period = dashLength + gapLength;
  const knobCount = Math.round((2 * Math.PI * knobs.r) / period);
  return createArcsPath(
    knobs,
    Array.from({length: knobCount}, (_, index) => [index * period, index * period + dashLength]),
  );
}

function createCirclePath({cx, cy, r}) {
  return `M${cx - r} ${cy}A${r} ${r} 0 0 1 ${cx + r} ${cy}A${r} ${r} 0 0 1 ${cx - r} ${cy}Z`;
}

/** Returns the logo's strokes and the transform that centers it, `logoSize` wide, on a square. */
export function layOutLogo({canvasSize, logoSize, isMonochrome}) {
  const {text, ride} = DARK_COLORS;
  return {
    offset: (canvasSize - logoSize) / 2,
    scale: Number((logoSize / size).toFixed(4)),
    strokes: [
      {path: sprayPath, width: sprayWidth, color: isMonochrome ? text : ride, lineCap: 'round'},
      {path: createCirclePath(tyre), width: tyre.strokeWidth, color: text, lineCap: 'butt'},
      {path: createKnobsPath(), width: knobs.strokeWidth, color: text, lineCap: 'butt'},
    ],
  };
}
