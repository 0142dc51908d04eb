// Limb descriptions. Their z is outward from the midline, for the right and left limb alike.
import {BONE_LENGTHS, TOE_JOINT} from '../body/skeleton.mjs';
import {createTransform, rotateTransform, toWorldPoint} from '../geometry/transforms.mjs';
import {addVectors, scaleVector, toRadians} from '../geometry/vectors.mjs';

const ANKLE_HEIGHT = 8;

/** `angle` is 0 straight down, 90 forward and 180 straight up. */
const createSagittalVector = (angle, length = 1) => [
  length * Math.sin(toRadians(angle)),
  -length * Math.cos(toRadians(angle)),
  0,
];

/** A flat foot with its ankle above (x, z). */
export const plantFoot = (x, z, {footYaw = 8, surfaceHeight = 0} = {}) => ({
  ankle: [x, surfaceHeight + ANKLE_HEIGHT, z],
  footPitch: 0,
  footYaw,
});

/** A foot with its ball at (x, z) and its heel raised by `footPitch`. */
export function plantToes(x, z, footPitch, surfaceHeight = 0) {
  const toeJoint = createTransform([x, surfaceHeight + ANKLE_HEIGHT + TOE_JOINT[1], z]);
  const foot = rotateTransform(toeJoint, {pitch: footPitch});
  return {ankle: toWorldPoint(foot, scaleVector(TOE_JOINT, -1)), footPitch, toeBend: footPitch};
}

/** A shin that lies on the floor behind a knee at (x, z). */
export const plantKnee = (x, z = 9) => ({ankle: [x - 42.8, 8.5, z], footPitch: 158});

export const plantHand = (x, z, surfaceHeight = 0) => ({
  wrist: [x, surfaceHeight + 3, z],
  fingers: [1, -0.1, 0],
  palm: [0, -1, 0],
  handShape: 'flat',
});

/** A free leg. Both angles are from straight down, positive forward. */
export const bendLeg = (thighAngle, shinAngle) => ({
  offset: addVectors(
    createSagittalVector(thighAngle, BONE_LENGTHS.thigh),
    createSagittalVector(shinAngle, BONE_LENGTHS.shin),
  ),
});

/** A free arm. Both angles are from straight down, positive forward. */
export const bendArm = (upperArmAngle, forearmAngle, handShape = 'relaxed') => ({
  offset: addVectors(
    createSagittalVector(upperArmAngle, BONE_LENGTHS.upperArm),
    createSagittalVector(forearmAngle, BONE_LENGTHS.forearm),
    [0, 0, 2],
  ),
  handShape,
});

/** A straight arm along `direction`, which has a length of about 1. */
export const extendArm = (direction, handShape = 'flat') => ({
  offset: scaleVector(direction, 100),
  handShape,
});

/** An overhand grip on a bar that runs along z. `knuckleAngle` is from straight down. */
export const gripBar = (grip, knuckleAngle) => ({
  grip,
  fingers: createSagittalVector(knuckleAngle),
  palm: createSagittalVector(knuckleAngle - 90),
  handShape: 'grip',
});

export const CARRYING_ARM = {...extendArm([0, -1, 0.16], 'grip'), palm: [0, 0, -1]};

/** A hand on the waist of an upright torso whose pelvis is at (x, y) on the midline. */
export const restHandOnHip = ([x, y]) => ({
  wrist: [x - 1, y + 15, 19.5],
  pole: [-0.45, 0, 1],
  fingers: [0.8, -0.5, -0.45],
  palm: [0, -0.2, -1],
});
