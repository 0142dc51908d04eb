export const GAMMA = 2.2;

/** sRGB colors of the 2D layers. `background` is the app's hero color, which is behind the images. */
export const COLORS = {
  background: '#181B22',
  arrow: '#34D98C',
  closeUpFill: '#232834',
  closeUpOutline: '#7C859B',
  caption: '#A3A8B4',
};

function createMaterial(hexColor, {specular = 0.04, rimLight = 1} = {}) {
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  return {albedo: channels.map(channel => (channel / 255) ** GAMMA), specular, rimLight};
}

export const MATERIALS = {
  skin: createMaterial('#EEF0F5', {specular: 0.08}),
  hair: createMaterial('#59627A'),
  shirt: createMaterial('#FF8233'),
  shorts: createMaterial('#6B7690'),
  shoe: createMaterial('#FF7A29'),
  sole: createMaterial('#FFFFFF'),
  equipment: createMaterial('#3FA4F5', {specular: 0.25}),
  steel: createMaterial('#AEB6C6', {specular: 0.4}),
  fixture: createMaterial('#5A6378', {specular: 0.1}),
  wall: createMaterial('#3A4152', {specular: 0, rimLight: 0}),
  mat: createMaterial('#384156', {specular: 0, rimLight: 0}),
  floor: createMaterial('#303643', {specular: 0, rimLight: 0}),
};
