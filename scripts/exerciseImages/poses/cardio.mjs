import {computePedalPosition, createExerciseBike, createRower} from '../equipment/machines.mjs';
import {bendArm, bendLeg, gripBar, plantFoot, plantToes} from './limbs.mjs';
import {HIGH_PLANK, JUMPING, STANDING, swapSides, WALKING} from './postures.mjs';

const RUNNING_ARMS = {rightArm: bendArm(-48, 40, 'fist'), leftArm: bendArm(32, 130, 'fist')};

const HIGH_KNEE = {
  ...RUNNING_ARMS,
  pelvis: [2, 99, 0],
  rightLeg: bendLeg(94, -4),
  leftLeg: plantToes(10, 9, 28),
};

function createPedalingPose(crankAngle) {
  const [rightLeg, leftLeg] = [crankAngle, crankAngle + 180].map(angle => {
    const [x, y, z] = computePedalPosition(angle);
    return plantToes(x, z, 14, y + 1);
  });
  return {crankAngle, rightLeg, leftLeg};
}

export const CARDIO_ILLUSTRATIONS = {
  brisk_walk: {
    view: {yaw: 18},
    start: {
      pelvis: [0, 94.5, 0],
      pitch: 3,
      rightLeg: bendLeg(18, -48),
      leftLeg: plantFoot(0, 8, {footYaw: 3}),
      rightArm: bendArm(-8, 62, 'fist'),
      leftArm: bendArm(4, 80, 'fist'),
      arrows: [{from: [24, 40], to: [48, 38]}],
    },
    end: {...WALKING, rightArm: bendArm(-36, 36, 'fist'), leftArm: bendArm(26, 108, 'fist')},
  },
  steady_run: {
    view: {yaw: 18},
    base: {pitch: 8, headPitch: -6},
    start: {
      pelvis: [0, 90, 0],
      rightLeg: bendLeg(8, -88),
      leftLeg: plantFoot(2, 7, {footYaw: 3}),
      rightArm: bendArm(-16, 78, 'fist'),
      leftArm: bendArm(4, 100, 'fist'),
      arrows: [{from: [34, 72], to: [58, 70]}],
    },
    end: {
      ...RUNNING_ARMS,
      pelvis: [6, 93, 0],
      rightLeg: {...bendLeg(64, -24), footPitch: 24},
      leftLeg: plantToes(-30, 7, 58),
    },
  },
  steady_row: {
    hasMat: true,
    view: {yaw: 14, elevation: 10},
    base: {legs: {ankle: [38, 32, 11], footPitch: -46}},
    start: {
      pelvis: [-6, 43, 0],
      pitch: 22,
      headPitch: -18,
      arms: gripBar([73, 71, 20], 80),
      arrows: [{from: [-16, 88], to: [-52, 90]}],
    },
    end: {
      pelvis: [-48, 43, 0],
      pitch: -20,
      headPitch: 18,
      arms: {...gripBar([-40, 72, 20], 90), pole: [-1, -0.3, 0.4]},
    },
    createEquipment: createRower,
  },
  steady_bike: {
    view: {yaw: 20},
    base: {pelvis: [-22, 108, 0], pitch: 38, headPitch: -28, arms: gripBar([55, 111, 21], 65)},
    start: {
      ...createPedalingPose(25),
      arrows: [{from: [-34, 20], via: [-38, 36], to: [-30, 52]}],
    },
    end: createPedalingPose(160),
    createEquipment: (skeleton, {crankAngle}) => createExerciseBike(skeleton, crankAngle),
  },
  jumping_jack: {
    view: {yaw: 74},
    start: {
      ...STANDING,
      legs: plantFoot(0, 8),
      arrows: [1, -1].map(side => ({
        from: [38 * side, 96],
        via: [54 * side, 128],
        to: [48 * side, 162],
      })),
    },
    end: {
      pelvis: [0, 89, 0],
      legs: plantFoot(0, 38, {footYaw: 20}),
      arms: {
        offset: [2, 52, 16],
        pole: [0, 0, 1],
        palm: [1, 0, 0],
        handShape: 'flat',
      },
    },
  },
  high_knees: {
    view: {yaw: 44},
    start: {...swapSides(HIGH_KNEE), arrows: [{from: [56, 70], to: [56, 98]}]},
    end: HIGH_KNEE,
  },
  mountain_climber: {
    hasMat: true,
    base: HIGH_PLANK,
    start: {arrows: [{from: [-34, 12], to: [4, 16]}]},
    end: {pelvis: [-9, 50, 0], pitch: 80, rightLeg: {...bendLeg(52, -88), footPitch: 110}},
  },
  burpee: {
    view: {yaw: 44},
    start: {...HIGH_PLANK, arrows: [{from: [-10, 72], via: [4, 104], to: [8, 144]}]},
    end: JUMPING,
  },
};
