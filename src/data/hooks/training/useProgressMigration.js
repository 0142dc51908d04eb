import {useEffect, useEffectEvent} from 'react';
import {addDays, toLocalDate} from '../../../domain/dates';
import {getSessionWorkoutId, getWorkout} from '../../../domain/training/performedWorkouts';
import {
  buildProgressMigrationChanges,
  isProgressValid,
  migrateClock,
} from '../../../domain/training/progressMigration';
import {isWorkout} from '../../../domain/training/workouts';
import {loadWorkoutProgress, removeWorkoutProgress} from '../../account/workoutStorage';
import {saveWithDerivedRecords} from '../../records/saveRecords';
import {useAccount} from '../useAccount';
import {useWorkoutClock} from './useWorkoutClock';

const SEARCH_DAY_COUNT = 14;

/** Turns each guided workout that format 1 left under way into records and a clock, at launch. */
export function useProgressMigration() {
  const {deviceStorage, records} = useAccount();
  const {isLoading, updateClock} = useWorkoutClock();
  const getSnapshot = () => records.state.getState().snapshot;

  async function migrateProgress(date) {
    const progress = await loadWorkoutProgress(deviceStorage, date);
    if (!progress) {
      return;
    }
    const workout = getWorkout(getSnapshot(), getSessionWorkoutId(date));
    if (isProgressValid(progress, workout)) {
      await saveWithDerivedRecords(records, snapshot =>
        buildProgressMigrationChanges({snapshot, workout, progress}),
      );
      await updateClock(() => migrateClock({workout, progress}));
    }
    await removeWorkoutProgress(deviceStorage, date);
  }

  const migrateAllProgress = useEffectEvent(async () => {
    const [startDate, endDate] = [-SEARCH_DAY_COUNT, SEARCH_DAY_COUNT].map(dayOffset =>
      addDays(toLocalDate(Date.now()), dayOffset),
    );
    for (const {date} of getSnapshot()
      .listBetween('sessions', startDate, endDate)
      .filter(isWorkout)) {
      await migrateProgress(date);
    }
  });
  useEffect(() => {
    if (!isLoading) {
      // After a failure the progress stays stored, and the next launch migrates it.
      migrateAllProgress().catch(console.error);
    }
  }, [isLoading]);
}
