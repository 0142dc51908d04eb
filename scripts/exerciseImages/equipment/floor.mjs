import {computeExtent, createBox, createCylinder, createSolid} from '../geometry/shapes.mjs';
import {createTransform} from '../geometry/transforms.mjs';
import {MATERIALS} from '../palette.mjs';

const THICKNESS = 1.6;
const MAT_HALF_WIDTH = 36;
const MIN_DISC_RADIUS = 42;
/** A shape whose lowest point is below this height needs floor under it. */
const MAX_CONTACT_HEIGHT = 6;

function computeFootprint(shapes, axis) {
  const {min, max} = computeExtent(shapes, axis);
  return {center: (min + max) / 2, halfSize: (max - min) / 2};
}

/** Returns a mat as long as `shapes`, with its top at y = 0. */
export function createMat(shapes) {
  const {center, halfSize} = computeFootprint(shapes, [1, 0, 0]);
  const halfSizes = [halfSize + 3, THICKNESS / 2, MAT_HALF_WIDTH];
  const mat = createBox(createTransform([center, 0, 0]), [0, -THICKNESS / 2, 0], halfSizes, 0.8);
  return createSolid(MATERIALS.mat, [mat]);
}

/** Returns a disc under every floor contact of `shapes`, with its top at y = 0. */
export function createFloorDisc(shapes) {
  const contacts = shapes.filter(
    shape => computeExtent([shape], [0, 1, 0]).min < MAX_CONTACT_HEIGHT,
  );
  const {center: x} = computeFootprint(contacts, [1, 0, 0]);
  const {center: z} = computeFootprint(contacts, [0, 0, 1]);
  const contactDistances = contacts.map(({origin}) => Math.hypot(origin[0] - x, origin[2] - z));
  const radius = Math.max(MIN_DISC_RADIUS, Math.max(...contactDistances) + 15);
  return createSolid(MATERIALS.floor, [createCylinder([x, -THICKNESS, z], [x, 0, z], radius)]);
}
