import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {useHasLargeText} from '../../components/fontScale';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useToast} from '../../components/Toast';
import {ExerciseThumbnail} from '../../components/training/ExercisePictures';
import {getExerciseName} from '../../components/training/trainingText';
import {useInjuredAreas} from '../../data/hooks/season/useInjuries';
import {useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {swapExercise} from '../../domain/training/exerciseEdits';
import {listSimilarEntries} from '../../domain/training/exercises';
import {joinDetails} from '../../i18n/format';

export function SwapSheet({workout, exercise, onClose}) {
  const {t} = useTranslation('training');
  const hasLargeText = useHasLargeText();
  const toast = useToast();
  const {equipment} = useRiderProfile();
  const injuredAreas = useInjuredAreas();
  const updateWorkout = useUpdateWorkout(workout.id);
  const entries = listSimilarEntries({
    exercises: workout.exercises,
    exerciseId: exercise.exerciseId,
    equipment,
    injuredAreas,
  });

  const handleSelect = exerciseId => {
    const exercises = swapExercise(workout, exercise.key, exerciseId);
    const handleSuccess = undo => {
      toast.showUndo(t('swap.done', {name: getExerciseName(exerciseId)}), undo);
      onClose();
    };
    updateWorkout.mutate({exercises}, {onSuccess: handleSuccess});
  };

  return (
    <Sheet
      overline={t('swap.overline')}
      title={getExerciseName(exercise.exerciseId)}
      onClose={onClose}>
      <ErrorBanner error={updateWorkout.error} />
      {entries.map(entry => (
        <ListRow
          key={entry.id}
          leading={hasLargeText ? null : <ExerciseThumbnail exerciseId={entry.id} />}
          title={getExerciseName(entry.id)}
          subtitle={joinDetails(
            t(`library.difficulty.${entry.difficulty}`),
            t(`equipment.${entry.equipment}`),
          )}
          onPress={() => handleSelect(entry.id)}
        />
      ))}
      {entries.length === 0 ? (
        <EmptyState
          icon={ArrowLeftRight}
          title={t('swap.emptyTitle')}
          message={t('swap.emptyMessage')}
        />
      ) : null}
    </Sheet>
  );
}
