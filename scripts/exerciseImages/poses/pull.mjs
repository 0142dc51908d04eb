import {createBandAnchor, createPullUpBar, PULL_UP_BAR_HEIGHT} from '../equipment/fixtures.mjs';
import {
  createBand,
  createBarbell,
  createDumbbellPair,
  createHeldDumbbell,
} from '../equipment/handheld.mjs';
import {bendLeg, CARRYING_ARM, extendArm, gripBar, plantFoot} from './limbs.mjs';
import {alignBody, createHang, HINGED, PRONE, STANDING} from './postures.mjs';

const BAND_ANCHOR = [92, 108, 0];
const LOW_BAR_HEIGHT = 92;
const PALM_DOWN = [0, -1, 0];
const CHEST_LIFTED = {...PRONE, pitch: 76, spineFlexion: -26, headPitch: -2};

/** A straight body, face up, that rests on its heels. */
const createReversePlank = incline => ({
  ...alignBody([110, 9.5], 87, 180 - incline),
  legs: {ankle: [110, 9.5, 9], footPitch: incline - 80},
});

export const PULL_ILLUSTRATIONS = {
  superman: {
    hasMat: true,
    view: {elevation: 20},
    start: {
      ...PRONE,
      arms: {...extendArm([1, -0.14, 0.16]), palm: PALM_DOWN},
      arrows: [
        {from: [-68, 27], to: [-66, 41]},
        {from: [96, 14], to: [93, 32]},
      ],
    },
    end: {
      ...CHEST_LIFTED,
      legs: {...bendLeg(-104, -104), footPitch: 155},
      arms: {...extendArm([1, 0.17, 0.34]), palm: PALM_DOWN},
    },
  },
  bent_over_y_raise: {
    view: {yaw: 62},
    base: {...HINGED, pitch: 52, headPitch: -10},
    start: {
      arms: extendArm([0, -1, 0], 'fist'),
      arrows: [{from: [38, 66], via: [58, 88], to: [64, 120]}],
    },
    end: {arms: extendArm([0.56, 0.6, 0.66], 'fist')},
  },
  prone_pull_down: {
    hasMat: true,
    view: {yaw: 12, elevation: 32},
    base: CHEST_LIFTED,
    start: {
      arms: {...extendArm([1, 0.1, 0.25]), palm: PALM_DOWN},
      arrows: [{from: [104, 42], to: [68, 46]}],
    },
    end: {arms: {offset: [2, -1, 24], pole: [-1, 0, 0], palm: PALM_DOWN, handShape: 'fist'}},
  },
  band_pull_apart: {
    view: {yaw: 58, elevation: 14},
    base: STANDING,
    start: {
      arms: {...extendArm([1, -0.1, 0], 'grip'), palm: PALM_DOWN},
      arrows: [
        {from: [-26, 128], to: [-52, 126]},
        {from: [58, 128], to: [74, 131]},
      ],
    },
    end: {arms: {...extendArm([0.22, -0.08, 1], 'grip'), pole: [-1, 0, 0], palm: PALM_DOWN}},
    createEquipment: ({arms}) => createBand(arms.map(({grip}) => grip.origin)),
  },
  band_row: {
    view: {yaw: 22},
    base: {...STANDING, pelvis: [-6, 91, 0], pitch: 4},
    start: {
      arms: extendArm([1, -0.42, -0.1], 'grip'),
      arrows: [{from: [66, 136], to: [36, 146]}],
    },
    end: {arms: {offset: [7, -25, 2], handShape: 'grip'}},
    fixtures: createBandAnchor(BAND_ANCHOR),
    createEquipment: ({arms}) =>
      createBand([arms[0].grip.origin, BAND_ANCHOR, arms[1].grip.origin]),
  },
  dumbbell_row: {
    view: {yaw: 24},
    base: {
      pelvis: [-14, 80, 0],
      pitch: 60,
      headPitch: -10,
      rightLeg: plantFoot(-56, 16, {footYaw: 25}),
      leftLeg: plantFoot(22, 12),
      leftArm: {wrist: [14, 63, 13], fingers: [1, -0.7, -0.2], palm: [-0.6, -1, 0]},
    },
    start: {rightArm: CARRYING_ARM, arrows: [{from: [50, 42], to: [50, 76]}]},
    end: {rightArm: {...CARRYING_ARM, offset: [-22, -21, 7], pole: [-1, 1, 0.1]}},
    createEquipment: ({arms}) => createHeldDumbbell(arms[0]),
  },
  barbell_row: {
    view: {yaw: 46},
    base: {...HINGED, pitch: 60},
    start: {arms: gripBar([18, 48, 26], 0), arrows: [{from: [62, 88], to: [56, 118]}]},
    end: {arms: {...gripBar([9, 84, 27], 10), pole: [-1, 1, 0.4]}},
    createEquipment: createBarbell,
  },
  pull_up: {
    view: {yaw: 58, elevation: 6},
    base: createHang(PULL_UP_BAR_HEIGHT),
    start: {arrows: [{from: [32, 112], to: [32, 152]}]},
    end: {
      pelvis: [-8, PULL_UP_BAR_HEIGHT - 56, 0],
      pitch: -7,
      arms: {...gripBar([0, PULL_UP_BAR_HEIGHT, 30], 180), pole: [0.1, -1, 0.4]},
    },
    fixtures: createPullUpBar(),
  },
  biceps_curl: {
    view: {yaw: 36},
    base: STANDING,
    start: {
      arms: {...extendArm([0.14, -1, 0.2], 'grip'), palm: [1, 0, 0]},
      arrows: [{from: [44, 90], via: [54, 110], to: [46, 132]}],
    },
    end: {arms: {offset: [21, -10, 4], palm: [-1, 1, 0], handShape: 'grip'}},
    createEquipment: createDumbbellPair,
  },
  inverted_row: {
    view: {yaw: 50, elevation: 14},
    base: {arms: {...gripBar([0, LOW_BAR_HEIGHT, 30], 165), pole: [0.5, -1, 0.7]}},
    start: {...createReversePlank(12), arrows: [{from: [56, 44], to: [62, 74]}]},
    end: createReversePlank(30),
    fixtures: createPullUpBar(LOW_BAR_HEIGHT),
  },
};
