import {createDumbbellPair, createHandlebar} from '../equipment/handheld.mjs';
import {bendLeg, gripBar, plantFoot, plantHand} from './limbs.mjs';
import {createPlank} from './postures.mjs';

const gripHandlebar = (x, y) => ({...gripBar([x, y, 33], 50), pole: [-0.5, 0.5, 1]});

const ATTACK_POSITION = {
  pelvis: [-29, 82, 0],
  pitch: 58,
  headPitch: -48,
  legs: plantFoot(0, 17, {footYaw: 0}),
  arms: gripHandlebar(38, 76),
};

export const RIDER_ILLUSTRATIONS = {
  attack_position_hold: {
    base: ATTACK_POSITION,
    start: {
      pelvis: [0, 94.3, 0],
      pitch: 0,
      headPitch: 0,
      arms: {...gripHandlebar(36, 102), pole: [-1, 0, 0.6]},
      arrows: [{from: [-22, 92], to: [-44, 84]}],
    },
    createEquipment: createHandlebar,
  },
  seat_to_pegs: {
    base: ATTACK_POSITION,
    start: {
      pelvis: [-25, 56, 0],
      pitch: 26,
      headPitch: -22,
      arms: gripHandlebar(40, 80),
      arrows: [{from: [-42, 68], to: [-42, 98]}],
    },
    end: {pelvis: [-25, 86, 0], pitch: 56, arms: gripHandlebar(40, 80)},
    createEquipment: createHandlebar,
  },
  brake_and_drive: {
    view: {yaw: 22},
    base: {...ATTACK_POSITION, arms: gripHandlebar(48, 80)},
    start: {
      pelvis: [-42, 72, 0],
      pitch: 62,
      headPitch: -52,
      arrows: [{from: [-42, 104], via: [-26, 122], to: [-2, 134]}],
    },
    end: {pelvis: [-6, 88, 0], pitch: 52, headPitch: -44},
    createEquipment: createHandlebar,
  },
  corner_leg_hold: {
    base: {legs: plantFoot(0, 10, {footYaw: 0}), pitch: 24, headPitch: -20},
    start: {
      pelvis: [-16, 84, 0],
      arms: gripHandlebar(44, 108),
      arrows: [{from: [28, 10], via: [50, 20], to: [64, 40]}],
    },
    end: {
      pelvis: [-18, 76, -4],
      rightLeg: {...bendLeg(76, 62), footPitch: -66},
      arms: gripHandlebar(42, 102),
    },
    createEquipment: createHandlebar,
  },
  plank_shoulder_tap: {
    hasMat: true,
    view: {yaw: 38, elevation: 10},
    base: {...createPlank(18, 14), headPitch: -20, arms: plantHand(40, 18)},
    start: {arrows: [{from: [36, 4], via: [33, 16], to: [31, 28]}]},
    end: {
      leftArm: {
        wrist: [47, 45, -13],
        pole: [0, -1, 0.6],
        fingers: [0, 0.9, -0.6],
        palm: [-1, 0, 0],
      },
    },
  },
  attack_position_row: {
    view: {yaw: 40},
    base: ATTACK_POSITION,
    start: {arms: gripBar([14, 44.5, 24], 0), arrows: [{from: [52, 50], to: [52, 84]}]},
    end: {arms: {...gripBar([6, 77, 38], 0), pole: [-0.5, 1, 1]}},
    createEquipment: createDumbbellPair,
  },
};
