import {
  computeGripMidpoint,
  createBarbell,
  createDumbbell,
  createDumbbellPair,
  createKettlebell,
} from '../equipment/handheld.mjs';
import {addVectors} from '../geometry/vectors.mjs';
import {extendArm, gripBar, plantFoot} from './limbs.mjs';
import {HINGED, SQUATTING, STANDING, WIDE_STANDING} from './postures.mjs';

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
};
