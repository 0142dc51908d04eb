import {computeCrossProduct, computeDotProduct, toRadians} from '../geometry/vectors.mjs';

/**
 * Returns the axes of an orthographic view; `backward` points at the viewer.
 * `yaw` 0 shows the figure's right side and 90 its front. `elevation` 90 looks straight down.
 */
export function createCamera({yaw, elevation}) {
  const yawRadians = toRadians(yaw);
  const elevationRadians = toRadians(elevation);
  const right = [Math.cos(yawRadians), 0, -Math.sin(yawRadians)];
  const backward = [
    Math.sin(yawRadians) * Math.cos(elevationRadians),
    Math.sin(elevationRadians),
    Math.cos(yawRadians) * Math.cos(elevationRadians),
  ];
  return {yaw, right, up: computeCrossProduct(backward, right), backward};
}

/** Returns view coordinates: centimetres to the right of and above the world origin. */
export const projectPoint = (camera, point) => [
  computeDotProduct(point, camera.right),
  computeDotProduct(point, camera.up),
];

export const unprojectPoint = ({right, up, backward}, x, y, depth) => [
  right[0] * x + up[0] * y + backward[0] * depth,
  right[1] * x + up[1] * y + backward[1] * depth,
  right[2] * x + up[2] * y + backward[2] * depth,
];
