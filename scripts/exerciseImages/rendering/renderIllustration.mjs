import {createScenes} from '../scene.mjs';
import {drawArrow} from './arrows.mjs';
import {createCamera} from './camera.mjs';
import {drawCloseUp} from './closeUp.mjs';
import {rasterizeScene} from './rasterizer.mjs';
import {fitViewports} from './viewports.mjs';

const STANDING_VIEW = {yaw: 30, elevation: 10};
const MAT_VIEW = {yaw: 16, elevation: 14};

async function renderFrame(scene, camera, viewport) {
  const {left, top, width, height, scale} = viewport;
  const overlay = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <g transform="scale(${scale},${-scale}) translate(${-left},${-top})">
        ${scene.closeUp ? await drawCloseUp(scene, camera, scale) : ''}
        ${scene.arrows.map(drawArrow).join('')}
      </g>
    </svg>`;
  // React Native documents WebP on Android as needing an extra native module; indexed PNG does not.
  const png = await rasterizeScene(scene.solids, camera, viewport)
    .composite([{input: Buffer.from(overlay)}])
    .png({palette: true, dither: 0.5, compressionLevel: 9})
    .toBuffer();
  return {frameName: scene.frameName, png};
}

/** Returns [{frameName, png}] for the start and end frames. */
export function renderIllustration(illustration) {
  const {hasMat = false, view} = illustration;
  const camera = createCamera({...(hasMat ? MAT_VIEW : STANDING_VIEW), ...view});
  const scenes = createScenes(illustration);
  const viewports = fitViewports(scenes, camera, {isAligned: hasMat});
  return Promise.all(scenes.map((scene, index) => renderFrame(scene, camera, viewports[index])));
}
