import {useEffect, useMemo, useRef, useState} from 'react';
import {createNextSet} from '../../../domain/strength/suggestions';
import {swapExercise, updateExercise} from '../../../domain/training/exerciseEdits';
import {buildSetChanges, buildStepUndoChanges} from '../../../domain/training/setChanges';
import {
  buildWorkoutStartChanges,
  buildWorkoutUpdateChanges,
} from '../../../domain/training/workoutChanges';
import {
  advanceClock,
  applyHeldTime,
  createClock,
  endRest,
  extendRest,
  findTimedSet,
  startRest,
  startWork,
  stopTimers,
  togglePause,
} from '../../../domain/training/workoutClock';
import {countRemainingSets, listExerciseResults} from '../../../domain/training/workouts';
import {useSecondsSince} from '../useClock';
import {useServices} from '../useServices';
import {useSuggestion} from './useStrength';
import {useWorkoutMutation} from './useWorkout';
import {useWorkoutClock} from './useWorkoutClock';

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

/** Returns `{clock, isLoading, changeClock}`. `changeClock` takes an action of workoutClock.js. */
function useRunningClock(workout) {
  const {storedClock, isLoading, updateClock} = useWorkoutClock();
  const [initialClock] = useState(() => createClock({workout, now: Date.now()}));
  const selectClock = clock => (clock?.workoutId === workout.id ? clock : initialClock);
  const baseClock = selectClock(storedClock);
  const now = baseClock.updatedAt + useSecondsSince(baseClock.updatedAt) * 1000;
  return {
    clock: advanceClock(baseClock, now),
    isLoading,
    changeClock: (applyAction, step) =>
      updateClock(clock => applyAction(advanceClock(selectClock(clock), Date.now()), step)),
  };
}

/** Returns `{exercises, exercise, nextExercise, suggestion, set}`, or null when no set is left. */
function useCurrentStep(workout) {
  const exercises = useMemo(() => listExerciseResults(workout), [workout]);
  const [exercise, nextExercise] = exercises.filter(result => countRemainingSets(result) > 0);
  const suggestion = useSuggestion(workout, exercise);
  return exercise && workout.status !== 'done'
    ? {exercises, exercise, nextExercise, suggestion, set: createNextSet(exercise, suggestion)}
    : null;
}

/**
 * Runs `workout` with the screen kept awake, and returns `{step, clock, isLoading, actions}`. Each
 * action resolves once it is saved. Nothing is stored before the first, so opening and closing the
 * screen leaves the workout unstarted.
 */
export function useGuidedWorkout(workout) {
  const step = useCurrentStep(workout);
  const {clock, isLoading, changeClock} = useRunningClock(workout);
  const {mutateAsync: saveStep} = useWorkoutMutation(
    workout.id,
    buildWorkoutStartChanges,
    (state, buildChanges) => buildChanges(state),
  );

  useKeepAwake();
  useTimerHaptics(clock.timers[0]);

  const toClockStep = set => ({exercise: step.exercise, set, isLastExercise: !step.nextExercise});
  const editExercise = (applyEdit, argument) =>
    saveStep(state => {
      const exercises = applyEdit(state.workout, step.exercise.key, argument);
      return buildWorkoutUpdateChanges({...state, fields: {exercises}});
    });

  const actions = {
    endRest: () => changeClock(endRest),
    extendRest: () => changeClock(extendRest),
    togglePause: () => changeClock(togglePause),
    async completeSet(enteredSet) {
      const fullSet = findTimedSet(clock) ?? enteredSet;
      const set = applyHeldTime(fullSet, clock);
      await saveStep(state => buildSetChanges({...state, set, elapsedMs: clock.elapsedMs}));
      await changeClock(startRest, toClockStep(fullSet));
    },
    async startTimer(set) {
      await saveStep(() => []);
      await changeClock(startWork, toClockStep(set));
    },
    async skipExercise() {
      await editExercise(updateExercise, {isSkipped: true});
      await changeClock(stopTimers);
    },
    swapExercise: exerciseId => editExercise(swapExercise, exerciseId),
    async undoStep() {
      await saveStep(buildStepUndoChanges);
      await changeClock(stopTimers);
    },
  };
  return {step, clock, isLoading, actions};
}
