import {bendLeg, extendArm, plantFoot, plantHand, plantKnee, restHandOnHip} from './limbs.mjs';
import {QUADRUPED, STANDING} from './postures.mjs';

const createSideArm = direction => ({...extendArm(direction), pole: [-1, 0, 0], palm: [0, -1, 0]});

export const MOBILITY_ILLUSTRATIONS = {
  cat_cow: {
    hasMat: true,
    base: QUADRUPED,
    start: {pitch: 77, spineFlexion: -52, headPitch: -22, arrows: [{from: [-2, 66], to: [-2, 84]}]},
    end: {pitch: 81, spineFlexion: 72, headPitch: 22},
  },
  arm_circle: {
    view: {yaw: 68},
    base: STANDING,
    start: {
      arms: createSideArm([0.1, -0.25, 1]),
      arrows: [1, -1].map(side => ({
        from: [82 * side, 132 + 4 * side],
        via: [86 * side, 150 + 4 * side],
        to: [68 * side, 156 + 4 * side],
      })),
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
    view: {yaw: 40},
    base: QUADRUPED,
    start: {
      pitch: 94,
      spineTwist: -48,
      headYaw: -20,
      rightArm: {wrist: [16, 6, -36], pole: [0, -1, 0.5], palm: [0, 1, 0], handShape: 'flat'},
      leftArm: {...QUADRUPED.arms, pole: [-0.2, 0.3, 1]},
      arrows: [{from: [-8, 72], via: [-6, 96], to: [8, 116]}],
    },
    end: {
      pitch: 64,
      spineTwist: 68,
      headYaw: 35,
      rightArm: {...extendArm([0, 1, 0.1]), pole: [-1, 0, 0], palm: [0, 0, 1]},
    },
  },
  hip_flexor_stretch: {
    hasMat: true,
    base: {rightLeg: plantKnee(-20), leftLeg: plantFoot(38, 11, {footYaw: 2})},
    start: {
      pelvis: [-18, 49.2, 0],
      arms: restHandOnHip([-18, 49]),
      arrows: [{from: [-66, 52], to: [-44, 50]}],
    },
    end: {
      pelvis: [2, 43.3, 0],
      pitch: -3,
      rightArm: restHandOnHip([1, 43]),
      leftArm: restHandOnHip([1, 43]),
    },
  },
  hamstring_stretch: {
    view: {yaw: 22},
    base: {rightLeg: {ankle: [32, 10, 10], footPitch: -38}, leftLeg: plantFoot(-8, 10)},
    start: {
      pelvis: [-4, 89, 0],
      arrows: [{from: [18, 164], via: [38, 152], to: [50, 130]}],
    },
    end: {
      pelvis: [-23, 77.3, 0],
      pitch: 52,
      headPitch: -14,
      rightArm: {wrist: [4, 58, 15], fingers: [0.6, -0.8, 0], palm: [-0.8, -0.6, -0.3]},
      leftArm: {wrist: [4, 59, -5], fingers: [0.6, -0.8, 0], palm: [-0.8, -0.6, -0.3]},
    },
  },
  forearm_stretch: {
    view: {yaw: 20},
    closeUp: {target: [52, 142, 2], targetRadius: 19, position: [62, 62]},
    base: {...STANDING, spineTwist: 18, headYaw: -18},
    start: {
      rightArm: {wrist: [47.5, 136, 3], palm: [0, -1, 0], handShape: 'flat'},
      arrows: [{from: [88, 60], via: [82, 76], to: [68, 86]}],
    },
    end: {
      rightArm: {wrist: [47.5, 136, 3], fingers: [-0.1, 1, 0], palm: [1, 0, 0], handShape: 'flat'},
      leftArm: {
        wrist: [51, 148, 7],
        pole: [0, -1, 1],
        fingers: [0, 0.15, -1],
        palm: [-1, 0, 0],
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
      arms: {...plantHand(42, 24), shoulderLift: 3, pole: [0, -1, 0.6]},
    },
  },
};
