import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useHasLargeText} from '../../components/fontScale';
import {ListRow} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {useToast} from '../../components/Toast';
import {getWorkoutTitle} from '../../components/training/trainingText';
import {WORKOUT_COLORS, WORKOUT_ICONS} from '../../components/training/workoutAppearance';
import {useInjuredAreas} from '../../data/hooks/season/useInjuries';
import {useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import {
  estimateDurationMin,
  getWorkoutDurationMin,
  listWorkoutExercises,
} from '../../domain/training/workouts';
import {formatDuration, joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** Today's workout with Start and, once it is changed or skipped, the way back. */
export function CurrentWorkout({workout}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const {id: workoutId, kind, status} = workout;
  const hasHeadInjury = useInjuredAreas().includes('head');
  const hasLargeText = useHasLargeText();
  const Container = hasLargeText ? Column : Row;
  const isOpen = !hasHeadInjury && (status === 'planned' || status === 'started');
  const exercises = listWorkoutExercises(workout);
  // The duration of a started workout is only its minutes so far.
  const durationMin =
    status === 'started' ? estimateDurationMin(exercises) : getWorkoutDurationMin(workout);

  return (
    <>
      <Container gap="sm">
        <Column isFlexible={!hasLargeText}>
          <ListRow
            icon={WORKOUT_ICONS[kind]}
            color={WORKOUT_COLORS[kind]}
            title={getWorkoutTitle(workout)}
            subtitle={joinDetails(
              t('exerciseCount', {count: exercises.length}),
              formatDuration(durationMin),
            )}
            trailing={isOpen ? false : undefined}
            onPress={() => navigation.navigate('Workout', {workoutId})}
          />
        </Column>
        {isOpen ? (
          <Button
            isCompact
            label={t(status === 'started' ? 'workout.resume' : 'workout.start')}
            onPress={() => navigation.navigate('GuidedWorkout', {workoutId})}
          />
        ) : null}
      </Container>
      {status === 'done' ? null : <RestoreButton workout={workout} />}
    </>
  );
}

function RestoreButton({workout}) {
  const {t} = useTranslation('training');
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const updateWorkout = useUpdateWorkout(workout.id);

  const renderButton = (labelKey, fields) => (
    <Button
      variant="link"
      style={styles.link}
      label={t(labelKey)}
      onPress={requireEntitlement(() => updateWorkout.mutate(fields, {onError: toast.showError}))}
    />
  );

  if (workout.status === 'skipped') {
    return renderButton('workout.reopen.skipped', {status: 'planned'});
  }
  if (workout.isReplaced) {
    return renderButton('today:adjustments.restore', {isReplaced: false});
  }
  return workout.isLighter ? renderButton('today:adjustments.restore', {isLighter: false}) : null;
}

const styles = StyleSheet.create({
  // The touch target provides the space around the label.
  link: {alignSelf: 'flex-start', margin: -SPACING.xs, marginBottom: -SPACING.md},
});
