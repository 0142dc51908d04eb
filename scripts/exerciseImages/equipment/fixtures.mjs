// Equipment that stands on the floor.
import {createBox, createCapsule, createCylinder, createSolid} from '../geometry/shapes.mjs';
import {createTransform, rotateTransform} from '../geometry/transforms.mjs';
import {MATERIALS} from '../palette.mjs';

export const BENCH_HEIGHT = 42;
export const PULL_UP_BAR_HEIGHT = 230;

/** The bench is 32 cm wide. It runs along z, or along x with a `yaw` of 90. */
export function createBench(centerX, {yaw = 0, halfLength = 40} = {}) {
  const base = rotateTransform(createTransform([centerX, 0, 0]), {yaw});
  const supports = [28, -28].flatMap(z => [
    createBox(base, [0, 19, z], [2.5, 18, 2.5]),
    createBox(base, [0, 2, z], [16, 2, 3]),
  ]);
  return [
    createSolid(MATERIALS.equipment, [
      createBox(base, [0, BENCH_HEIGHT - 3, 0], [16, 3, halfLength], 2.4),
    ]),
    createSolid(MATERIALS.fixture, supports),
  ];
}

export const createPlyoBox = centerX => [
  createSolid(MATERIALS.fixture, [
    createBox(
      createTransform([centerX, 0, 0]),
      [0, BENCH_HEIGHT / 2, 0],
      [17, BENCH_HEIGHT / 2, 22],
      2,
    ),
  ]),
];

export function createPullUpBar(height = PULL_UP_BAR_HEIGHT) {
  const base = createTransform([0, 0, 0]);
  const uprights = [56, -56].flatMap(z => [
    createBox(base, [0, height / 2 + 2, z], [2.2, height / 2 + 2, 2.2]),
    createBox(base, [0, 2, z], [20, 2, 2.6]),
  ]);
  return [
    createSolid(MATERIALS.equipment, [createCapsule([0, height, -55], [0, height, 55], 1.7)]),
    createSolid(MATERIALS.fixture, uprights),
  ];
}

/** A post with a band tied around it at `anchorPoint`. */
export function createBandAnchor([x, y, z]) {
  return [
    createSolid(MATERIALS.fixture, [
      createCylinder([x, 0, z], [x, y + 32, z], 2.8),
      createCylinder([x, 0, z], [x, 2.4, z], 10),
    ]),
    createSolid(MATERIALS.equipment, [createCylinder([x, y - 2.4, z], [x, y + 2.4, z], 3.8)]),
  ];
}

/** The wall faces positive x. */
export const createWall = surfaceX => [
  createSolid(MATERIALS.wall, [
    createBox(createTransform([surfaceX, 0, 0]), [-2.5, 94, 0], [2.5, 94, 36]),
  ]),
];
