import {createBench} from '../equipment/fixtures.mjs';
import {
  computeGripMidpoint,
  createBarbell,
  createDumbbell,
  createDumbbellPair,
  createKettlebell,
  createSandbag,
} from '../equipment/handheld.mjs';
import {addVectors} from '../geometry/vectors.mjs';
import {CARRYING_ARM, extendArm, gripBar, plantFoot, plantToes} from './limbs.mjs';
import {HINGED, SQUATTING, STANDING, WIDE_STANDING} from './postures.mjs';

/** A hand on the opposite shoulder. `height` keeps the two forearms apart. */
const crossArm = height => ({
  offset: [16, height, -21],
  pole: [1, 0, 0.6],
  fingers: [-0.7, 0, -0.7],
  palm: [0, -1, 0],
});

export const WEIGHTED_LEG_ILLUSTRATIONS = {
  goblet_squat: {
    view: {yaw: 36},
    base: {
      arms: {
        offset: [19, -15, -8.6],
        pole: [0, -1, 0.25],
        fingers: [0.6, 1, 0],
        palm: [0, 0, -1],
      },
    },
    start: {...WIDE_STANDING, arrows: [{from: [-27, 98], via: [-36, 82], to: [-38, 62]}]},
    end: {...SQUATTING, pelvis: [-21, 45, 0], pitch: 26, headPitch: -22},
    createEquipment: skeleton =>
      createDumbbell(addVectors(computeGripMidpoint(skeleton), [0.5, -8.5, 0]), [0, 1, 0]),
  },
  romanian_deadlift: {
    view: {yaw: 36},
    start: {
      ...STANDING,
      arms: {...extendArm([0.3, -1, 0.1], 'grip'), palm: [-1, 0, 0]},
      arrows: [{from: [22, 168], via: [42, 154], to: [52, 130]}],
    },
    end: {
      ...HINGED,
      pitch: 76,
      arms: {...extendArm([-0.08, -1, 0.1], 'grip'), palm: [-1, 0, 0]},
    },
    createEquipment: createDumbbellPair,
  },
  kettlebell_swing: {
    view: {yaw: 36},
    base: {legs: plantFoot(0, 24, {footYaw: 18})},
    start: {
      pelvis: [-27, 80, 0],
      pitch: 66,
      headPitch: -28,
      arms: gripBar([1, 42, 4.2], -16),
      arrows: [{from: [30, 44], via: [56, 66], to: [68, 102]}],
    },
    end: {pelvis: [0, 93.5, 0], arms: gripBar([61.5, 132, 4.2], 78)},
    createEquipment: skeleton =>
      createKettlebell(computeGripMidpoint(skeleton), skeleton.arms[0].hand.up),
  },
  barbell_back_squat: {
    view: {yaw: 48},
    start: {
      ...WIDE_STANDING,
      pitch: 4,
      arms: {...gripBar([-5.5, 145.5, 40], 175), pole: [-0.4, -1, 0.2]},
      arrows: [{from: [-32, 96], via: [-40, 80], to: [-42, 60]}],
    },
    end: {...SQUATTING, arms: {...gripBar([-0.5, 93.5, 40], 150), pole: [-0.8, -1, 0.2]}},
    createEquipment: createBarbell,
  },
  barbell_deadlift: {
    view: {yaw: 44},
    start: {
      ...STANDING,
      pelvis: [-31, 61, 0],
      pitch: 62,
      headPitch: -26,
      arms: gripBar([10, 21, 26], 0),
      arrows: [{from: [50, 76], to: [50, 118]}],
    },
    end: {...STANDING, arms: gripBar([12, 81, 26], 12)},
    createEquipment: createBarbell,
  },
  dumbbell_lunge: {
    view: {yaw: 24},
    base: {...STANDING, arms: CARRYING_ARM},
    start: {arrows: [{from: [-20, 22], via: [-42, 30], to: [-64, 18]}]},
    end: {pelvis: [-38, 54, 0], rightLeg: plantToes(-88, 10, 72)},
    createEquipment: createDumbbellPair,
  },
  barbell_front_squat: {
    view: {yaw: 48},
    base: {rightArm: crossArm(9), leftArm: crossArm(5)},
    start: {...WIDE_STANDING, arrows: [{from: [-32, 96], via: [-40, 80], to: [-42, 60]}]},
    end: {...SQUATTING, pelvis: [-18, 45, 0], pitch: 20, headPitch: -20},
    createEquipment: createBarbell,
  },
  barbell_hip_thrust: {
    view: {yaw: -38, elevation: 24},
    base: {legs: plantFoot(42, 16)},
    start: {
      pelvis: [-4, 16, 0],
      pitch: -46,
      headPitch: 20,
      arms: gripBar([3, 28, 30], 60),
      arrows: [{from: [4, 62], to: [4, 90]}],
    },
    end: {pelvis: [0, 50, 0], pitch: -86, headPitch: 36, arms: gripBar([2, 62, 30], 95)},
    fixtures: createBench(-59),
    createEquipment: createBarbell,
  },
  sandbag_lift: {
    view: {yaw: 36},
    base: {legs: plantFoot(-6, 31, {footYaw: 22})},
    start: {
      pelvis: [-28, 51, 0],
      pitch: 62,
      headPitch: -28,
      arms: {wrist: [24, 22, 24], fingers: [0, -1, 0], palm: [0, 0, -1]},
      arrows: [{from: [54, 40], to: [54, 84]}],
    },
    end: {
      pelvis: [-6, 91.5, 0],
      pitch: -4,
      arms: {wrist: [12, 118, 24], fingers: [1, 0.3, 0], palm: [0, 0, -1]},
    },
    createEquipment: createSandbag,
  },
};
