import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardList} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {ExerciseThumbnail} from '../../components/training/ExercisePictures';
import {formatSeconds, formatVolume, getExerciseName} from '../../components/training/trainingText';
import {estimateDurationMin, getExerciseBlock} from '../../domain/training/workouts';
import {formatDuration} from '../../i18n/format';
import {SPACING} from '../../theme';

/** The exercises in order under their blocks. `onSwap(index)` is absent once the workout is over. */
export function ExerciseList({exercises, onOpen, onSwap}) {
  const {t} = useTranslation('training');
  return [...new Set(exercises.map(getExerciseBlock))].map(block => {
    const blockExercises = exercises.filter(exercise => getExerciseBlock(exercise) === block);
    return (
      <Column key={block} gap="sm">
        <Row isSpread align="baseline" style={styles.heading}>
          <Text role="heading" variant="heading">
            {t(`block.${block}`)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatDuration(estimateDurationMin(blockExercises))}
          </Text>
        </Row>
        <Column role="list">
          <CardList>
            {blockExercises.map((exercise, blockIndex) => (
              <ExerciseRow
                key={blockIndex}
                exercise={exercise}
                onOpen={() => onOpen(exercise.exerciseId)}
                onSwap={onSwap ? () => onSwap(exercises.indexOf(exercise)) : undefined}
              />
            ))}
          </CardList>
        </Column>
      </Column>
    );
  });
}

function ExerciseRow({exercise, onOpen, onSwap}) {
  const {t} = useTranslation('training');
  const name = getExerciseName(exercise.exerciseId);
  return (
    <Row role="listitem">
      <Touchable style={styles.exercise} onPress={onOpen}>
        <ExerciseThumbnail exerciseId={exercise.exerciseId} />
        <Column isFlexible>
          <Text variant="rowTitle">{name}</Text>
          <Text>{formatVolume(exercise)}</Text>
          {exercise.restSec > 0 ? (
            <Text variant="caption" color="secondaryText">
              {t('exercise.rest', {duration: formatSeconds(exercise.restSec)})}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {onSwap ? (
        <IconButton icon={ArrowLeftRight} label={t('swap.action', {name})} onPress={onSwap} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.sm, paddingHorizontal: SPACING.xs},
  exercise: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
