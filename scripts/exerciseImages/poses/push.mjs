import {BENCH_HEIGHT, createBench} from '../equipment/fixtures.mjs';
import {createDumbbellPair} from '../equipment/handheld.mjs';
import {bendLeg, gripBar, plantFoot, plantHand, plantToes} from './limbs.mjs';
import {alignBody, createPlank, HIGH_PLANK, STANDING, SUPINE} from './postures.mjs';

const LOWERED_ELBOW_POLE = [-1, 0.8, 0.5];

const createKneePlank = incline => ({
  ...alignBody([-46, 5.2], 44, incline),
  legs: bendLeg(incline - 90, -118),
});

export const PUSH_ILLUSTRATIONS = {
  knee_push_up: {
    hasMat: true,
    base: {headPitch: -6, arms: {...plantHand(32, 25), pole: LOWERED_ELBOW_POLE}},
    start: {...createKneePlank(35), arrows: [{from: [68, 50], to: [68, 24]}]},
    end: createKneePlank(11),
  },
  push_up: {
    hasMat: true,
    base: HIGH_PLANK,
    start: {arrows: [{from: [76, 46], to: [76, 20]}]},
    end: {...createPlank(3.5), arms: {...HIGH_PLANK.arms, pole: LOWERED_ELBOW_POLE}},
  },
  pike_push_up: {
    hasMat: true,
    base: {arms: {...plantHand(44, 24), pole: [-1, 0.3, 0.4]}},
    start: {
      pelvis: [-15, 92, 0],
      pitch: 140,
      legs: plantToes(-48, 9, 42),
      arrows: [{from: [48, 66], to: [62, 38]}],
    },
    end: {pelvis: [12, 73, 0], pitch: 136, headPitch: -8, legs: plantToes(-48, 9, 60)},
  },
  bench_dip: {
    view: {yaw: 24},
    base: {
      legs: plantFoot(62, 11, {footYaw: 3}),
      arms: {...plantHand(-21, 22, BENCH_HEIGHT), pole: [-1, 0.3, 0.1], handShape: 'relaxed'},
    },
    start: {pelvis: [0, 51, 0], pitch: -8, headPitch: 8, arrows: [{from: [30, 112], to: [30, 80]}]},
    end: {pelvis: [2, 25, 0], pitch: 2},
    createEquipment: () => createBench(-27),
  },
  dumbbell_floor_press: {
    hasMat: true,
    view: {yaw: 24, elevation: 22},
    base: {...SUPINE, legs: plantFoot(50, 12)},
    start: {
      arms: {...gripBar([-28, 37, 39], 180), pole: [0.5, -1, 0.6]},
      arrows: [{from: [-44, 46], to: [-44, 74]}],
    },
    end: {arms: gripBar([-43, 74.5, 20], 180)},
    createEquipment: createDumbbellPair,
  },
  overhead_press: {
    view: {yaw: 62},
    base: STANDING,
    start: {
      arms: {...gripBar([12, 156, 36], 180), pole: [0.3, -1, 0.4]},
      arrows: [
        {from: [-28, 164], to: [-24, 192]},
        {from: [38, 168], to: [34, 196]},
      ],
    },
    end: {arms: {...gripBar([4, 209.5, 23], 180), shoulderLift: 3, pole: [0.3, 0, 1]}},
    createEquipment: createDumbbellPair,
  },
};
