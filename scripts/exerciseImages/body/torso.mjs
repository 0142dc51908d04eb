import {
  blendShapes,
  createCapsule,
  createCylinder,
  createEllipsoid,
  createSolid,
} from '../geometry/shapes.mjs';
import {toWorldPoint, translateTransform} from '../geometry/transforms.mjs';
import {MATERIALS} from '../palette.mjs';

const createSleeve = ({upperArm}) => [
  createEllipsoid(upperArm, [0, -3.2, 0], [5.9, 7.4, 5.9]),
  createCylinder(
    toWorldPoint(upperArm, [0, -2.6, 0]),
    toWorldPoint(upperArm, [0, -14, 0]),
    5.9,
    5.6,
  ),
];

export function createShirt({spine, pelvis, chest, arms}) {
  const trunk = [
    createEllipsoid(spine[10], [0, 0, 0], [10.5, 16, 14.9]),
    createEllipsoid(spine[23], [0.3, 0, 0], [9, 13, 12.4]),
    createEllipsoid(spine[36], [0, 0, 0], [10.6, 17, 14.2]),
  ];
  const muscles = arms.flatMap(({side, upperArm}) => [
    createEllipsoid(spine[41], [4, 1.5, 6.2 * side], [5.4, 7.8, 8]),
    createEllipsoid(spine[40], [-3.2, 0, 6.4 * side], [6, 12, 7]),
    createCapsule(toWorldPoint(chest, [-1.8, 2, 3.5 * side]), upperArm.origin, 4, 3.8),
    createCapsule(toWorldPoint(spine[33], [-1, 0, 8 * side]), upperArm.origin, 5, 4),
  ]);
  return createSolid(
    MATERIALS.shirt,
    [...arms.flatMap(createSleeve), ...blendShapes(2.5, muscles), ...blendShapes(4.5, trunk)],
    translateTransform(pelvis, [0, 8.5, 0]),
  );
}

/** Returns one solid per leg, so that the thighs do not merge where they touch. */
export const createShorts = ({pelvis, legs}) =>
  legs.map(({side, thigh}) =>
    createSolid(MATERIALS.shorts, [
      createEllipsoid(thigh, [0, -3, 0], [8.5, 10, 8.5]),
      createCylinder(toWorldPoint(thigh, [0, -2.4, 0]), toWorldPoint(thigh, [0.4, -28, 0]), 8.5, 8),
      ...blendShapes(3, [
        createEllipsoid(pelvis, [0, 3, 0], [9.4, 12, 13.6]),
        createEllipsoid(pelvis, [-3.4, -1.5, 6.2 * side], [7.6, 9, 7.6]),
      ]),
    ]),
  );
