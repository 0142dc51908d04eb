import {createBench, createPullUpBar} from '../equipment/fixtures.mjs';
import {createDumbbellPair, createLightDumbbell, createTowel} from '../equipment/handheld.mjs';
import {bendLeg, CARRYING_ARM, extendArm, gripBar, plantFoot, plantHand} from './limbs.mjs';
import {createHang, QUADRUPED, STANDING, WALKING} from './postures.mjs';

const REACHABLE_BAR_HEIGHT = 209.5;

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
  view: {yaw: 30, elevation: 14},
  closeUp: {target: [42, 60, 18], targetRadius: 19, position: [22, 166]},
  createEquipment: ({arms}) => [...createBench(-16), ...createLightDumbbell(arms[0])],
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
    closeUp: {target: [60, 139, 18], targetRadius: 15, position: [62, 62]},
    base: STANDING,
    start: {arms: {...extendArm([1, -0.1, 0], 'fist'), palm: [0, 0, -1]}},
    end: {arms: {...extendArm([1, -0.1, 0], 'spread'), palm: [0, 0, -1]}},
  },
  towel_wring: {
    view: {yaw: 56, elevation: 14},
    closeUp: {target: [48, 124, 0], targetRadius: 24, position: [66, 44]},
    start: {...createTowelPose(90, 90), towelTwist: 120},
    end: {
      ...createTowelPose(35, 150),
      towelTwist: 1300,
      arrows: [
        {from: [42, 28], via: [44, 20], to: [52, 16]},
        {from: [92, 60], via: [90, 68], to: [82, 72]},
      ],
    },
    createEquipment: (skeleton, {towelTwist}) => createTowel(skeleton, towelTwist),
  },
  fingertip_hold: {
    hasMat: true,
    closeUp: {target: [30, 9, 19], targetRadius: 16, position: [104, 58]},
    base: QUADRUPED,
    start: {arrows: [{from: [74, 50], to: [74, 68]}]},
    end: {
      pitch: 64,
      arms: {wrist: [27, 16, 19], fingers: [0.6, -1, 0], palm: [-1, -0.6, 0], handShape: 'tented'},
    },
  },
  wrist_curl: {
    ...WRIST_CURL,
    start: {
      ...createWristCurlPose([1, -0.9, 0], [1, 1, 0]),
      arrows: [{from: [52, 170], via: [48, 183], to: [38, 192]}],
    },
    end: createWristCurlPose([0.7, 1, 0], [-1, 1, 0]),
  },
  reverse_wrist_curl: {
    ...WRIST_CURL,
    start: {
      ...createWristCurlPose([1, -1, 0], [-1, -1, 0]),
      arrows: [{from: [52, 162], via: [50, 178], to: [40, 190]}],
    },
    end: createWristCurlPose([1, 0.9, 0], [1, -1, 0]),
  },
  farmer_carry: {
    base: {arms: CARRYING_ARM},
    start: {...STANDING, arrows: [{from: [24, 116], to: [52, 114]}]},
    end: WALKING,
    createEquipment: createDumbbellPair,
  },
  dead_hang: {
    view: {yaw: 48, elevation: 6},
    base: createHang(REACHABLE_BAR_HEIGHT),
    start: {legs: plantFoot(-2, 10), arrows: [{from: [-18, 10], via: [-27, 20], to: [-31, 34]}]},
    end: {legs: bendLeg(8, -82)},
    createEquipment: () => createPullUpBar(REACHABLE_BAR_HEIGHT),
  },
};
