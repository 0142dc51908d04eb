const getStorageKey = date => `workoutProgress:${date}`;

/** Resolves to the guided workout progress stored for `date`, or null. */
export async function loadWorkoutProgress(deviceStorage, date) {
  return JSON.parse(await deviceStorage.getItem(getStorageKey(date)));
}

/** A null `progress` removes the stored one. */
export function storeWorkoutProgress(deviceStorage, date, progress) {
  const key = getStorageKey(date);
  return progress
    ? deviceStorage.setItem(key, JSON.stringify(progress))
    : deviceStorage.removeItem(key);
}
