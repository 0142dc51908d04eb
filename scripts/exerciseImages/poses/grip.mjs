import {createArm} from '../body/limbs.mjs';
import {createPlyoBox, createPullUpBar} from '../equipment/fixtures.mjs';
import {createDumbbellPair, createLightDumbbell, createTowel} from '../equipment/handheld.mjs';
import {bendLeg, CARRYING_ARM, extendArm, gripBar, plantFoot, plantHand} from './limbs.mjs';
import {createHang, QUADRUPED, STANDING, WALKING} from './postures.mjs';

const REACHABLE_BAR_HEIGHT = 209.2;

const createRightArm = ({arms}) => [createArm(arms[0])];

/** Seated, with the right forearm along the thigh and the wrist just past the knee. */
const createWristCurlPose = (fingers, palm) => ({
  pelvis: [-14, 52, 0],
  pitch: 42,
  spineFlexion: 8,
  headPitch: -16,
  legs: plantFoot(30, 17),
  rightArm: {wrist: [42, 59.5, 18], pole: [-1, -1, 0], fingers, palm, handShape: 'grip'},
  leftArm: {...plantHand(18, 19, 58), fingers: [1, -0.2, -0.4], pole: [-0.6, 0, 1]},
});

const WRIST_CURL = {
  view: {yaw: -26, elevation: 16},
  closeUp: {
    target: [46, 60, 18],
    targetRadius: 17,
    position: [58, 156],
    createBodyParts: createRightArm,
  },
  fixtures: createPlyoBox(-16),
  createEquipment: ({arms}) => createLightDumbbell(arms[0]),
};

const createTowelPose = (rightKnuckleAngle, leftKnuckleAngle) => ({
  ...STANDING,
  headPitch: 12,
  rightArm: gripBar([50, 124, 10], rightKnuckleAngle),
  leftArm: gripBar([50, 124, 10], leftKnuckleAngle),
});

export const GRIP_ILLUSTRATIONS = {
  finger_flick: {
    view: {yaw: 24},
    closeUp: {
      target: [60, 139, 18],
      targetRadius: 15,
      position: [62, 66],
      createBodyParts: createRightArm,
    },
    base: STANDING,
    start: {arms: {...extendArm([1, -0.1, 0], 'fist'), palm: [0, 0, -1]}},
    end: {arms: {...extendArm([1, -0.1, 0], 'spread'), palm: [0, 0, -1]}},
  },
  towel_wring: {
    view: {yaw: 56, elevation: 14},
    closeUp: {
      target: [48, 124, 0],
      targetRadius: 24,
      position: [66, 48],
      createBodyParts: ({arms}) => arms.map(createArm),
    },
    start: {...createTowelPose(90, 90), towelTwist: 120},
    end: {
      ...createTowelPose(48, 132),
      towelTwist: 1300,
      arrows: [
        {from: [62, 32], via: [60, 23], to: [53, 19]},
        {from: [90, 62], via: [89, 71], to: [82, 76]},
      ],
    },
    createEquipment: (skeleton, {towelTwist}) => createTowel(skeleton, towelTwist),
  },
  fingertip_hold: {
    hasMat: true,
    view: {yaw: 34},
    closeUp: {
      target: [31, 8, 19],
      targetRadius: 15,
      position: [100, 44],
      createBodyParts: createRightArm,
    },
    base: QUADRUPED,
    start: {arrows: [{from: [110, 44], to: [110, 64]}]},
    end: {
      pitch: 64.5,
      arms: {wrist: [25, 14, 19], fingers: [1, -0.62, 0], palm: [0, -1, 0], handShape: 'tented'},
    },
  },
  wrist_curl: {
    ...WRIST_CURL,
    start: {
      ...createWristCurlPose([1, -0.9, 0], [1, 1, 0]),
      arrows: [{from: [88, 167], via: [82, 178], to: [72, 185]}],
    },
    end: createWristCurlPose([0.7, 1, 0], [-1, 1, 0]),
  },
  reverse_wrist_curl: {
    ...WRIST_CURL,
    start: {
      ...createWristCurlPose([1, -1, 0], [-1, -1, 0]),
      arrows: [{from: [88, 152], via: [86, 167], to: [76, 179]}],
    },
    end: createWristCurlPose([1, 1.3, 0], [1, -1, 0]),
  },
  farmer_carry: {
    base: {arms: CARRYING_ARM},
    start: {...STANDING, arrows: [{from: [24, 116], to: [52, 114]}]},
    end: WALKING,
    createEquipment: createDumbbellPair,
  },
  dead_hang: {
    view: {yaw: 54, elevation: 6},
    base: createHang(REACHABLE_BAR_HEIGHT),
    start: {legs: plantFoot(-2, 10), arrows: [{from: [-18, 10], via: [-27, 20], to: [-31, 34]}]},
    end: {legs: bendLeg(12, -72)},
    fixtures: createPullUpBar(REACHABLE_BAR_HEIGHT),
  },
};
