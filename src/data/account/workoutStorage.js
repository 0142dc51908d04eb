const CLOCK_KEY = 'workoutClock';
const PROGRESS_KEY_PREFIX = 'workoutProgress:';
const MIGRATION_KEY = 'isWorkoutProgressMigrated';

/** Resolves to the clock of the guided workout, or null. */
export async function loadWorkoutClock(deviceStorage) {
  return JSON.parse(await deviceStorage.getItem(CLOCK_KEY));
}

export function storeWorkoutClock(deviceStorage, clock) {
  return deviceStorage.setItem(CLOCK_KEY, JSON.stringify(clock));
}

/**
 * Calls `migrateProgress(date, progress)` for each guided workout that release 0.1.0 stored, oldest
 * first, and removes it. After one complete run, it only reads MIGRATION_KEY.
 */
export async function migrateStoredProgress(deviceStorage, migrateProgress) {
  if (await deviceStorage.getItem(MIGRATION_KEY)) {
    return;
  }
  const keys = (await deviceStorage.listKeys()).filter(key => key.startsWith(PROGRESS_KEY_PREFIX));
  for (const key of keys.sort()) {
    const progress = JSON.parse(await deviceStorage.getItem(key));
    await migrateProgress(key.slice(PROGRESS_KEY_PREFIX.length), progress);
    await deviceStorage.removeItem(key);
  }
  await deviceStorage.setItem(MIGRATION_KEY, 'true');
}
