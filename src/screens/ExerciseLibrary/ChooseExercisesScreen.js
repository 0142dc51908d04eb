import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {StackHeader} from '../../components/ScreenHeader';
import {useAddExercises, useCreateOwnWorkout} from '../../data/hooks/training/useWorkout';
import {ExerciseBrowser} from './ExerciseBrowser';

/** Picks exercises, in order, for the workout with `workoutId` or for a new one. */
export function ChooseExercisesScreen({navigation, route}) {
  const {t} = useTranslation('training');
  const workoutId = route.params?.workoutId;
  const addExercises = useAddExercises(workoutId);
  const createWorkout = useCreateOwnWorkout();
  const [exerciseIds, setExerciseIds] = useState([]);

  const openCreatedWorkout = () =>
    navigation.replace('Workout', {workoutId: createWorkout.workoutId});
  const {mutation, titleKey, actionKey, onSuccess} = workoutId
    ? {
        mutation: addExercises,
        titleKey: 'edit.add',
        actionKey: 'edit.addCount',
        onSuccess: navigation.goBack,
      }
    : {
        mutation: createWorkout,
        titleKey: 'own.title',
        actionKey: 'own.create',
        onSuccess: openCreatedWorkout,
      };

  const toggleExercise = exerciseId =>
    setExerciseIds(ids =>
      ids.includes(exerciseId) ? ids.filter(id => id !== exerciseId) : [...ids, exerciseId],
    );

  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        label={t(exerciseIds.length > 0 ? actionKey : 'own.choose', {count: exerciseIds.length})}
        isDisabled={exerciseIds.length === 0 || mutation.isSuccess}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate({exerciseIds}, {onSuccess: () => onSuccess()})}
      />
    </>
  );
  return (
    <ExerciseBrowser
      header={<StackHeader title={t(titleKey)} onBack={navigation.goBack} />}
      footer={footer}
      selectedIds={exerciseIds}
      onPressExercise={toggleExercise}
    />
  );
}
