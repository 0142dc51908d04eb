import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useDeleteWorkout} from '../../data/hooks/training/useWorkout';
import {useRecords} from '../../data/hooks/useRecords';
import {findSession} from '../../domain/training/performedWorkouts';
import {isWorkout} from '../../domain/training/workouts';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/**
 * Returns `{isPlanned, removeWorkout}`. `removeWorkout` deletes what was performed and offers Undo.
 * The screen then shows the plan's workout if `isPlanned`, and closes otherwise.
 */
export function useWorkoutRemoval(workout) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const deleteWorkout = useDeleteWorkout(workout.id);
  const isPlanned = useRecords(snapshot => isWorkout(findSession(snapshot, workout.id)));

  const handleDeleted = undo => {
    toast.showUndo(t(isPlanned ? 'workout.backInPlan' : 'workout.deleted'), undo);
    if (!isPlanned) {
      navigation.goBack();
    }
  };
  const removeWorkout = () => deleteWorkout().then(handleDeleted, toast.showError);
  return {isPlanned, removeWorkout: requireEntitlement(removeWorkout)};
}
