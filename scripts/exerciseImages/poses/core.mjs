import {createBandAnchor, createPullUpBar, PULL_UP_BAR_HEIGHT} from '../equipment/fixtures.mjs';
import {computeGripMidpoint, createBand, createKettlebell} from '../equipment/handheld.mjs';
import {
  bendArm,
  bendLeg,
  CARRYING_ARM,
  extendArm,
  plantFoot,
  plantHand,
  plantToes,
} from './limbs.mjs';
import {
  alignBody,
  createHang,
  createPlank,
  QUADRUPED,
  STANDING,
  SUPINE,
  WALKING,
  WIDE_STANDING,
} from './postures.mjs';

const BAND_ANCHOR = [24, 122, -78];

export const CORE_ILLUSTRATIONS = {
  plank: {
    hasMat: true,
    base: {
      headPitch: -4,
      arms: {wrist: [71, 4.8, 13], pole: [-1, -1, 0.1], palm: [0, 0, -1], handShape: 'fist'},
    },
    start: {
      pelvis: [-3, 19, 0],
      pitch: 72,
      legs: plantToes(-90, 8, 84),
      arrows: [{from: [-26, 32], to: [-26, 48]}],
    },
    end: createPlank(7.8),
  },
  dead_bug: {
    hasMat: true,
    view: {yaw: -14},
    base: {...SUPINE, legs: bendLeg(178, 90), arms: extendArm([0, 1, 0])},
    start: {
      arrows: [
        {from: [-64, 82], via: [-90, 70], to: [-104, 48]},
        {from: [66, 58], via: [82, 48], to: [90, 32]},
      ],
    },
    end: {rightLeg: bendLeg(99, 99), leftArm: extendArm([-1, 0.32, 0])},
  },
  bird_dog: {
    hasMat: true,
    base: QUADRUPED,
    start: {
      arrows: [
        {from: [56, 10], via: [80, 24], to: [92, 46]},
        {from: [-92, 18], via: [-104, 32], to: [-108, 48]},
      ],
    },
    end: {rightLeg: bendLeg(-92, -92), leftArm: extendArm([1, 0.06, 0])},
  },
  side_plank: {
    hasMat: true,
    view: {yaw: -16, elevation: 16},
    base: {
      yaw: 90,
      rightLeg: {ankle: [-86, 16.5, 0]},
      leftLeg: {ankle: [-84, 7.5, 0]},
      leftArm: {wrist: [54, 4.6, -25], pole: [0, -1, 1], palm: [0, -1, 0], handShape: 'relaxed'},
    },
    start: {
      pelvis: [0, 16.5, 0],
      pitch: 53,
      spineFlexion: -36,
      rightArm: {...extendArm([-1, -0.5, 0.1], 'relaxed'), palm: [0, -1, 0]},
      arrows: [{from: [-44, 36], to: [-44, 58]}],
    },
    end: {
      ...alignBody([-85, 12], 86.8, 16.2),
      rightArm: {
        wrist: [7, 58, 0],
        pole: [0, 1, -0.3],
        fingers: [-0.6, -0.5, 0.7],
        palm: [0, -1, 0],
      },
    },
  },
  russian_twist: {
    hasMat: true,
    view: {yaw: 60, elevation: 24},
    base: {pelvis: [0, 11, 0], pitch: -32, headPitch: 22, legs: plantFoot(66, 10)},
    start: {
      spineTwist: -55,
      rightArm: {wrist: [6, 46, -30], handShape: 'fist'},
      leftArm: {wrist: [1, 44, 35], handShape: 'fist'},
      arrows: [{from: [24, 84], via: [-10, 102], to: [-42, 82]}],
    },
    end: {
      spineTwist: 55,
      rightArm: {wrist: [1, 44, 35], handShape: 'fist'},
      leftArm: {wrist: [6, 46, -30], handShape: 'fist'},
    },
  },
  hollow_hold: {
    hasMat: true,
    start: {
      ...SUPINE,
      legs: bendLeg(88.2, 88.2),
      arms: {...plantHand(6, 27), pole: [0, 0, 1]},
      arrows: [
        {from: [-62, 32], to: [-58, 48]},
        {from: [62, 18], to: [58, 38]},
      ],
    },
    end: {
      ...SUPINE,
      pitch: -76,
      spineFlexion: 42,
      headPitch: 10,
      legs: bendLeg(110, 110),
      arms: {...extendArm([1, 0.32, 0.1]), palm: [0, -1, 0]},
    },
  },
  pallof_press: {
    view: {yaw: 46, elevation: 16},
    base: {...WIDE_STANDING, pelvis: [-4, 91, 0], pitch: 3},
    start: {
      arms: {wrist: [16, 122, 5], pole: [-0.3, -1, 0.7], handShape: 'grip'},
      arrows: [{from: [22, 102], to: [46, 95]}],
    },
    end: {arms: {wrist: [50, 127, 4], handShape: 'grip'}},
    fixtures: createBandAnchor(BAND_ANCHOR),
    createEquipment: skeleton => createBand([computeGripMidpoint(skeleton), BAND_ANCHOR]),
  },
  suitcase_carry: {
    view: {yaw: 38},
    base: {rightArm: {...CARRYING_ARM, offset: [0, -100, 24]}},
    start: {...STANDING, arrows: [{from: [26, 116], to: [52, 113]}]},
    end: {...WALKING, leftArm: bendArm(18, 40)},
    createEquipment: ({arms: [{grip}]}) => createKettlebell(grip.origin, [0, -1, 0], grip.right),
  },
  hanging_knee_raise: {
    view: {yaw: 48, elevation: 6},
    base: createHang(PULL_UP_BAR_HEIGHT),
    start: {arrows: [{from: [20, 62], via: [29, 80], to: [30, 102]}]},
    end: {
      pelvis: [5, PULL_UP_BAR_HEIGHT - 113.5, 0],
      pitch: -9,
      spineFlexion: 18,
      legs: bendLeg(108, 0),
    },
    fixtures: createPullUpBar(),
  },
};
