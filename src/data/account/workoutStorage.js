const CLOCK_KEY = 'workoutClock';
const getProgressKey = date => `workoutProgress:${date}`;

/** Resolves to the clock of the guided workout, or null. */
export async function loadWorkoutClock(deviceStorage) {
  return JSON.parse(await deviceStorage.getItem(CLOCK_KEY));
}

export function storeWorkoutClock(deviceStorage, clock) {
  return deviceStorage.setItem(CLOCK_KEY, JSON.stringify(clock));
}

/** Resolves to the guided workout progress that format 1 stored for `date`, or null. */
export async function loadWorkoutProgress(deviceStorage, date) {
  return JSON.parse(await deviceStorage.getItem(getProgressKey(date)));
}

export function removeWorkoutProgress(deviceStorage, date) {
  return deviceStorage.removeItem(getProgressKey(date));
}
