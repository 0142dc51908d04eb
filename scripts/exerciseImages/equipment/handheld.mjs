// Equipment that is positioned by the solved hands, so that it cannot separate from them.
import {
  blendShapes,
  createBox,
  createCapsule,
  createCylinder,
  createSolid,
  createSphere,
  createTube,
} from '../geometry/shapes.mjs';
import {createTransform, toWorldPoint} from '../geometry/transforms.mjs';
import {interpolateVectors, toRadians, translatePoint} from '../geometry/vectors.mjs';
import {MATERIALS} from '../palette.mjs';

const LATERAL_AXIS = [0, 0, 1];

export const computeGripMidpoint = ({arms}) =>
  interpolateVectors(arms[0].grip.origin, arms[1].grip.origin, 0.5);

/** Returns two cylinders, between `innerOffset` and `outerOffset` on each side of `center`. */
const createCylinderPair = (center, axis, [innerOffset, outerOffset], radius) =>
  [1, -1].map(side =>
    createCylinder(
      translatePoint(center, axis, innerOffset * side),
      translatePoint(center, axis, outerOffset * side),
      radius,
    ),
  );

export const createDumbbell = (center, axis) => [
  createSolid(MATERIALS.steel, createCylinderPair(center, axis, [-1, 15.4], 1.6)),
  createSolid(MATERIALS.equipment, [
    ...createCylinderPair(center, axis, [7, 11], 7),
    ...createCylinderPair(center, axis, [11, 14.4], 5.6),
  ]),
];

export const createHeldDumbbell = ({grip}) => createDumbbell(grip.origin, grip.right);

export const createDumbbellPair = ({arms}) => arms.flatMap(createHeldDumbbell);

/** Small enough to leave the wrist visible. */
export const createLightDumbbell = ({grip: {origin, right}}) => [
  createSolid(MATERIALS.equipment, [
    ...createCylinderPair(origin, right, [-1, 7], 1.6),
    ...createCylinderPair(origin, right, [6, 11], 3.6),
  ]),
];

export function createBarbell(skeleton) {
  const center = computeGripMidpoint(skeleton);
  return [
    createSolid(MATERIALS.steel, [
      ...createCylinderPair(center, LATERAL_AXIS, [-1, 62], 1.5),
      ...createCylinderPair(center, LATERAL_AXIS, [60, 82], 2.4),
      ...createCylinderPair(center, LATERAL_AXIS, [61, 74], 4),
    ]),
    createSolid(MATERIALS.equipment, [
      ...createCylinderPair(center, LATERAL_AXIS, [63, 68], 21),
      ...createCylinderPair(center, LATERAL_AXIS, [68, 71.5], 14),
    ]),
  ];
}

/** `direction` points from the handle to the bell. */
export function createKettlebell(handleCenter, direction, handleAxis = LATERAL_AXIS) {
  const transform = createTransform(handleCenter, direction, handleAxis);
  const createHandleHalf = side =>
    [
      [0, 0, 0],
      [6 * side, 0, 0],
      [8.6 * side, 2, 0],
      [9 * side, 5.5, 0],
      [6 * side, 13, 0],
    ].map(point => toWorldPoint(transform, point));
  return [
    createSolid(MATERIALS.equipment, [
      ...[1, -1].flatMap(side => createTube(createHandleHalf(side), 1.6)),
      ...blendShapes(2, [createSphere(toWorldPoint(transform, [0, 18, 0]), 10.5)]),
    ]),
  ];
}

/** A bag between the palms, with two straps around it. */
export function createSandbag(skeleton) {
  const transform = createTransform(computeGripMidpoint(skeleton));
  return [
    createSolid(MATERIALS.equipment, [createBox(transform, [0, 0, 0], [14, 14, 23], 12.5)]),
    createSolid(
      MATERIALS.fixture,
      createCylinderPair(transform.origin, LATERAL_AXIS, [7, 10], 14.9),
    ),
  ];
}

export const createBand = points => [createSolid(MATERIALS.equipment, createTube(points, 1.2))];

/** Two strands that wind around each other by `twistDegrees` along the towel. */
export function createTowel(skeleton, twistDegrees) {
  const transform = createTransform(computeGripMidpoint(skeleton));
  const pointCount = 25;
  const createStrand = phaseDegrees =>
    Array.from({length: pointCount}, (_, index) => {
      const fraction = index / (pointCount - 1) - 0.5;
      const angle = toRadians(phaseDegrees + twistDegrees * fraction);
      return toWorldPoint(transform, [Math.cos(angle), Math.sin(angle), 42 * fraction]);
    });
  return [0, 180].map(phase =>
    createSolid(MATERIALS.equipment, createTube(createStrand(phase), 2)),
  );
}

/** The imaginary handlebar of the rider drills, muted because the rider holds nothing. */
export function createHandlebar(skeleton) {
  const transform = createTransform(computeGripMidpoint(skeleton));
  const toBarPoint = point => toWorldPoint(transform, point);
  const createBarHalf = side =>
    [
      [0, -7, 0],
      [0, -7, 9 * side],
      [0, 0, 18 * side],
      [0, 0, 41 * side],
    ].map(toBarPoint);
  return [
    createSolid(MATERIALS.fixture, [
      ...[1, -1].flatMap(side => createTube(createBarHalf(side), 1.4)),
      createCapsule(toBarPoint([0, -0.5, -17]), toBarPoint([0, -0.5, 17]), 0.8),
      createCylinder(toBarPoint([0, -0.5, -10]), toBarPoint([0, -0.5, 10]), 2.6),
    ]),
  ];
}
