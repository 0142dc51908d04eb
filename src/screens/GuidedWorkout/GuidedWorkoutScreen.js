import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/Toast';
import {MissingWorkout} from '../../components/training/MissingWorkout';
import {useGuidedWorkout} from '../../data/hooks/training/useGuidedWorkout';
import {useWorkout} from '../../data/hooks/training/useWorkout';
import {isWorkoutFinished, undoStep} from '../../domain/training/workoutProgress';
import {ThemeScope} from '../../theme';
import {ExerciseStep} from './ExerciseStep';
import {WorkoutSummary} from './WorkoutSummary';

export function GuidedWorkoutScreen({navigation, route}) {
  const workout = useWorkout(route.params.date);
  return (
    <ThemeScope scheme="dark">
      {workout ? (
        <GuidedWorkout key={workout.planId} workout={workout} onClose={navigation.goBack} />
      ) : (
        <MissingWorkout onBack={navigation.goBack} />
      )}
    </ThemeScope>
  );
}

function GuidedWorkout({workout, onClose}) {
  const toast = useToast();
  const {exercises, progress, isLoading, dispatch, clearProgress} = useGuidedWorkout(workout);
  const sharedProps = {workout, exercises, progress, onClose};

  const handleAction = applyAction => dispatch(applyAction).catch(toast.showError);

  // A saved workout has no progress, and must not show its first step while the screen closes.
  if (isLoading || workout.status !== 'planned') {
    return <Screen header={<StackHeader onClose={onClose} />} />;
  }
  return isWorkoutFinished(progress, exercises) ? (
    <WorkoutSummary
      {...sharedProps}
      clearProgress={clearProgress}
      onUndo={() => handleAction(undoStep)}
    />
  ) : (
    <ExerciseStep {...sharedProps} onAction={handleAction} />
  );
}
