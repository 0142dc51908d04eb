import sharp from 'sharp';
import {DARK_COLORS} from '../../src/theme/colors.js';
import {ICON_GLOW, LAUNCH_LOGO_SIZE, layOutLogo} from './logo.mjs';

const ICON_LAYOUT = {canvasSize: 1024, logoSize: 680};
const LAUNCH_SCALES = [2, 3];
const ICON_BACKGROUND = `
  <radialGradient id="glow" cx="${ICON_GLOW.x}" cy="${ICON_GLOW.y}" r="${ICON_GLOW.radius}">
    <stop offset="0" stop-color="${ICON_GLOW.color}"/>
    <stop offset="1" stop-color="${DARK_COLORS.background}"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#glow)"/>`;

function renderLogo(layout, background = '') {
  const {offset, scale, strokes} = layOutLogo(layout);
  const paths = strokes.map(
    ({path, width, color, lineCap}) =>
      `<path d="${path}" stroke="${color}" stroke-width="${width}" stroke-linecap="${lineCap}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${layout.canvasSize}" height="${layout.canvasSize}">
    ${background}
    <g fill="none" transform="translate(${offset} ${offset}) scale(${scale})">${paths.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png({compressionLevel: 9});
}

function createContents(entries) {
  return `${JSON.stringify({...entries, info: {author: 'xcode', version: 1}}, null, 2)}\n`;
}

const createAppearance = value => ({appearances: [{appearance: 'luminosity', value}]});

function createColor(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(channel => `0x${channel}`);
  return {
    idiom: 'universal',
    color: {'color-space': 'srgb', components: {red, green, blue, alpha: '1.000'}},
  };
}

async function createAppIcon() {
  const image = {idiom: 'universal', platform: 'ios', size: '1024x1024'};
  const monochromeIcon = renderLogo({...ICON_LAYOUT, isMonochrome: true});
  return {
    'AppIcon.appiconset/Contents.json': createContents({
      images: [
        {...image, filename: 'default.png'},
        {...image, ...createAppearance('dark'), filename: 'dark.png'},
        {...image, ...createAppearance('tinted'), filename: 'tinted.png'},
      ],
    }),
    // App Store Connect rejects a default icon with an alpha channel.
    'AppIcon.appiconset/default.png': await renderLogo(ICON_LAYOUT, ICON_BACKGROUND)
      .flatten()
      .toBuffer(),
    'AppIcon.appiconset/dark.png': await renderLogo(ICON_LAYOUT).toBuffer(),
    'AppIcon.appiconset/tinted.png': await monochromeIcon.flatten().toBuffer(),
  };
}

async function createLaunchLogo() {
  const files = {
    'LaunchLogo.imageset/Contents.json': createContents({
      images: LAUNCH_SCALES.map(scale => ({
        idiom: 'universal',
        scale: `${scale}x`,
        filename: `logo@${scale}x.png`,
      })),
    }),
  };
  for (const scale of LAUNCH_SCALES) {
    const size = LAUNCH_LOGO_SIZE * scale;
    const image = renderLogo({canvasSize: size, logoSize: size});
    files[`LaunchLogo.imageset/logo@${scale}x.png`] = await image.toBuffer();
  }
  return files;
}

/** Returns each file's content by its path in the asset catalog. */
export async function createIosAssets() {
  return {
    ...(await createAppIcon()),
    ...(await createLaunchLogo()),
    'AccentColor.colorset/Contents.json': createContents({
      colors: [
        createColor(DARK_COLORS.accent),
        {...createColor(DARK_COLORS.accentText), ...createAppearance('dark')},
      ],
    }),
    'LaunchBackground.colorset/Contents.json': createContents({
      colors: [createColor(DARK_COLORS.background)],
    }),
  };
}
