import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {HeroCard} from '../../components/HeroCard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Column} from '../../components/Stack';
import {StepIndicator} from '../../components/StepIndicator';
import {SetFields} from '../../components/strength/SetFields';
import {Text} from '../../components/Text';
import {ExercisePictures} from '../../components/training/ExercisePictures';
import {getWorkoutTitle} from '../../components/training/trainingText';
import {isLift} from '../../domain/strength/attempts';
import {findPreviousStep} from '../../domain/training/setChanges';
import {formatDigitalDuration} from '../../i18n/format';
import {createStyleHook, SPACING} from '../../theme';
import {ExerciseDetails} from './ExerciseDetails';
import {StepControls} from './StepControls';
import {StepHint} from './StepHint';
import {TimerAlertBanner} from './TimerAlertBanner';
import {TimerPanel} from './TimerPanel';

// These take the set as the rider entered it.
const SET_ACTIONS = ['completeSet', 'startTimer'];
// Below this window height, a lift's pictures are hidden after its first set.
const MIN_FULL_LAYOUT_HEIGHT = 640;

export function ExerciseStep({
  workout,
  step,
  clock,
  units,
  onAction,
  onEditSet,
  onHardChange,
  onClose,
}) {
  const {t} = useTranslation('training');
  const styles = useStyles();
  const {exercises, exercise, set} = step;
  const {control, handleSubmit} = useForm({values: set});
  const loadKg = useWatch({control, name: 'loadKg'});
  const [timer] = clock.timers;
  const doneCount = exercise.performedSets.length;
  const {height} = useWindowDimensions();
  const hasPictures = height >= MIN_FULL_LAYOUT_HEIGHT || !step.suggestion || doneCount === 0;
  const previousStep = findPreviousStep(workout);
  const elapsedTime = formatDigitalDuration(Math.floor(clock.elapsedMs / 1000));

  const handleAction = name =>
    SET_ACTIONS.includes(name) ? handleSubmit(values => onAction(name, values))() : onAction(name);

  const header = (
    <>
      <StackHeader title={getWorkoutTitle(workout)} onClose={onClose}>
        <Text
          aria-label={t('guided.elapsed', {time: elapsedTime})}
          color="secondaryText"
          style={styles.clock}>
          {elapsedTime}
        </Text>
      </StackHeader>
      <StepIndicator
        stepCount={exercises.length}
        progress={exercises.indexOf(exercise) + doneCount / exercise.sets}
      />
    </>
  );
  const footer = (
    <>
      <Column style={styles.panel}>
        {timer ? (
          <TimerPanel
            timer={timer}
            setLabel={t('guided.setPosition', {number: doneCount + 1, count: exercise.sets})}
            isPaused={clock.isPaused}
            ratedSet={
              previousStep && isLift(workout, previousStep)
                ? previousStep.performedSets.at(-1)
                : undefined
            }
            onAction={onAction}
            onHardChange={onHardChange}
          />
        ) : (
          <SetFields control={control} exerciseId={exercise.exerciseId} units={units} />
        )}
      </Column>
      <StepHint workout={workout} step={step} loadKg={loadKg} units={units} />
      <StepControls
        isTimed={Boolean(set.seconds)}
        timer={timer}
        canUndo={Boolean(previousStep)}
        onAction={handleAction}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {hasPictures ? (
        <HeroCard style={styles.pictures}>
          <ExercisePictures exerciseId={exercise.exerciseId} />
        </HeroCard>
      ) : null}
      <ExerciseDetails
        step={step}
        loadKg={loadKg}
        units={units}
        isResting={timer?.phase === 'rest'}
        onEditSet={onEditSet}
        onSwap={exerciseId => onAction('swapExercise', exerciseId)}
      />
      {timer ? <TimerAlertBanner /> : null}
    </Screen>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  clock: {fontVariant: ['tabular-nums']},
  pictures: {flexGrow: 1, minHeight: 132, padding: SPACING.sm},
  // One height for the timer and the set's fields, so the pictures keep their size.
  panel: {
    minHeight: 86,
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    marginHorizontal: -SPACING.lg,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
