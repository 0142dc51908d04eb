import {
  createBox,
  createCapsule,
  createCylinder,
  createEllipsoid,
  createSolid,
  createTube,
} from '../geometry/shapes.mjs';
import {createTransform} from '../geometry/transforms.mjs';
import {addVectors, toRadians} from '../geometry/vectors.mjs';
import {MATERIALS} from '../palette.mjs';
import {computeGripMidpoint} from './handheld.mjs';

const WORLD = createTransform([0, 0, 0]);
const CRANK_CENTER = [0, 30, 0];
const CRANK_LENGTH = 16;

const createLateralCylinder = ([x, y, z], halfWidth, radius) =>
  createCylinder([x, y, z - halfWidth], [x, y, z + halfWidth], radius);

/** The seat follows the pelvis and the handle follows the hands. */
export function createRower(skeleton) {
  const handleCenter = computeGripMidpoint(skeleton);
  const flywheelCenter = [90, 44, 0];
  const chainGuide = [84, 69, 0];
  const footplates = skeleton.legs.map(({foot}) => createBox(foot, [6, -9.2, 0], [15, 1.2, 7]));
  return [
    createSolid(MATERIALS.fixture, [
      createBox(WORLD, [-8, 24, 0], [62, 2.5, 4]),
      createCapsule([-66, 23, 0], [-68, 3, 0], 2.6),
      ...createTube([[52, 24, 0], flywheelCenter, [96, 4, 0]], 3.4),
      createCapsule(flywheelCenter, chainGuide, 2.4),
      createLateralCylinder([-68, 2.6, 0], 20, 2.6),
      createLateralCylinder([96, 2.6, 0], 22, 2.6),
      createLateralCylinder(flywheelCenter, 9, 13),
      ...footplates,
    ]),
    createSolid(MATERIALS.equipment, [
      createLateralCylinder(flywheelCenter, 8, 21),
      createBox(WORLD, [skeleton.pelvis.origin[0], 29.5, 0], [13, 3, 15], 2.4),
      createLateralCylinder(handleCenter, 26, 1.6),
    ]),
    createSolid(MATERIALS.steel, [createCapsule(handleCenter, chainGuide, 0.6)]),
  ];
}

/** Returns the right pedal's center. `crankAngle` is 0 at the top and 90 at the front. */
export function computePedalPosition(crankAngle) {
  const angle = toRadians(crankAngle);
  const offset = [CRANK_LENGTH * Math.sin(angle), CRANK_LENGTH * Math.cos(angle), 13];
  return addVectors(CRANK_CENTER, offset);
}

function createCrank(crankAngle, side) {
  const [x, y, z] = computePedalPosition(crankAngle);
  return [
    createCapsule(addVectors(CRANK_CENTER, [0, 0, 6 * side]), [x, y, 7 * side], 1.5),
    createBox(WORLD, [x, y, z * side], [4.5, 1, 5.5]),
  ];
}

export function createExerciseBike(skeleton, crankAngle) {
  const handleCenter = computeGripMidpoint(skeleton);
  const saddleCenter = addVectors(skeleton.pelvis.origin, [-2, -11, 0]);
  const flywheelCenter = [46, 30, 0];
  const headTube = [36, 72, 0];
  return [
    createSolid(MATERIALS.fixture, [
      ...createTube([saddleCenter, CRANK_CENTER, headTube, handleCenter], 2.8),
      ...createTube([CRANK_CENTER, [-36, 3, 0], [58, 3, 0]], 2.8),
      ...[5, -5].flatMap(z => createTube([headTube, [46, 30, z], [58, 3, z]], 2)),
      createLateralCylinder([-36, 2.8, 0], 24, 2.8),
      createLateralCylinder([58, 2.8, 0], 24, 2.8),
      createLateralCylinder(CRANK_CENTER, 4.5, 10),
    ]),
    createSolid(MATERIALS.equipment, [
      createLateralCylinder(flywheelCenter, 2.5, 22),
      createEllipsoid(WORLD, saddleCenter, [14, 3.4, 9]),
      createLateralCylinder(handleCenter, 28, 1.7),
    ]),
    createSolid(MATERIALS.steel, [
      ...createCrank(crankAngle, 1),
      ...createCrank(crankAngle + 180, -1),
    ]),
  ];
}
