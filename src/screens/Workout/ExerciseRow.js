import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useHasLargeText} from '../../components/fontScale';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {getLoadUnit} from '../../components/strength/strengthText';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {ExerciseThumbnail} from '../../components/training/ExercisePictures';
import {
  formatExerciseVolume,
  formatSeconds,
  getExerciseName,
} from '../../components/training/trainingText';
import {useSuggestion} from '../../data/hooks/training/useStrength';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {createNextSet} from '../../domain/strength/suggestions';
import {formatQuantity, joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';

/** An exercise with its sets as the guided mode will suggest them. */
export function ExerciseRow({workout, exercise, onOpen, onSwap}) {
  const {t} = useTranslation('training');
  const hasLargeText = useHasLargeText();
  const units = useUnits();
  const nextSet = createNextSet(exercise, useSuggestion(workout, exercise));
  const {exerciseId, sets, restSec, isSkipped, performedSets} = exercise;
  const name = getExerciseName(exerciseId);

  const getCaption = () => {
    if (performedSets.length > 0) {
      return t('workout.progress', {doneCount: performedSets.length, count: sets});
    }
    if (isSkipped) {
      return t('status.skipped');
    }
    return restSec > 0 ? t('exercise.rest', {duration: formatSeconds(restSec)}) : null;
  };

  return (
    <Row role="listitem">
      <Touchable style={hasLargeText ? styles.stackedExercise : styles.exercise} onPress={onOpen}>
        <ExerciseThumbnail exerciseId={exerciseId} />
        <Column isFlexible={!hasLargeText}>
          <Text variant="rowTitle">{name}</Text>
          <Text>
            {joinDetails(
              formatExerciseVolume({...nextSet, sets}),
              nextSet.loadKg && formatQuantity(nextSet.loadKg, getLoadUnit(units)),
            )}
          </Text>
          <Text variant="caption" color={performedSets.length > 0 ? 'positive' : 'secondaryText'}>
            {getCaption()}
          </Text>
        </Column>
      </Touchable>
      {onSwap ? (
        <IconButton icon={ArrowLeftRight} label={t('swap.action', {name})} onPress={onSwap} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  exercise: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  stackedExercise: {flex: 1, gap: SPACING.sm},
});
