import {useNavigation} from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Stack';
import {useToast} from '../../components/Toast';
import {useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

const REOPENED_FIELDS = {status: 'planned', durationMin: null, completedSetCount: null};

export function WorkoutActions({workout, isStarted}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const updateWorkout = useUpdateWorkout(workout.date);

  const createUpdateHandler = fields =>
    requireEntitlement(() => updateWorkout.mutate(fields, {onError: toast.showError}));

  if (workout.status !== 'planned') {
    return (
      <Button
        variant="secondary"
        icon={Undo2}
        label={t(`workout.reopen.${workout.status}`)}
        onPress={createUpdateHandler(REOPENED_FIELDS)}
      />
    );
  }
  return (
    <Row isWrapping>
      <Button
        variant="secondary"
        label={t('workout.skip')}
        style={styles.secondary}
        onPress={createUpdateHandler({status: 'skipped'})}
      />
      <Button
        variant="secondary"
        label={t('actions.done')}
        style={styles.secondary}
        onPress={createUpdateHandler({status: 'done'})}
      />
      <Button
        label={t(isStarted ? 'workout.resume' : 'workout.start')}
        style={styles.primary}
        onPress={() => navigation.navigate('GuidedWorkout', {date: workout.date})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: {flexGrow: 1},
  primary: {flexGrow: 8},
});
