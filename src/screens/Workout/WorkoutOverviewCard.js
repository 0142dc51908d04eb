import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {HeroCard} from '../../components/HeroCard';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {SessionChips} from '../../components/training/SessionChips';
import {getWorkoutTitle} from '../../components/training/trainingText';
import {WorkoutStats} from '../../components/training/WorkoutStats';
import {countCompletedSets} from '../../domain/training/workoutProgress';
import {
  countSets,
  getWorkoutDurationMin,
  listWorkoutExercises,
} from '../../domain/training/workouts';

export function WorkoutOverviewCard({workout, progress, onReset}) {
  const {t} = useTranslation('training');
  const exercises = listWorkoutExercises(workout);
  const setCount = countSets(exercises);
  const doneCount = progress && countCompletedSets(progress);

  return (
    <HeroCard>
      <Column gap="xs">
        <Row isSpread isWrapping>
          <Text variant="overline" color="secondaryText">
            {t(`kind.${workout.kind}`)}
          </Text>
          <SessionChips session={workout} />
        </Row>
        <Text role="heading" variant="title">
          {getWorkoutTitle(workout)}
        </Text>
        {workout.volumeReductionPct ? (
          <Text variant="caption" color="secondaryText">
            {t('workout.taperNote', {percent: workout.volumeReductionPct})}
          </Text>
        ) : null}
      </Column>
      <WorkoutStats
        durationMin={getWorkoutDurationMin(workout)}
        exerciseCount={exercises.length}
        setCount={workout.completedSetCount ?? setCount}
      />
      {progress ? (
        <Row gap="lg">
          <Column isFlexible gap="sm">
            <Text variant="label">{t('workout.progress', {doneCount, setCount})}</Text>
            <ProgressBar progress={doneCount / setCount} />
          </Column>
          <Button isCompact variant="secondary" label={t('workout.reset')} onPress={onReset} />
        </Row>
      ) : null}
    </HeroCard>
  );
}
