import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Feather from 'lucide-react-native/icons/feather';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SwitchRow} from '../../components/SwitchRow';
import {useToast} from '../../components/Toast';
import {ExerciseSheet} from '../../components/training/ExerciseSheet';
import {useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import {isMovable} from '../../domain/training/workoutMove';
import {listExerciseResults} from '../../domain/training/workouts';
import {formatDate} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {DosageSheet} from './DosageSheet';
import {EditableExerciseRow} from './EditableExerciseRow';
import {ExerciseList} from './ExerciseList';
import {ExerciseRow} from './ExerciseRow';
import {MoveRow} from './MoveRow';
import {SwapSheet} from './SwapSheet';
import {WorkoutActions} from './WorkoutActions';
import {WorkoutOverviewCard} from './WorkoutOverviewCard';
import {WorkoutProgress} from './WorkoutProgress';
import {WorkoutWarnings} from './WorkoutWarnings';

/** A workout that is planned, skipped or in progress. */
export function OpenWorkout({workout}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const updateWorkout = useUpdateWorkout(workout.id);
  const [isEditing, setIsEditing] = useState(false);
  const [sheet, setSheet] = useState(null);
  const isEditable = workout.status !== 'skipped';
  const sheetProps = {workout, exercise: sheet?.exercise, onClose: () => setSheet(null)};

  const handleLighterChange = isLighter =>
    updateWorkout.mutate({isLighter}, {onError: toast.showError});

  const renderExercise = (exercise, index, blockExercises) =>
    isEditing ? (
      <EditableExerciseRow
        key={exercise.key}
        workout={workout}
        exercise={exercise}
        isFirst={index === 0}
        isLast={index === blockExercises.length - 1}
        onOpen={() => setSheet({name: 'dosage', exercise})}
      />
    ) : (
      <ExerciseRow
        key={exercise.key}
        workout={workout}
        exercise={exercise}
        onOpen={() => setSheet({name: 'guide', exercise})}
        onSwap={
          isEditable ? requireEntitlement(() => setSheet({name: 'swap', exercise})) : undefined
        }
      />
    );

  const header = (
    <StackHeader title={formatDate(workout.date, 'full')} onBack={navigation.goBack}>
      {isEditable ? (
        <IconButton
          icon={isEditing ? Check : Pencil}
          isPrimary={isEditing}
          label={t(isEditing ? 'edit.finish' : 'edit.start')}
          onPress={requireEntitlement(() => setIsEditing(!isEditing))}
        />
      ) : null}
    </StackHeader>
  );
  const addButton = (
    <Button
      variant="secondary"
      icon={Plus}
      label={t('edit.add')}
      onPress={() => navigation.navigate('ChooseExercises', {workoutId: workout.id})}
    />
  );

  return (
    <>
      <Screen header={header} footer={isEditing ? addButton : <WorkoutActions workout={workout} />}>
        <WorkoutOverviewCard workout={workout}>
          {workout.status === 'started' ? <WorkoutProgress workout={workout} /> : null}
        </WorkoutOverviewCard>
        <WorkoutWarnings workout={workout} />
        {isEditing ? null : (
          <CardList>
            {isEditable ? (
              <SwitchRow
                icon={Feather}
                color="warning"
                title={t('workout.lighter')}
                subtitle={t('workout.lighterHint')}
                value={Boolean(workout.isLighter)}
                onChange={requireEntitlement(handleLighterChange)}
              />
            ) : null}
            {isMovable(workout) ? <MoveRow workout={workout} /> : null}
          </CardList>
        )}
        <ExerciseList exercises={listExerciseResults(workout)} renderExercise={renderExercise} />
        {isEditable && !isEditing ? addButton : null}
      </Screen>
      {sheet?.name === 'guide' ? (
        <ExerciseSheet exerciseId={sheet.exercise.exerciseId} onClose={sheetProps.onClose} />
      ) : null}
      {sheet?.name === 'swap' ? <SwapSheet {...sheetProps} /> : null}
      {sheet?.name === 'dosage' ? <DosageSheet {...sheetProps} /> : null}
    </>
  );
}
