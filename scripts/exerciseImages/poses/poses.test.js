import catalog from '../../../src/domain/training/exerciseCatalog.json';
import {createFigure} from '../body/figure.mjs';
import {computeExtent, listShapes} from '../geometry/shapes.mjs';
import {createScenes} from '../scene.mjs';
import {ILLUSTRATIONS} from './index.mjs';

const TOLERANCE_CM = 1.25;

/** Returns "<id> <frameName>" for each frame whose skeleton fails `isValid`. */
const listInvalidFrames = isValid =>
  Object.entries(ILLUSTRATIONS).flatMap(([id, illustration]) =>
    createScenes(illustration)
      .filter(({skeleton}) => !isValid(skeleton))
      .map(({frameName}) => `${id} ${frameName}`),
  );

describe('ILLUSTRATIONS', () => {
  it('has an entry for each catalog id and no other', () => {
    expect(Object.keys(ILLUSTRATIONS).sort()).toEqual(catalog.map(({id}) => id).sort());
  });

  it('keeps every hand and foot target within reach of its limb', () => {
    const isWithinReach = ({arms, legs}) =>
      [...arms, ...legs].every(({contactError}) => contactError < TOLERANCE_CM);

    expect(listInvalidFrames(isWithinReach)).toEqual([]);
  });

  it('keeps the figure above the floor', () => {
    const isAboveFloor = skeleton =>
      computeExtent(listShapes(createFigure(skeleton)), [0, 1, 0]).min > -TOLERANCE_CM;

    expect(listInvalidFrames(isAboveFloor)).toEqual([]);
  });
});
