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

/** One volume under two clip planes: the hairline of the forehead, and that from temple to nape. */
export function createHair({head}) {
  const shapes = blendShapes(2.5, [
    createEllipsoid(head, [0, 11.4, 0], [9.8, 9.4, 7.9]),
    createEllipsoid(head, [3.8, 18, 0], [5.8, 3.4, 5.2]),
  ]);
  const hairlines = [
    rotateTransform(translateTransform(head, [0, 14.4, 0]), {pitch: -10}),
    rotateTransform(translateTransform(head, [0, 8.6, 0]), {pitch: -48}),
  ];
  return hairlines.map(hairline => createSolid(MATERIALS.hair, shapes, hairline));
}
