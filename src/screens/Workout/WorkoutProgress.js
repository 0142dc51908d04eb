import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useFontScale} from '../../components/fontScale';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getWorkoutTotals} from '../../domain/training/workouts';
import {useWorkoutRemoval} from './useWorkoutRemoval';

const MIN_BAR_WIDTH = 120;

export function WorkoutProgress({workout}) {
  const {t} = useTranslation('training');
  const {isPlanned, removeWorkout} = useWorkoutRemoval(workout);
  const fontScale = useFontScale();
  const {setCount} = getWorkoutTotals(workout);
  const doneCount = workout.performedSets.length;
  return (
    <Row isWrapping gap="lg">
      <Column gap="sm" style={{flexGrow: 1, flexBasis: MIN_BAR_WIDTH * fontScale}}>
        <Text variant="label">{t('workout.progress', {doneCount, count: setCount})}</Text>
        <ProgressBar progress={doneCount / Math.max(1, setCount)} />
      </Column>
      <Button
        isCompact
        variant="secondary"
        label={t(isPlanned ? 'workout.reset' : 'workout.discard')}
        onPress={removeWorkout}
      />
    </Row>
  );
}
