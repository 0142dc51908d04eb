import {blendShapes, createCapsule, createEllipsoid, createSolid} from '../geometry/shapes.mjs';
import {rotateTransform, toWorldPoint, translateTransform} from '../geometry/transforms.mjs';
import {MATERIALS} from '../palette.mjs';

export function createHead({chest, head}) {
  const toHeadPoint = point => toWorldPoint(head, point);
  const neck = createCapsule(toWorldPoint(chest, [-0.2, 1, 0]), toHeadPoint([-1, 5, 0]), 5.2, 4.8);
  const cranium = createEllipsoid(head, [0.5, 11, 0], [9.3, 9, 7.3]);
  const jaw = createEllipsoid(head, [3.6, 5.4, 0], [5.9, 7, 5.8]);
  const chin = createEllipsoid(head, [6.6, 0.6, 0], [2.4, 2.1, 2.8]);
  const nose = createCapsule(toHeadPoint([9.2, 9.8, 0]), toHeadPoint([10.5, 6.6, 0]), 0.6, 1.1);
  const ears = [1, -1].map(side => createEllipsoid(head, [0, 8, 7.3 * side], [1.6, 2.6, 1]));
  return createSolid(MATERIALS.skin, [
    ...blendShapes(2, [cranium, jaw, chin]),
    ...blendShapes(1, [neck, nose, ...ears]),
  ]);
}

export function createHair({head}) {
  const hairline = rotateTransform(translateTransform(head, [0, 9.6, 0]), {pitch: -33});
  const shapes = [
    createEllipsoid(head, [-0.1, 11.6, 0], [9.9, 9.6, 8]),
    createEllipsoid(head, [4.6, 18, 0], [6.2, 3.4, 5.4]),
  ];
  return createSolid(MATERIALS.hair, blendShapes(2.5, shapes), hairline);
}
