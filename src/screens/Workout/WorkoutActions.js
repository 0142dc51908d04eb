import {useNavigation} from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Stack';
import {useToast} from '../../components/Toast';
import {useInjuredAreas} from '../../data/hooks/season/useInjuries';
import {useFinishWorkout, useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

export function WorkoutActions({workout}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const injuredAreas = useInjuredAreas();
  const updateWorkout = useUpdateWorkout(workout.id);
  const finishWorkout = useFinishWorkout(workout.id);

  const createHandler = (mutation, fields) =>
    requireEntitlement(() => mutation.mutate(fields, {onError: toast.showError}));

  if (workout.status === 'skipped') {
    return (
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('workout.reopen.skipped')}
        onPress={createHandler(updateWorkout, {status: 'planned'})}
      />
    );
  }
  return (
    <Row isWrapping>
      {workout.status === 'planned' ? (
        <Button
          variant="secondary"
          label={t('workout.skip')}
          style={styles.secondary}
          onPress={createHandler(updateWorkout, {status: 'skipped'})}
        />
      ) : null}
      <Button
        variant="secondary"
        label={t('actions.done')}
        style={styles.secondary}
        onPress={createHandler(finishWorkout)}
      />
      <Button
        label={t(workout.performedSets.length > 0 ? 'workout.resume' : 'workout.start')}
        isDisabled={injuredAreas.includes('head')}
        style={styles.primary}
        onPress={() => navigation.navigate('GuidedWorkout', {workoutId: workout.id})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: {flexGrow: 1},
  primary: {flexGrow: 8},
});
