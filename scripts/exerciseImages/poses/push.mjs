import {BENCH_HEIGHT, createBench} from '../equipment/fixtures.mjs';
import {createBarbell, createDumbbellPair} from '../equipment/handheld.mjs';
import {bendLeg, gripBar, plantFoot, plantHand, plantToes} from './limbs.mjs';
import {alignBody, createPlank, HIGH_PLANK, STANDING, SUPINE} from './postures.mjs';

const LOWERED_ELBOW_POLE = [-1, 0.8, 0.5];
const NEUTRAL_GRIP = {fingers: [0, 1, 0], palm: [0, 0, -1], handShape: 'grip'};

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
    base: {arms: {...plantHand(42, 24), pole: [-1, 0.3, 0.4]}},
    start: {
      pelvis: [-15, 93, 0],
      pitch: 138,
      headPitch: -22,
      legs: plantToes(-48, 9, 42),
      arrows: [{from: [48, 66], to: [62, 38]}],
    },
    end: {pelvis: [14, 75, 0], pitch: 136, headPitch: -8, legs: plantToes(-48, 9, 60)},
  },
  bench_dip: {
    view: {yaw: 24},
    base: {
      legs: plantFoot(62, 11, {footYaw: 3}),
      arms: {...plantHand(-21, 22, BENCH_HEIGHT), pole: [-1, 0.3, 0.1], handShape: 'relaxed'},
    },
    start: {
      pelvis: [3, 51.5, 0],
      pitch: -12,
      headPitch: 8,
      arrows: [{from: [30, 112], to: [30, 80]}],
    },
    end: {pelvis: [3, 26, 0], pitch: 2},
    fixtures: createBench(-27),
  },
  dumbbell_floor_press: {
    hasMat: true,
    view: {yaw: -20, elevation: 11},
    base: {...SUPINE, legs: plantFoot(50, 12)},
    start: {
      arms: {...NEUTRAL_GRIP, grip: [-22, 38.5, 29], pole: [0.5, -1, 0.3]},
      arrows: [{from: [-30, 60], to: [-34, 80]}],
    },
    end: {arms: {...NEUTRAL_GRIP, grip: [-43, 74.4, 17]}},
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
    end: {arms: {...gripBar([4, 210.8, 23], 180), pole: [0.3, 0, 1]}},
    createEquipment: createDumbbellPair,
  },
  barbell_bench_press: {
    view: {yaw: -40, elevation: 26},
    base: {...SUPINE, pelvis: [0, BENCH_HEIGHT + 11, 0], legs: plantFoot(42, 24)},
    start: {
      arms: {...gripBar([-36, 69, 34], 180), pole: [0.4, -1, 0.6]},
      arrows: [{from: [-28, 88], to: [-28, 116]}],
    },
    end: {arms: {...gripBar([-46, 114, 34], 180), pole: [0.4, 0, 1]}},
    fixtures: createBench(-34, {yaw: 90, halfLength: 48}),
    createEquipment: createBarbell,
  },
};
