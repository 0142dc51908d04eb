/**
 * Returns a file for React Native's FormData. Android rejects a part without `type`, and the server
 * reads a part without `name` as text. The server detects the actual format from the content.
 */
export function createPhotoFile(uri) {
  return {uri, name: 'meal.jpg', type: 'image/jpeg'};
}
