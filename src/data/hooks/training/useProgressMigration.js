import {useEffect, useEffectEvent} from 'react';
import {getSessionWorkoutId, getWorkout} from '../../../domain/training/performedWorkouts';
import {
  buildProgressMigrationChanges,
  isProgressValid,
  migrateClock,
} from '../../../domain/training/progressMigration';
import {migrateStoredProgress} from '../../account/workoutStorage';
import {saveWithDerivedRecords} from '../../records/saveRecords';
import {useAccount} from '../useAccount';
import {useWorkoutClock} from './useWorkoutClock';

/** Turns each guided workout that release 0.1.0 left in progress into records and a clock, once. */
export function useProgressMigration() {
  const {deviceStorage, records} = useAccount();
  const {isLoading, updateClock} = useWorkoutClock();

  const migrateProgress = useEffectEvent(async (date, progress) => {
    await records.waitUntilFullyLoaded();
    const workout = getWorkout(records.state.getState().snapshot, getSessionWorkoutId(date));
    if (isProgressValid(progress, workout)) {
      await saveWithDerivedRecords(records, snapshot =>
        buildProgressMigrationChanges({snapshot, workout, progress}),
      );
      await updateClock(() => migrateClock({workout, progress}));
    }
  });
  useEffect(() => {
    if (!isLoading) {
      // After a failure the progress stays stored, and the next launch migrates it.
      migrateStoredProgress(deviceStorage, (date, progress) =>
        migrateProgress(date, progress),
      ).catch(console.error);
    }
  }, [deviceStorage, isLoading]);
}
