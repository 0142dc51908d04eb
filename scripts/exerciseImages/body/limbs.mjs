import {
  blendShapes,
  createBox,
  createCapsule,
  createCylinder,
  createEllipsoid,
  createSolid,
} from '../geometry/shapes.mjs';
import {toWorldPoint} from '../geometry/transforms.mjs';
import {MATERIALS} from '../palette.mjs';
import {createHandShapes} from './hands.mjs';
import {BONE_LENGTHS} from './skeleton.mjs';

const createBoneCapsule = (bone, length, proximalRadius, distalRadius) =>
  createCapsule(bone.origin, toWorldPoint(bone, [0, -length, 0]), proximalRadius, distalRadius);

export function createArm(arm) {
  const {upperArm, forearm} = arm;
  const biceps = createEllipsoid(upperArm, [-1.4, -17, 0], [3.6, 8.5, 3.6]);
  const triceps = createEllipsoid(upperArm, [1.1, -14, 0], [3.6, 9.5, 3.9]);
  const forearmMuscles = createEllipsoid(forearm, [-0.3, -7.5, 0], [3.9, 9, 3.8]);
  return createSolid(MATERIALS.skin, [
    createBoneCapsule(upperArm, BONE_LENGTHS.upperArm, 3.6, 3.6),
    createBoneCapsule(forearm, BONE_LENGTHS.forearm, 3.6, 2.3),
    ...blendShapes(1.2, [biceps, triceps, forearmMuscles]),
    ...createHandShapes(arm),
  ]);
}

export function createLeg({thigh, shin}) {
  const quadriceps = createEllipsoid(thigh, [0.7, -24, 0], [6.8, 17, 6.6]);
  const calf = createEllipsoid(shin, [-1.5, -14.5, 0], [5.3, 13, 5.3]);
  return createSolid(MATERIALS.skin, [
    createBoneCapsule(thigh, BONE_LENGTHS.thigh, 6.8, 5.3),
    createBoneCapsule(shin, BONE_LENGTHS.shin, 5.3, 3),
    ...blendShapes(1.8, [quadriceps, calf]),
  ]);
}

export function createShoe({foot, toes}) {
  const toFootPoint = point => toWorldPoint(foot, point);
  const upper = [
    createCapsule(toFootPoint([-2.2, -3.7, 0]), toFootPoint([-1, -1.5, 0]), 3.6, 3.4),
    createCapsule(toFootPoint([1.5, -2, 0]), toFootPoint([12, -4.8, 0]), 3.4, 2.2),
    createEllipsoid(foot, [7, -5.3, 0], [9, 2, 4]),
    createEllipsoid(toes, [1.8, 0.2, 0], [5.6, 2.1, 4]),
  ];
  const sole = [
    createCylinder(toFootPoint([-2.2, -8, 0]), toFootPoint([-2.2, -5.4, 0]), 4.3),
    createBox(foot, [5.5, -6.9, 0], [8, 1.1, 4.3], 0.7),
    createBox(toes, [1.2, -1.6, 0], [2.2, 0.9, 4.4], 0.7),
    createCylinder(toWorldPoint(toes, [3.4, -2.5, 0]), toWorldPoint(toes, [3.4, -0.7, 0]), 4.4),
  ];
  return [
    createSolid(MATERIALS.shoe, blendShapes(1.6, upper)),
    createSolid(MATERIALS.sole, blendShapes(0.4, sole)),
  ];
}
