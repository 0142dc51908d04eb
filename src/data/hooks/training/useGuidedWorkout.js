import {useEffect, useRef, useState} from 'react';
import {
  advanceProgress,
  countCompletedSets,
  createProgress,
} from '../../../domain/training/workoutProgress';
import {listWorkoutExercises} from '../../../domain/training/workouts';
import {useSecondsSince} from '../useClock';
import {useServices} from '../useServices';
import {useWorkoutProgress} from './useWorkoutProgress';

const COUNTDOWN_SEC = 3;

function useKeepAwake() {
  const {keepAwake} = useServices();
  useEffect(() => {
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake]);
}

/** Ticks through the last seconds of `timer` and signals each change of phase. */
function useTimerHaptics(timer) {
  const {haptics} = useServices();
  const phase = timer?.phase;
  const remainingSec = timer ? Math.ceil(timer.remainingMs / 1000) : Infinity;
  const previousPhase = useRef(phase);

  useEffect(() => {
    if (phase !== previousPhase.current) {
      haptics.playAlert();
    } else if (remainingSec <= COUNTDOWN_SEC) {
      haptics.playTick();
    }
    previousPhase.current = phase;
  }, [haptics, phase, remainingSec]);
}

/**
 * Runs `workout` with the screen kept awake. Returns `{exercises, progress, isLoading, dispatch,
 * clearProgress}`; `dispatch` takes an action of domain/training/workoutProgress.js. Nothing is stored before
 * the first action, so opening and closing the screen leaves the workout unstarted.
 */
export function useGuidedWorkout(workout) {
  const exercises = listWorkoutExercises(workout);
  const {progress: storedProgress, isLoading, saveProgress} = useWorkoutProgress(workout);
  const [initialProgress] = useState(() =>
    createProgress({planId: workout.planId, exercises, now: Date.now()}),
  );
  const baseProgress = storedProgress ?? initialProgress;
  const now = baseProgress.updatedAt + useSecondsSince(baseProgress.updatedAt) * 1000;
  const progress = advanceProgress(baseProgress, exercises, now);

  useKeepAwake();
  useTimerHaptics(progress.timers[0]);

  function dispatch(applyAction) {
    const current = advanceProgress(baseProgress, exercises, Date.now());
    // A timer can complete the displayed set just before a tap, which must not hit the next set.
    const isStale = countCompletedSets(current) !== countCompletedSets(progress);
    return saveProgress(isStale ? current : applyAction(current, exercises));
  }

  return {exercises, progress, isLoading, dispatch, clearProgress: () => saveProgress(null)};
}
