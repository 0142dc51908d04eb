import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {BrandBackdrop} from '../../components/BrandBackdrop';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EffortScale} from '../../components/EffortScale';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {RingChart} from '../../components/RingChart';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Column} from '../../components/Stack';
import {ExerciseResults} from '../../components/strength/ExerciseResults';
import {NewRecords} from '../../components/strength/NewRecords';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {getWorkoutTitle} from '../../components/training/trainingText';
import {WorkoutStats} from '../../components/training/WorkoutStats';
import {useNewRecords} from '../../data/hooks/training/useStrength';
import {useDeleteWorkout, useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import {countSets, listExerciseResults} from '../../domain/training/workouts';

/** The end of a guided workout, which is already saved. One without a set is discarded on leaving. */
export function WorkoutSummary({workout, units, onAction, onEditSet, onClose}) {
  const {t} = useTranslation('training');
  const toast = useToast();
  const updateWorkout = useUpdateWorkout(workout.id);
  const deleteWorkout = useDeleteWorkout(workout.id);
  const records = useNewRecords(workout);
  const isDone = workout.status === 'done' || workout.performedSets.length > 0;

  const handleClose = () => {
    if (!isDone) {
      deleteWorkout().catch(toast.showError);
    }
    onClose();
  };

  return (
    <Screen
      backdrop={<BrandBackdrop />}
      header={
        <StackHeader title={getWorkoutTitle(workout)} onClose={handleClose}>
          <IconButton icon={Undo2} label={t('guided.undo')} onPress={() => onAction('undoStep')} />
        </StackHeader>
      }
      footer={
        <Button label={t(isDone ? 'summary.finish' : 'summary.leave')} onPress={handleClose} />
      }>
      <Column gap="md" align="center">
        <RingChart
          size={96}
          color="positive"
          progress={
            workout.performedSets.length / Math.max(1, countSets(listExerciseResults(workout)))
          }>
          <Icon icon={isDone ? Check : SkipForward} size={38} strokeWidth={3} />
        </RingChart>
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            {t(isDone ? 'summary.title' : 'summary.emptyTitle')}
          </Text>
          <Text align="center">{t(isDone ? 'summary.message' : 'summary.emptyMessage')}</Text>
        </Column>
      </Column>
      {isDone ? (
        <>
          <Card>
            <WorkoutStats workout={workout} />
          </Card>
          <Card>
            <EffortScale
              value={workout.effort ?? null}
              onChange={effort => updateWorkout.mutate({effort}, {onError: toast.showError})}
            />
          </Card>
          <NewRecords records={records} units={units} />
          <ExerciseResults workout={workout} units={units} onEditSet={onEditSet} />
        </>
      ) : null}
    </Screen>
  );
}
