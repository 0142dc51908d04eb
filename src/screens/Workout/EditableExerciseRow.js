import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {formatExerciseVolume, getExerciseName} from '../../components/training/trainingText';
import {useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import {moveExercise, removeExercise} from '../../domain/training/exerciseEdits';
import {countRemainingSets} from '../../domain/training/workouts';

/** `isFirst` and `isLast` refer to the exercise's block, within which it moves. */
export function EditableExerciseRow({workout, exercise, isFirst, isLast, onOpen}) {
  const {t} = useTranslation('training');
  const toast = useToast();
  const updateWorkout = useUpdateWorkout(workout.id);
  const name = getExerciseName(exercise.exerciseId);
  const isOver = exercise.performedSets.length > 0 && countRemainingSets(exercise) === 0;

  const handleMove = offset =>
    updateWorkout.mutate(
      {exercises: moveExercise(workout, exercise.key, offset)},
      {onError: toast.showError},
    );
  const handleRemove = () =>
    toast.offerUndo(
      updateWorkout.mutateAsync({exercises: removeExercise(workout, exercise.key)}),
      t('edit.removed', {name}),
    );

  return (
    <Column role="listitem" gap="sm">
      <Text variant="rowTitle">{name}</Text>
      <Row isSpread isWrapping>
        <Button
          isCompact
          variant="secondary"
          label={formatExerciseVolume(exercise)}
          aria-label={t('edit.dosage', {name, volume: formatExerciseVolume(exercise)})}
          onPress={onOpen}
        />
        <Row>
          <IconButton
            icon={ArrowUp}
            label={t('edit.moveUp', {name})}
            isDisabled={isFirst}
            onPress={() => handleMove(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('edit.moveDown', {name})}
            isDisabled={isLast}
            onPress={() => handleMove(1)}
          />
          <IconButton
            icon={Trash2}
            label={t('edit.remove', {name})}
            isDisabled={isOver || workout.exercises.length === 1}
            onPress={handleRemove}
          />
        </Row>
      </Row>
    </Column>
  );
}
