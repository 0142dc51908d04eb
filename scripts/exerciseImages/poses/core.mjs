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
      arms: {wrist: [71, 4, 13], pole: [-1, -1, 0.1], palm: [0, 0, -1], handShape: 'fist'},
    },
    start: {
      pelvis: [-3, 19, 0],
      pitch: 72,
      legs: plantToes(-90, 8, 84),
      arrows: [{from: [-26, 32], to: [-26, 48]}],
    },
    end: createPlank(7.5),
  },
  dead_bug: {
    hasMat: true,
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
    view: {yaw: 10},
    base: {
      yaw: 90,
      rightLeg: {ankle: [-84, 6, 0]},
      leftLeg: {ankle: [-86, 15, 0]},
      rightArm: {wrist: [52, 4, 26], pole: [0, -1, -1], palm: [0, -1, 0], handShape: 'flat'},
    },
    start: {
      pelvis: [0, 16.5, 0],
      pitch: 44,
      spineFlexion: -50,
      leftArm: {wrist: [-6, 38, -4], pole: [0, 1, 0], palm: [0, -1, 0]},
      arrows: [{from: [-30, 38], to: [-30, 60]}],
    },
    end: {
      ...alignBody([-85, 10.5], 86.8, 17.3),
      leftArm: {...extendArm([0, 1, 0]), pole: [0, 0, 1], palm: [0, 0, -1]},
    },
  },
  russian_twist: {
    hasMat: true,
    view: {yaw: 50, elevation: 22},
    base: {pelvis: [0, 11, 0], pitch: -32, headPitch: 22, legs: plantFoot(66, 10)},
    start: {
      spineTwist: -55,
      rightArm: {wrist: [6, 46, -30], handShape: 'fist'},
      leftArm: {wrist: [1, 44, 35], handShape: 'fist'},
      arrows: [{from: [22, 84], via: [-14, 98], to: [-46, 78]}],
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
      legs: bendLeg(87, 87),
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
      arms: {...extendArm([1, 0.1, 0.12]), palm: [0, -1, 0]},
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
    createEquipment: skeleton => [
      ...createBandAnchor(BAND_ANCHOR),
      ...createBand([computeGripMidpoint(skeleton), BAND_ANCHOR]),
    ],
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
    end: {pelvis: [5, 109, 0], pitch: -9, spineFlexion: 18, legs: bendLeg(106, 8)},
    createEquipment: () => createPullUpBar(),
  },
};
