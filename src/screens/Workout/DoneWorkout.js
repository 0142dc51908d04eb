import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EffortScale} from '../../components/EffortScale';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {ExerciseResults} from '../../components/strength/ExerciseResults';
import {NewRecords} from '../../components/strength/NewRecords';
import {SetSheet} from '../../components/strength/SetSheet';
import {useToast} from '../../components/Toast';
import {useNewRecords} from '../../data/hooks/training/useStrength';
import {
  useCorrectSet,
  useRepeatWorkout,
  useUpdateWorkout,
} from '../../data/hooks/training/useWorkout';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatDate} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {useWorkoutRemoval} from './useWorkoutRemoval';
import {WorkoutOverviewCard} from './WorkoutOverviewCard';

/** What the rider did. Its sets, effort, date and duration can be corrected. */
export function DoneWorkout({workout}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const toast = useToast();
  const units = useUnits();
  const requireEntitlement = useEntitlementGate();
  const updateWorkout = useUpdateWorkout(workout.id);
  const correctSet = useCorrectSet(workout.id);
  const repeatWorkout = useRepeatWorkout();
  const {isPlanned, removeWorkout} = useWorkoutRemoval(workout);
  const records = useNewRecords(workout);
  const [editedSet, setEditedSet] = useState(null);
  const hasExercises = workout.exercises.length > 0;

  const handleRepeat = () =>
    repeatWorkout.mutate(
      {workout},
      {
        onSuccess: () => navigation.replace('Workout', {workoutId: repeatWorkout.workoutId}),
        onError: toast.showError,
      },
    );
  const handleEffortChange = effort => updateWorkout.mutate({effort}, {onError: toast.showError});

  const header = (
    <StackHeader title={formatDate(workout.date, 'full')} onBack={navigation.goBack}>
      <IconButton
        icon={Pencil}
        label={t('log.editTitle')}
        onPress={() => navigation.navigate('LogTraining', {workoutId: workout.id})}
      />
    </StackHeader>
  );
  const footer = hasExercises ? (
    <Button
      variant="secondary"
      icon={Repeat}
      label={t('workout.repeat')}
      onPress={requireEntitlement(handleRepeat)}
    />
  ) : null;

  return (
    <>
      <Screen header={header} footer={footer}>
        <WorkoutOverviewCard workout={workout} />
        <Card>
          <EffortScale
            value={workout.effort ?? null}
            onChange={requireEntitlement(handleEffortChange)}
          />
        </Card>
        <NewRecords records={records} units={units} />
        {hasExercises ? (
          <ExerciseResults
            workout={workout}
            units={units}
            onEditSet={requireEntitlement(setEditedSet)}
          />
        ) : null}
        <Button
          variant="danger"
          label={t(isPlanned ? 'workout.reopen.done' : 'workout.delete')}
          onPress={removeWorkout}
        />
      </Screen>
      {editedSet ? (
        <SetSheet
          set={editedSet}
          units={units}
          correctSet={correctSet}
          onClose={() => setEditedSet(null)}
        />
      ) : null}
    </>
  );
}
