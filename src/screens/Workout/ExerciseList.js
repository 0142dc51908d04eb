import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardList} from '../../components/Card';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {estimateDurationMin, getExerciseBlock} from '../../domain/training/workouts';
import {formatDuration} from '../../i18n/format';
import {SPACING} from '../../theme';

/** The exercises in order under their blocks. `renderExercise` is mapped over each block. */
export function ExerciseList({exercises, renderExercise}) {
  const {t} = useTranslation('training');
  return [...new Set(exercises.map(getExerciseBlock))].map(block => {
    const blockExercises = exercises.filter(exercise => getExerciseBlock(exercise) === block);
    return (
      <Column key={block} gap="sm">
        <Row isSpread isWrapping align="baseline" style={styles.heading}>
          <Text role="heading" variant="heading">
            {t(`block.${block}`)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatDuration(estimateDurationMin(blockExercises))}
          </Text>
        </Row>
        <Column role="list">
          <CardList>{blockExercises.map(renderExercise)}</CardList>
        </Column>
      </Column>
    );
  });
}

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.sm, paddingHorizontal: SPACING.xs},
});
