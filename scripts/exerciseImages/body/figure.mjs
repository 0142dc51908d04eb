import {createHair, createHead} from './head.mjs';
import {createArm, createLeg, createShoe} from './limbs.mjs';
import {createShirt, createShorts} from './torso.mjs';

/** Returns the solids of the clothed figure. */
export const createFigure = skeleton => [
  createHead(skeleton),
  ...createHair(skeleton),
  createShirt(skeleton),
  ...createShorts(skeleton),
  ...skeleton.arms.map(createArm),
  ...skeleton.legs.map(createLeg),
  ...skeleton.legs.flatMap(createShoe),
];
