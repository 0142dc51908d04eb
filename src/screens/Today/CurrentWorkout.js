import {useNavigation} from '@react-navigation/native';
import Feather from 'lucide-react-native/icons/feather';
import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {getWorkoutTitle} from '../../components/training/trainingText';
import {WORKOUT_COLORS, WORKOUT_ICONS} from '../../components/training/workoutAppearance';
import {useLighterWorkoutReason, useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import {getWorkoutDurationMin, listWorkoutExercises} from '../../domain/training/workouts';
import {formatDuration, joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** Today's workout with Start and, on a day to back off, the lighter version or rest. */
export function CurrentWorkout({workout}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const {id: workoutId, kind, status} = workout;
  const isOpen = status === 'planned' || status === 'started';

  return (
    <>
      <Row>
        <Column isFlexible>
          <ListRow
            icon={WORKOUT_ICONS[kind]}
            color={WORKOUT_COLORS[kind]}
            title={getWorkoutTitle(workout)}
            subtitle={joinDetails(
              t('exerciseCount', {count: listWorkoutExercises(workout).length}),
              formatDuration(getWorkoutDurationMin(workout)),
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
      </Row>
      {status === 'done' ? null : <LoadChoice workout={workout} />}
    </>
  );
}

function LoadChoice({workout}) {
  const {t} = useTranslation('training');
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const updateWorkout = useUpdateWorkout(workout.id);
  const reason = useLighterWorkoutReason();

  const renderButton = (labelKey, fields, icon) => (
    <Button
      isCompact
      variant="secondary"
      icon={icon}
      label={t(labelKey)}
      style={styles.choice}
      onPress={requireEntitlement(() => updateWorkout.mutate(fields, {onError: toast.showError}))}
    />
  );

  if (workout.status === 'skipped') {
    return renderButton('workout.reopen.skipped', {status: 'planned'});
  }
  if (workout.isLighter) {
    return renderButton('card.restoreFull', {isLighter: false});
  }
  return reason ? (
    <Column gap="sm" style={styles.offer}>
      <Text variant="label" color="danger">
        {t(`card.reason.${reason}`)}
      </Text>
      <Row isWrapping>
        {renderButton('card.chooseLighter', {isLighter: true}, Feather)}
        {workout.status === 'planned'
          ? renderButton('card.chooseRest', {status: 'skipped'}, Moon)
          : null}
      </Row>
    </Column>
  ) : null;
}

const styles = StyleSheet.create({
  offer: {marginTop: SPACING.xs},
  choice: {flexGrow: 1, paddingHorizontal: SPACING.sm},
});
