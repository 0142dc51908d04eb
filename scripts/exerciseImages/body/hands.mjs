// Hand coordinates: x out of the palm, y along the fingers, z towards the left hand's thumb.
import {blendShapes, createBox, createEllipsoid, createTube} from '../geometry/shapes.mjs';
import {rotateTransform, toWorldPoint, translateTransform} from '../geometry/transforms.mjs';

const FINGERS = [
  {knuckleY: 9.1, knuckleZ: 2.9, length: 8.2},
  {knuckleY: 9.4, knuckleZ: 0.95, length: 9},
  {knuckleY: 9.1, knuckleZ: -0.95, length: 8.4},
  {knuckleY: 8.5, knuckleZ: -2.85, length: 6.8},
];
const PHALANX_FRACTIONS = [0.46, 0.3, 0.24];

/** `flexion` is per finger joint, `spread` is degrees per centimetre of knuckleZ. */
const HAND_SHAPES = {
  relaxed: {flexion: [16, 26, 16], spread: 0.5, thumbJoint: [2, 6, 4.6], thumbTip: [2.8, 9.4, 4.2]},
  flat: {flexion: [0, 0, 0], spread: 1, thumbJoint: [0.6, 5.6, 5.2], thumbTip: [0.5, 9, 6.2]},
  spread: {flexion: [-8, 0, 0], spread: 7.5, thumbJoint: [0.4, 4.6, 6.4], thumbTip: [0, 6.4, 9.8]},
  fist: {flexion: [82, 100, 60], spread: 0, thumbJoint: [3.2, 5.6, 4.2], thumbTip: [5, 7.4, 1.4]},
  grip: {flexion: [55, 72, 58], spread: 0, thumbJoint: [3.6, 4.8, 4], thumbTip: [5.6, 6.8, 2.4]},
  tented: {flexion: [42, 12, 4], spread: 9, thumbJoint: [4.6, 4.4, 4.6], thumbTip: [9.6, 5.6, 5.8]},
};

function createFinger({hand, thumbSide}, {knuckleY, knuckleZ, length}, {flexion, spread}) {
  const knuckle = translateTransform(hand, [0, knuckleY, knuckleZ * thumbSide]);
  let joint = rotateTransform(knuckle, {roll: spread * knuckleZ * thumbSide});
  const jointPoints = PHALANX_FRACTIONS.map((fraction, index) => {
    const phalanx = rotateTransform(joint, {pitch: flexion[index]});
    joint = translateTransform(phalanx, [0, length * fraction, 0]);
    return joint.origin;
  });
  return createTube([knuckle.origin, ...jointPoints], 1);
}

export function createHandShapes(arm) {
  const {hand} = arm;
  const thumbSide = -arm.side;
  const handShape = HAND_SHAPES[arm.handShape];
  const thumbPoints = [[0.5, 2.4, 2], handShape.thumbJoint, handShape.thumbTip].map(([x, y, z]) =>
    toWorldPoint(hand, [x, y, z * thumbSide]),
  );
  return [
    ...blendShapes(1.6, [
      createBox(hand, [0, 5.8, 0], [1.3, 4, 3.7], 1.3),
      createEllipsoid(hand, [0.7, 3.4, 1.4 * thumbSide], [1.5, 2.8, 2.2]),
    ]),
    ...blendShapes(0.5, createTube(thumbPoints, 1.15)),
    ...blendShapes(
      0.25,
      FINGERS.flatMap(finger => createFinger({hand, thumbSide}, finger, handShape)),
    ),
  ];
}
