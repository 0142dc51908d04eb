import {useEffect, useEffectEvent} from 'react';
import {getWorkout} from '../../../domain/training/performedWorkouts';
import {buildExpiredSetChanges} from '../../../domain/training/setChanges';
import {
  advanceClock,
  findTimedSet,
  listTimerAlerts,
  reconcileClock,
  removeExpiredSets,
} from '../../../domain/training/workoutClock';
import {useClockValue} from '../useClock';
import {useRecordMutation} from '../useRecordMutation';
import {useSnapshot} from '../useRecords';
import {useServices} from '../useServices';
import {useWorkoutClock} from './useWorkoutClock';

const EXPIRY_POLL_INTERVAL_MS = 100;

function useExpiredSetSaving({storedClock, updateClock}) {
  const saveSets = useRecordMutation((clock, snapshot) =>
    buildExpiredSetChanges({snapshot, clock}),
  );
  const expiredCount = useClockValue(
    now => (storedClock ? advanceClock(storedClock, now).expiredSets.length : 0),
    storedClock && findTimedSet(storedClock) ? EXPIRY_POLL_INTERVAL_MS : undefined,
  );

  const saveExpiredSets = useEffectEvent(async () => {
    const savedClock = advanceClock(storedClock, Date.now());
    await saveSets.mutateAsync(savedClock);
    await updateClock(
      clock => clock && removeExpiredSets(advanceClock(clock, Date.now()), savedClock),
    );
  });
  useEffect(() => {
    if (expiredCount > 0) {
      // After a failure the sets stay in the stored clock, and its next change saves them.
      saveExpiredSets().catch(console.error);
    }
  }, [expiredCount, storedClock]);
}

/**
 * Keeps the guided workout's timers working on every screen and after a restart: saves each set
 * whose timer expires, stops the timers of a changed workout, and schedules their notifications.
 */
export function useWorkoutTimers() {
  const {notifications} = useServices();
  const snapshot = useSnapshot();
  const {storedClock, isLoading, updateClock} = useWorkoutClock();

  useExpiredSetSaving({storedClock, updateClock});

  const reconcileStoredClock = useEffectEvent(() => {
    const clock = storedClock && advanceClock(storedClock, Date.now());
    const nextClock = clock && reconcileClock(clock, getWorkout(snapshot, clock.workoutId));
    if (nextClock !== clock) {
      updateClock(current => (current === storedClock ? nextClock : current)).catch(console.error);
    }
  });
  useEffect(() => reconcileStoredClock(), [snapshot, isLoading]);

  useEffect(() => {
    if (!isLoading) {
      notifications.replaceTimerAlerts(storedClock ? listTimerAlerts(storedClock) : []);
    }
  }, [notifications, storedClock, isLoading]);
}
