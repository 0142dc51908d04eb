import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Column, Row} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {describeSuggestedChange, getSuggestionReason} from '../../components/strength/strengthText';
import {Text} from '../../components/Text';
import {getExerciseName} from '../../components/training/trainingText';
import {getExerciseBlock} from '../../domain/training/workouts';
import {joinDetails} from '../../i18n/format';
import {SetTable} from './SetTable';

/** The name and cue of the current exercise. A lift adds its suggestion and its sets. */
export function ExerciseDetails({step, loadKg, units, isResting, onEditSet, onSwap}) {
  const {t} = useTranslation('training');
  const {exercise, suggestion, set} = step;
  const cue = (
    <Text variant={suggestion ? 'caption' : 'body'} color="secondaryText">
      {t(`exercises:${exercise.exerciseId}.cue`)}
    </Text>
  );
  const heading = (
    <Text role="heading" variant="title">
      {getExerciseName(exercise.exerciseId)}
    </Text>
  );

  if (!suggestion) {
    return (
      <Column gap="xs">
        <Text variant="overline" color="secondaryText">
          {joinDetails(
            t(`block.${getExerciseBlock(exercise)}`),
            t('guided.setPosition', {
              number: exercise.performedSets.length + 1,
              count: exercise.sets,
            }),
          )}
        </Text>
        {heading}
        {cue}
      </Column>
    );
  }

  const change = describeSuggestedChange(suggestion, units);
  const isFirstSet = exercise.performedSets.length === 0;
  return (
    <>
      <Column>
        <Row isSpread isWrapping gap="xs">
          {heading}
          {change ? <StatusChip {...change} /> : null}
        </Row>
        <Text variant="caption" color="secondaryText">
          {[
            getSuggestionReason(suggestion),
            set.reps
              ? t('strength:effort.reps', {count: suggestion.reserveReps})
              : t('strength:effort.seconds'),
          ].join(' ')}
        </Text>
      </Column>
      {isFirstSet && suggestion.harderId ? (
        <Banner
          icon={TrendingUp}
          color="positive"
          message={t('strength:harder.offer', {name: getExerciseName(suggestion.harderId)})}
          actionLabel={t('strength:harder.accept')}
          onAction={() => onSwap(suggestion.harderId)}
        />
      ) : null}
      <SetTable
        step={step}
        loadKg={loadKg}
        units={units}
        isResting={isResting}
        onEditSet={onEditSet}
      />
      {cue}
    </>
  );
}
