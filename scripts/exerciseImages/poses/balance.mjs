import {bendLeg, extendArm, plantFoot, restHandOnHip} from './limbs.mjs';
import {STANDING, swapSides} from './postures.mjs';

const SKATER_LANDING = {
  pitch: 40,
  headPitch: -30,
  rightLeg: plantFoot(4, 34),
  leftLeg: {ankle: [-52, 26, -56]},
  rightArm: {offset: [-34, -24, 28]},
  leftArm: {offset: [18, -36, -26]},
};

export const BALANCE_ILLUSTRATIONS = {
  single_leg_stand: {
    view: {yaw: 42},
    start: {...STANDING, arrows: [{from: [30, 36], via: [39, 56], to: [39, 78]}]},
    end: {
      ...STANDING,
      pelvis: [0, 94.5, -7],
      rightLeg: bendLeg(84, -4),
      arms: {...extendArm([0, -0.55, 1]), palm: [0, -1, 0]},
    },
  },
  single_leg_reach: {
    view: {yaw: 66},
    base: {leftLeg: plantFoot(0, 5)},
    start: {
      pelvis: [0, 94.5, 0],
      rightLeg: bendLeg(36, -44),
      arms: restHandOnHip(STANDING.pelvis),
      arrows: [{from: [-24, 26], via: [-42, 22], to: [-56, 10]}],
    },
    end: {
      pelvis: [-16, 75, 0],
      pitch: 28,
      headPitch: -20,
      rightLeg: {ankle: [-6, 17.2, 70], footPitch: 30, footYaw: 20},
      arms: {...extendArm([1, -0.15, 0]), palm: [0, -1, 0]},
    },
  },
  single_leg_deadlift: {
    view: {yaw: 20},
    base: {leftLeg: plantFoot(0, 6)},
    start: {
      pelvis: [0, 94, 0],
      rightLeg: bendLeg(-4, -54),
      arrows: [
        {from: [22, 168], via: [44, 154], to: [56, 128]},
        {from: [-56, 30], via: [-72, 46], to: [-80, 68]},
      ],
    },
    end: {
      pelvis: [-10, 92, 0],
      pitch: 80,
      headPitch: -10,
      rightLeg: bendLeg(-82, -82),
      arms: extendArm([0, -1, 0], 'relaxed'),
    },
  },
  skater_hop: {
    view: {yaw: 90},
    start: {
      ...SKATER_LANDING,
      pelvis: [-18, 76, 30],
      arrows: [{from: [-14, 22], via: [8, 34], to: [30, 20]}],
    },
    end: {...swapSides(SKATER_LANDING), pelvis: [-18, 76, -30]},
  },
};
