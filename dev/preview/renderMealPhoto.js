import {MEAL_SCENE} from '../camera/scenes';

/** A browser's FormData takes a File, where React Native's reads the file at `uri`. */
export async function renderMealPhoto() {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(MEAL_SCENE)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({type: 'image/jpeg'});
  const file = new File([blob], 'meal.jpg', {type: blob.type});
  return Object.assign(file, {uri: URL.createObjectURL(blob)});
}
