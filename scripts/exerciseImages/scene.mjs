import {createFigure} from './body/figure.mjs';
import {solveSkeleton} from './body/skeleton.mjs';

export const FRAME_NAMES = ['start', 'end'];

/** Returns the skeleton of one frame, and the solids of its figure and equipment. */
export function createScene(illustration, frameName) {
  const pose = {...illustration.base, ...illustration[frameName]};
  const skeleton = solveSkeleton(pose);
  const equipment = illustration.createEquipment?.(skeleton, pose) ?? [];
  return {skeleton, solids: [...createFigure(skeleton), ...equipment], arrows: pose.arrows ?? []};
}
