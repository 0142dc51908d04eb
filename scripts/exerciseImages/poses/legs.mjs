import {createLeg, createShoe} from '../body/limbs.mjs';
import {BENCH_HEIGHT, createBench, createWall} from '../equipment/fixtures.mjs';
import {
  bendArm,
  bendLeg,
  extendArm,
  plantFoot,
  plantHand,
  plantToes,
  restHandOnHip,
} from './limbs.mjs';
import {JUMPING, SQUATTING, STANDING, SUPINE, WIDE_STANDING} from './postures.mjs';

const CLASPED_ARM = {offset: [28, -8, -13], pole: [0, -1, 0.5], handShape: 'fist'};

export const LEG_ILLUSTRATIONS = {
  bodyweight_squat: {
    start: {...WIDE_STANDING, arrows: [{from: [-27, 98], via: [-36, 82], to: [-38, 62]}]},
    end: {...SQUATTING, arms: {...extendArm([1, 0, 0]), palm: [0, -1, 0]}},
  },
  reverse_lunge: {
    view: {yaw: 24},
    base: STANDING,
    start: {
      arms: restHandOnHip(STANDING.pelvis),
      arrows: [{from: [-20, 22], via: [-42, 30], to: [-64, 18]}],
    },
    end: {
      pelvis: [-38, 54, 0],
      pitch: 4,
      rightLeg: plantToes(-88, 10, 72),
      arms: restHandOnHip([-37, 54]),
    },
  },
  glute_bridge: {
    hasMat: true,
    base: {legs: plantFoot(46, 12), arms: {...plantHand(6, 27), pole: [0, 0, 1]}},
    start: {...SUPINE, arrows: [{from: [-6, 31], to: [-6, 50]}]},
    end: {pelvis: [-6, 36, 0], pitch: -119, headPitch: 44},
  },
  wall_sit: {
    view: {yaw: 24},
    base: {legs: plantFoot(44, 12, {footYaw: 3})},
    start: {pelvis: [0, 82.5, 0], arrows: [{from: [36, 128], to: [36, 92]}]},
    end: {
      pelvis: [0, 51, 0],
      arms: {...plantHand(22, 13, 59), fingers: [1, -0.2, 0]},
    },
    fixtures: createWall(-11.5),
  },
  calf_raise: {
    view: {yaw: 18},
    closeUp: {
      target: [7, 14, 11],
      targetRadius: 21,
      position: [64, 82],
      createBodyParts: ({legs}) => [createLeg(legs[0]), ...createShoe(legs[0])],
    },
    start: {
      ...STANDING,
      legs: plantFoot(0, 11, {footYaw: 0}),
      arms: restHandOnHip(STANDING.pelvis),
      arrows: [{from: [32, 72], to: [32, 90]}],
    },
    end: {pelvis: [9, 103, 0], legs: plantToes(13, 11, 50), arms: restHandOnHip([9, 103])},
  },
  lateral_lunge: {
    view: {yaw: 72},
    base: {leftLeg: plantFoot(0, 44), arms: CLASPED_ARM},
    start: {
      pelvis: [0, 94.8, -32],
      rightLeg: plantFoot(0, -20),
      arrows: [{from: [6, 24], via: [-14, 32], to: [-34, 22]}],
    },
    end: {
      pelvis: [-22, 58, 32],
      pitch: 34,
      headPitch: -26,
      rightLeg: plantFoot(0, 48, {footYaw: 14}),
    },
  },
  squat_jump: {
    start: {
      ...SQUATTING,
      pelvis: [-23, 54, 0],
      arms: CLASPED_ARM,
      arrows: [{from: [8, 142], to: [8, 180]}],
    },
    end: {...JUMPING, arms: bendArm(-32, -24, 'flat')},
  },
  step_up: {
    view: {yaw: 16},
    base: {rightLeg: plantFoot(33, 10, {footYaw: 2, surfaceHeight: BENCH_HEIGHT})},
    start: {
      pelvis: [-2, 94, 0],
      pitch: 10,
      headPitch: -8,
      leftLeg: plantFoot(-10, 10),
      rightArm: bendArm(-25, 30),
      leftArm: bendArm(15, 85),
      arrows: [{from: [44, 136], via: [52, 154], to: [54, 176]}],
    },
    end: {
      pelvis: [33, 136.8, 0],
      leftLeg: bendLeg(-6, -42),
      rightArm: bendArm(0, 25),
      leftArm: bendArm(5, 35),
    },
    fixtures: createBench(40),
  },
  bulgarian_split_squat: {
    view: {yaw: 18},
    base: {
      rightLeg: {ankle: [-52, BENCH_HEIGHT + 7, 9], footPitch: 155},
      leftLeg: plantFoot(32, 10, {footYaw: 2}),
    },
    start: {
      pelvis: [6, 90, 0],
      pitch: 5,
      arms: restHandOnHip([7, 90]),
      arrows: [{from: [-30, 122], to: [-30, 88]}],
    },
    end: {pelvis: [-5, 55, 0], pitch: 14, headPitch: -10, arms: restHandOnHip([-2, 54])},
    fixtures: createBench(-68),
  },
};
