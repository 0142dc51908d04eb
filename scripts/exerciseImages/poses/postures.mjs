// Whole-body poses that several exercises share.
import {BONE_LENGTHS} from '../body/skeleton.mjs';
import {toRadians} from '../geometry/vectors.mjs';
import {bendLeg, extendArm, gripBar, plantFoot, plantHand, plantKnee, plantToes} from './limbs.mjs';

export const STANDING = {pelvis: [0, 94.8, 0], legs: plantFoot(0, 12)};

export const WIDE_STANDING = {pelvis: [0, 94.3, 0], legs: plantFoot(0, 19, {footYaw: 18})};

export const SQUATTING = {...WIDE_STANDING, pelvis: [-23, 47, 0], pitch: 36, headPitch: -28};

export const HINGED = {...STANDING, pelvis: [-22, 87, 0], pitch: 66, headPitch: -16};

export const WALKING = {
  pelvis: [0, 91, 0],
  pitch: 2,
  rightLeg: {ankle: [29, 9.4, 8], footPitch: -16},
  leftLeg: plantToes(-26, 8, 36),
};

export const JUMPING = {
  pelvis: [0, 122, 0],
  legs: {offset: [-3, -87, 5], footPitch: 52},
  arms: extendArm([0, 1, 0.42]),
};

export const QUADRUPED = {
  pelvis: [-24, 49.2, 0],
  pitch: 78.5,
  legs: plantKnee(-24),
  arms: plantHand(24, 19),
};

/** On the back, with the head towards negative x. */
export const SUPINE = {pelvis: [0, 11, 0], pitch: -90, headPitch: -6};

/** Face down, with the head towards positive x. */
export const PRONE = {
  pelvis: [0, 10.5, 0],
  pitch: 89,
  headPitch: -14,
  legs: {...bendLeg(-86, -91), footPitch: 158},
};

/** Returns the pelvis and pitch of a straight body that rises from `pivot` at `incline` degrees. */
export const alignBody = ([x, y], pivotToPelvisLength, incline) => ({
  pelvis: [
    x + pivotToPelvisLength * Math.cos(toRadians(incline)),
    y + pivotToPelvisLength * Math.sin(toRadians(incline)),
    0,
  ],
  pitch: 90 - incline,
});

/** A straight body on its toes, which are at x = -90. */
export function createPlank(incline, footZ = 8) {
  const legs = plantToes(-90, footZ, 88 - incline);
  return {...alignBody(legs.ankle, BONE_LENGTHS.thigh + BONE_LENGTHS.shin, incline), legs};
}

export const HIGH_PLANK = {...createPlank(18), headPitch: -6, arms: plantHand(38, 24)};

/** A body that hangs on straight arms from a bar at x = 0. */
export const createHang = barHeight => ({
  pelvis: [-2, barHeight - 114.4, 0],
  arms: {...gripBar([0, barHeight, 30], 180), pole: [0.5, -0.5, 1]},
  legs: {...bendLeg(4, -6), footPitch: 35},
});

/** Exchanges the right and left limbs of `pose`. */
export const swapSides = pose => ({
  ...pose,
  rightLeg: pose.leftLeg,
  leftLeg: pose.rightLeg,
  rightArm: pose.leftArm,
  leftArm: pose.rightArm,
});
