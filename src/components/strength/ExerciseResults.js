import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {createNextSet} from '../../domain/strength/suggestions';
import {listExerciseResults} from '../../domain/training/workouts';
import {SPACING} from '../../theme';
import {Button} from '../Button';
import {CardList} from '../Card';
import {useHasLargeText} from '../fontScale';
import {IconButton} from '../IconButton';
import {ListRow} from '../ListRow';
import {Column, Row} from '../Stack';
import {ExerciseThumbnail} from '../training/ExercisePictures';
import {formatExerciseVolume, getExerciseName} from '../training/trainingText';
import {formatSet} from './strengthText';

/** The logged sets of each exercise. `onEditSet` receives one of them, or a new one to add. */
export function ExerciseResults({workout, units, onEditSet}) {
  const {t} = useTranslation('training');
  const hasLargeText = useHasLargeText();
  const describeResult = exercise => {
    const doneCount = exercise.performedSets.length;
    if (doneCount > 0) {
      return t('summary.setCount', {doneCount, count: exercise.sets});
    }
    return workout.performedSets.length > 0 ? t('status.skipped') : formatExerciseVolume(exercise);
  };

  return (
    <Column role="list">
      <CardList>
        {listExerciseResults(workout).map(exercise => {
          const name = getExerciseName(exercise.exerciseId);
          return (
            <Column key={exercise.key} role="listitem" gap="md">
              <ListRow
                leading={
                  hasLargeText ? null : (
                    <ExerciseThumbnail exerciseId={exercise.exerciseId} size={56} />
                  )
                }
                title={name}
                subtitle={describeResult(exercise)}
                accessory={
                  <IconButton
                    icon={Plus}
                    label={t('strength:sheet.addTo', {name})}
                    onPress={() => onEditSet(createNextSet(exercise))}
                  />
                }
              />
              {exercise.performedSets.length > 0 ? (
                <SetButtons sets={exercise.performedSets} units={units} onPress={onEditSet} />
              ) : null}
            </Column>
          );
        })}
      </CardList>
    </Column>
  );
}

function SetButtons({sets, units, onPress}) {
  const {t} = useTranslation('strength');
  return (
    <Row isWrapping>
      {sets.map((set, index) => (
        <Button
          key={set.id}
          isCompact
          variant="secondary"
          icon={set.isHard ? Flame : undefined}
          label={formatSet(set, units)}
          aria-label={t('sheet.open', {number: index + 1, set: formatSet(set, units)})}
          style={styles.set}
          onPress={() => onPress(set)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  set: {paddingHorizontal: SPACING.md},
});
