import {createArm} from '../body/limbs.mjs';
import {bendLeg, extendArm, plantFoot, plantHand, plantKnee, restHandOnHip} from './limbs.mjs';
import {QUADRUPED, STANDING} from './postures.mjs';

const createSideArm = direction => ({...extendArm(direction), pole: [-1, 0, 0], palm: [0, -1, 0]});

export const MOBILITY_ILLUSTRATIONS = {
  cat_cow: {
    hasMat: true,
    base: QUADRUPED,
    start: {pitch: 77, spineFlexion: -52, headPitch: -22, arrows: [{from: [-2, 66], to: [-2, 84]}]},
    end: {pitch: 81, spineFlexion: 66, headPitch: 4},
  },
  arm_circle: {
    view: {yaw: 56},
    base: STANDING,
    start: {
      arms: createSideArm([0, -0.2, 1]),
      arrows: [
        {from: [-56, 112], via: [-77, 122], to: [-60, 133]},
        {from: [56, 127], via: [77, 137], to: [60, 148]},
      ],
    },
    end: {arms: createSideArm([0, 0.4, 1])},
  },
  leg_swing: {
    view: {yaw: 22},
    base: {pelvis: [0, 94.5, 0], leftLeg: plantFoot(0, 7), arms: restHandOnHip(STANDING.pelvis)},
    start: {
      pitch: 6,
      rightLeg: bendLeg(-30, -42),
      arrows: [{from: [26, 16], via: [56, 30], to: [76, 56]}],
    },
    end: {pitch: -4, rightLeg: bendLeg(74, 70)},
  },
  thoracic_rotation: {
    hasMat: true,
    view: {yaw: 60},
    base: QUADRUPED,
    start: {
      pitch: 95,
      headPitch: -18,
      spineTwist: -48,
      headYaw: -20,
      rightArm: {wrist: [14, 8.5, -38], pole: [0, -1, 0.5], palm: [0, 1, 0], handShape: 'flat'},
      leftArm: {...QUADRUPED.arms, pole: [-0.2, 0.3, 1]},
      arrows: [{from: [-34, 44], via: [-38, 80], to: [-16, 112]}],
    },
    end: {
      pitch: 62,
      spineTwist: 68,
      headYaw: 35,
      rightArm: {...extendArm([0, 1, 0.1]), pole: [-1, 0, 0], palm: [0, 0, 1]},
    },
  },
  hip_flexor_stretch: {
    hasMat: true,
    view: {yaw: 36, elevation: 12},
    base: {rightLeg: plantFoot(36, 8, {footYaw: 2}), leftLeg: plantKnee(-20)},
    start: {
      pelvis: [-18, 49.2, 0],
      arms: restHandOnHip([-18, 49]),
      arrows: [{from: [-62, 54], to: [-40, 51]}],
    },
    end: {
      pelvis: [2, 43.3, 0],
      pitch: -3,
      rightArm: restHandOnHip([1, 43]),
      leftArm: extendArm([0.06, 1, 0.1]),
    },
  },
  hamstring_stretch: {
    view: {yaw: 22},
    base: {rightLeg: plantFoot(-10, 10), leftLeg: {ankle: [32, 10, 10], footPitch: -38}},
    start: {pelvis: [-4, 89, 0], arrows: [{from: [18, 164], via: [38, 152], to: [50, 130]}]},
    end: {
      pelvis: [-23, 77.3, 0],
      pitch: 52,
      headPitch: -14,
      rightArm: {wrist: [7, 58, -3], fingers: [0.6, -0.8, -0.2], palm: [-0.8, -0.6, -0.3]},
      leftArm: {wrist: [9, 55, 13], fingers: [0.6, -0.8, 0], palm: [-0.8, -0.6, -0.3]},
    },
  },
  forearm_stretch: {
    view: {yaw: 20},
    closeUp: {
      target: [50, 130, 2],
      targetRadius: 20,
      position: [64, 56],
      createBodyParts: ({arms}) => arms.map(createArm),
    },
    base: {...STANDING, spineTwist: 18, headYaw: -18, headPitch: 8},
    start: {
      rightArm: {wrist: [47.5, 138, 3], palm: [0, 1, 0.35], handShape: 'flat'},
      arrows: [{from: [92, 56], via: [85, 38], to: [70, 29]}],
    },
    end: {
      rightArm: {
        wrist: [47.5, 138, 3],
        fingers: [0.1, -1, 0],
        palm: [1, 0, 0.3],
        handShape: 'flat',
      },
      leftArm: {
        grip: [49, 121, -3],
        fingers: [1, 0.1, -0.5],
        palm: [0, 0, -1],
        pole: [0, -1, 0.4],
        handShape: 'grip',
      },
    },
  },
  childs_pose: {
    hasMat: true,
    base: QUADRUPED,
    start: {arrows: [{from: [-36, 68], via: [-56, 60], to: [-68, 42]}]},
    end: {
      pelvis: [-60, 29, 0],
      pitch: 97,
      spineFlexion: 40,
      headPitch: -22,
      legs: {...plantKnee(-24), pole: [1, -0.3, 0.3]},
      arms: {...plantHand(42, 24), pole: [0, -1, 0.6]},
    },
  },
};
