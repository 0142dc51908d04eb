import {useState} from 'react';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SetSheet} from '../../components/strength/SetSheet';
import {useToast} from '../../components/Toast';
import {MissingWorkout} from '../../components/training/MissingWorkout';
import {useInjuredAreas} from '../../data/hooks/season/useInjuries';
import {useGuidedWorkout} from '../../data/hooks/training/useGuidedWorkout';
import {useCorrectSet, useWorkout} from '../../data/hooks/training/useWorkout';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {isExerciseSafe} from '../../domain/training/exercises';
import {ThemeScope} from '../../theme';
import {ExerciseStep} from './ExerciseStep';
import {UnsafeStep} from './UnsafeStep';
import {WorkoutSummary} from './WorkoutSummary';

export function GuidedWorkoutScreen({navigation, route}) {
  const workout = useWorkout(route.params.workoutId);
  return (
    <ThemeScope scheme="dark">
      {workout ? (
        <GuidedWorkout key={workout.id} workout={workout} onClose={navigation.goBack} />
      ) : (
        <MissingWorkout onBack={navigation.goBack} />
      )}
    </ThemeScope>
  );
}

function GuidedWorkout({workout, onClose}) {
  const toast = useToast();
  const units = useUnits();
  const injuredAreas = useInjuredAreas();
  const correctSet = useCorrectSet(workout.id);
  const {step, clock, isLoading, actions} = useGuidedWorkout(workout);
  const [editedSet, setEditedSet] = useState(null);

  const sharedProps = {
    workout,
    units,
    onClose,
    onEditSet: setEditedSet,
    onAction: (name, argument) => actions[name](argument).catch(toast.showError),
  };
  const handleHardChange = (set, isHard) =>
    correctSet.mutate({set, fields: {isHard}}, {onError: toast.showError});

  if (isLoading) {
    return <Screen header={<StackHeader onClose={onClose} />} />;
  }
  if (step && !isExerciseSafe(step.exercise.exerciseId, injuredAreas)) {
    const hasHeadInjury = injuredAreas.includes('head');
    return <UnsafeStep {...sharedProps} exercise={step.exercise} hasHeadInjury={hasHeadInjury} />;
  }
  return (
    <>
      {step ? (
        <ExerciseStep {...sharedProps} step={step} clock={clock} onHardChange={handleHardChange} />
      ) : (
        <WorkoutSummary {...sharedProps} />
      )}
      {editedSet ? (
        <SetSheet
          set={editedSet}
          units={units}
          correctSet={correctSet}
          onClose={() => setEditedSet(null)}
        />
      ) : null}
    </>
  );
}
