import sharp from 'sharp';
import {GAMMA} from '../palette.mjs';
import {createShader} from './lighting.mjs';
import {createRayCaster} from './rayMarcher.mjs';

const CHANNEL_COUNT = 4;
/** A pixel is supersampled when a channel differs from a neighbor's by more than this. */
const EDGE_THRESHOLD = 20;
const CENTER_SAMPLES = [[0.5, 0.5]];
const EDGE_SAMPLES = [
  [0.1, 0.3],
  [0.3, 0.9],
  [0.5, 0.5],
  [0.7, 0.1],
  [0.9, 0.7],
];

function findEdgePixels(pixels, width) {
  const pixelIndexes = new Set();
  for (const stride of [CHANNEL_COUNT, CHANNEL_COUNT * width]) {
    for (let offset = stride; offset < pixels.length; offset++) {
      if (Math.abs(pixels[offset] - pixels[offset - stride]) > EDGE_THRESHOLD) {
        pixelIndexes.add(Math.floor(offset / CHANNEL_COUNT));
        pixelIndexes.add(Math.floor((offset - stride) / CHANNEL_COUNT));
      }
    }
  }
  return pixelIndexes;
}

/**
 * Returns a transparent sharp image of `solids`. In `viewport`, `left` and `top` are view
 * coordinates, `width` and `height` are pixels, and `scale` is pixels per centimetre.
 */
export function rasterizeScene(solids, camera, {left, top, width, height, scale}) {
  const castRay = createRayCaster(solids, camera);
  const shadeSurface = createShader(solids, camera);
  const pixels = new Uint8ClampedArray(width * height * CHANNEL_COUNT);

  function renderPixel(pixelIndex, samples) {
    const column = pixelIndex % width;
    const row = Math.floor(pixelIndex / width);
    const colors = [];
    for (const sample of samples) {
      const surface = castRay(left + (column + sample[0]) / scale, top - (row + sample[1]) / scale);
      if (surface) {
        colors.push(shadeSurface(surface));
      }
    }
    if (colors.length === 0) {
      return;
    }
    const offset = pixelIndex * CHANNEL_COUNT;
    for (let channel = 0; channel < 3; channel++) {
      const mean = colors.reduce((sum, color) => sum + color[channel], 0) / colors.length;
      pixels[offset + channel] = 255 * mean ** (1 / GAMMA);
    }
    pixels[offset + 3] = (255 * colors.length) / samples.length;
  }

  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    renderPixel(pixelIndex, CENTER_SAMPLES);
  }
  for (const pixelIndex of findEdgePixels(pixels, width)) {
    renderPixel(pixelIndex, EDGE_SAMPLES);
  }
  return sharp(pixels, {raw: {width, height, channels: CHANNEL_COUNT}});
}
