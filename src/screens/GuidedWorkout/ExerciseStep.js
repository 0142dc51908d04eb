import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {HeroCard} from '../../components/HeroCard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Column, Row} from '../../components/Stack';
import {StepIndicator} from '../../components/StepIndicator';
import {Text} from '../../components/Text';
import {ExercisePictures} from '../../components/training/ExercisePictures';
import {
  formatVolume,
  getExerciseName,
  getWorkoutTitle,
} from '../../components/training/trainingText';
import {getSetNumber} from '../../domain/training/workoutProgress';
import {getExerciseBlock} from '../../domain/training/workouts';
import {formatDigitalDuration, joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';
import {SetStats} from './SetStats';
import {StepControls} from './StepControls';
import {TimerPanel} from './TimerPanel';

export function ExerciseStep({workout, exercises, progress, onAction, onClose}) {
  const {t} = useTranslation('training');
  const {exerciseIndex, elapsedMs, timers, isPaused} = progress;
  const exercise = exercises[exerciseIndex];
  const setNumber = getSetNumber(progress, exercises);
  const elapsedTime = formatDigitalDuration(Math.floor(elapsedMs / 1000));

  const header = (
    <>
      <StackHeader title={getWorkoutTitle(workout)} onClose={onClose}>
        <Text
          aria-label={t('guided.elapsed', {time: elapsedTime})}
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
          style={styles.clock}>
          {elapsedTime}
        </Text>
      </StackHeader>
      <StepIndicator
        stepCount={exercises.length}
        progress={exerciseIndex + (setNumber - 1) / exercise.sets}
      />
    </>
  );
  const footer = (
    <>
      <Column style={styles.panel}>
        {timers.length > 0 ? (
          <TimerPanel
            timer={timers[0]}
            setLabel={t('guided.setPosition', {number: setNumber, count: exercise.sets})}
            isPaused={isPaused}
            onAction={onAction}
          />
        ) : (
          <>
            <SetStats exercise={exercise} setNumber={setNumber} />
            <NextExercise exercise={exercises[exerciseIndex + 1]} />
          </>
        )}
      </Column>
      <StepControls exercise={exercise} progress={progress} onAction={onAction} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <HeroCard style={styles.pictures}>
        <ExercisePictures exerciseId={exercise.exerciseId} />
      </HeroCard>
      <Column gap="xs" style={styles.description}>
        <Text variant="overline" color="secondaryText">
          {joinDetails(
            t('guided.position', {number: exerciseIndex + 1, count: exercises.length}),
            t(`block.${getExerciseBlock(exercise)}`),
          )}
        </Text>
        <Text role="heading" variant="title">
          {getExerciseName(exercise.exerciseId)}
        </Text>
        <Text color="secondaryText">{t(`exercises:${exercise.exerciseId}.cue`)}</Text>
      </Column>
    </Screen>
  );
}

function NextExercise({exercise}) {
  const {t} = useTranslation('training');
  return (
    <Row gap="md">
      <Text variant="caption" color="secondaryText">
        {t('guided.upNext')}
      </Text>
      <Column isFlexible>
        <Text variant="label" align="right" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {exercise
            ? joinDetails(getExerciseName(exercise.exerciseId), formatVolume(exercise))
            : t('guided.finish')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: {fontVariant: ['tabular-nums']},
  pictures: {flexGrow: 10, minHeight: 140, padding: SPACING.md},
  description: {flexGrow: 1, marginBottom: -SPACING.lg},
  // One height for the timer and the set's figures, so the pictures keep their size.
  panel: {minHeight: 100, justifyContent: 'space-between', paddingBottom: SPACING.xs},
});
