// Converts a pose into bone transforms. docs/exercises.md lists the fields of a pose.
import {
  createTransform,
  rotateTransform,
  toWorldPoint,
  translateTransform,
} from '../geometry/transforms.mjs';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  toRadians,
  translatePoint,
} from '../geometry/vectors.mjs';
import {solveLimb} from './inverseKinematics.mjs';

export const BONE_LENGTHS = {thigh: 44, shin: 43, upperArm: 30, forearm: 26, spine: 52};
/** The pivot of the toes, in the foot's coordinates. */
export const TOE_JOINT = [13, -5.5, 0];
/** The center of a held handle, in the hand's coordinates: x out of the palm, y along the fingers. */
const GRIP_CENTER = [3, 8, 0];
const RELAXED_FOOT_PITCH = 18;
const RELAXED_ARM = {offset: [3, -55, 6]};
const LIMB_VECTOR_FIELDS = ['ankle', 'wrist', 'grip', 'offset', 'pole', 'fingers', 'palm'];

/** A limb's z is outward, so one description serves both sides. `side` is 1 (right) or -1 (left). */
function mirrorLimb(limb, side) {
  const mirroredEntries = LIMB_VECTOR_FIELDS.filter(field => limb[field]).map(field => {
    const [x, y, z] = limb[field];
    return [field, [x, y, z * side]];
  });
  return {...limb, ...Object.fromEntries(mirroredEntries)};
}

/** Returns one transform per centimetre, from the pelvis to the top of the chest. */
function solveSpine({pelvis, pitch = 0, yaw = 0, spineFlexion = 0, spineTwist = 0}) {
  let origin = pelvis;
  return Array.from({length: BONE_LENGTHS.spine + 1}, (_, index) => {
    const fraction = index / BONE_LENGTHS.spine;
    const transform = rotateTransform(createTransform(origin), {
      pitch: pitch + spineFlexion * (fraction - 0.5),
      yaw: yaw + spineTwist * Math.min(fraction * 1.25, 1),
    });
    origin = toWorldPoint(transform, [0, 1, 0]);
    return transform;
  });
}

function solveLeg(pelvis, leg, side) {
  const {ankle, offset, pole, footPitch, footYaw = 0, toeBend = 0} = leg;
  const hip = toWorldPoint(pelvis, [0, 0, 8.5 * side]);
  const target = ankle ?? addVectors(hip, offset);
  const kneeFront = computeCrossProduct(
    pelvis.right,
    normalizeVector(subtractVectors(target, hip)),
  );
  const {upperBone, lowerBone, end, targetError} = solveLimb({
    root: hip,
    target,
    pole: pole ?? translatePoint(kneeFront, pelvis.right, Math.tan(toRadians(footYaw)) * side),
    upperLength: BONE_LENGTHS.thigh,
    lowerLength: BONE_LENGTHS.shin,
  });
  const levelFoot = rotateTransform(createTransform(end), {yaw: footYaw * side});
  const foot =
    footPitch === undefined
      ? rotateTransform({...lowerBone, origin: end}, {pitch: RELAXED_FOOT_PITCH})
      : rotateTransform(levelFoot, {pitch: footPitch});
  return {
    side,
    thigh: upperBone,
    shin: lowerBone,
    foot,
    toes: rotateTransform(translateTransform(foot, TOE_JOINT), {pitch: -toeBend}),
    contactError: ankle ? targetError : 0,
  };
}

function computeWristTarget(shoulder, {wrist, grip, offset, fingers, palm}) {
  if (grip) {
    return toWorldPoint(createTransform(grip, fingers, palm), scaleVector(GRIP_CENTER, -1));
  }
  return wrist ?? addVectors(shoulder, offset);
}

/** The shoulder girdle moves up and inward as the arm goes overhead. */
function solveShoulder(chest, arm, side) {
  const restingShoulder = translateTransform(chest, [0, -3.5, 17.4 * side]);
  const {origin} = restingShoulder;
  const direction = normalizeVector(subtractVectors(computeWristTarget(origin, arm), origin));
  const elevation = Math.max(computeDotProduct(direction, chest.up), 0) ** 2;
  return toWorldPoint(restingShoulder, [0, 4 * elevation, -2 * elevation * side]);
}

function solveArm(chest, arm, side) {
  const shoulder = solveShoulder(chest, arm, side);
  const target = computeWristTarget(shoulder, arm);
  const direction = normalizeVector(subtractVectors(target, shoulder));
  const elbowBack = computeCrossProduct(direction, chest.right);
  const {upperBone, lowerBone, end, targetError} = solveLimb({
    root: shoulder,
    target,
    pole: arm.pole ?? translatePoint(elbowBack, chest.right, 0.25 * side),
    upperLength: BONE_LENGTHS.upperArm,
    lowerLength: BONE_LENGTHS.forearm,
  });
  const hand = createTransform(
    end,
    arm.fingers ?? scaleVector(lowerBone.up, -1),
    arm.palm ?? scaleVector(lowerBone.right, side),
  );
  return {
    side,
    upperArm: upperBone,
    forearm: lowerBone,
    hand,
    handShape: arm.handShape ?? 'relaxed',
    grip: translateTransform(hand, GRIP_CENTER),
    contactError: arm.offset ? 0 : targetError,
  };
}

/** `legs` and `arms` of the result are [right, left]. */
export function solveSkeleton(pose) {
  const {legs, arms = RELAXED_ARM, headPitch = 0, headYaw = 0} = pose;
  const {rightLeg = legs, leftLeg = legs, rightArm = arms, leftArm = arms} = pose;
  const spine = solveSpine(pose);
  const pelvis = spine[0];
  const chest = spine.at(-1);
  const neck = rotateTransform(chest, {pitch: headPitch / 2});
  const head = rotateTransform(translateTransform(neck, [1.2, 7.6, 0]), {
    pitch: headPitch / 2,
    yaw: headYaw,
  });
  return {
    spine,
    pelvis,
    chest,
    head,
    legs: [solveLeg(pelvis, rightLeg, 1), solveLeg(pelvis, mirrorLimb(leftLeg, -1), -1)],
    arms: [solveArm(chest, rightArm, 1), solveArm(chest, mirrorLimb(leftArm, -1), -1)],
  };
}
