import {createFigure} from './body/figure.mjs';
import {solveSkeleton} from './body/skeleton.mjs';
import {createFloorDisc, createMat} from './equipment/floor.mjs';
import {listShapes} from './geometry/shapes.mjs';

export const FRAME_NAMES = ['start', 'end'];

function createScene(illustration, frameName) {
  const {base, closeUp, createEquipment, fixtures = []} = illustration;
  const pose = {...base, ...illustration[frameName]};
  const skeleton = solveSkeleton(pose);
  const equipment = createEquipment?.(skeleton, pose) ?? [];
  return {
    frameName,
    skeleton,
    solids: [...createFigure(skeleton), ...equipment, ...fixtures],
    arrows: pose.arrows ?? [],
    closeUp,
    closeUpSolids: closeUp ? [...closeUp.createBodyParts(skeleton), ...equipment] : [],
  };
}

/** Returns the start and end scenes of `illustration`, on one floor that fits both. */
export function createScenes(illustration) {
  const scenes = FRAME_NAMES.map(frameName => createScene(illustration, frameName));
  const shapes = scenes.flatMap(({solids}) => listShapes(solids));
  const floor = illustration.hasMat ? createMat(shapes) : createFloorDisc(shapes);
  return scenes.map(scene => ({
    ...scene,
    solids: [...scene.solids, floor],
    closeUpSolids: [...scene.closeUpSolids, floor],
  }));
}
