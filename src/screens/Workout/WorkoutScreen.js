import Feather from 'lucide-react-native/icons/feather';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SwitchRow} from '../../components/SwitchRow';
import {useToast} from '../../components/Toast';
import {ExerciseSheet} from '../../components/training/ExerciseSheet';
import {MissingWorkout} from '../../components/training/MissingWorkout';
import {useUpdateWorkout, useWorkout} from '../../data/hooks/training/useWorkout';
import {useWorkoutProgress} from '../../data/hooks/training/useWorkoutProgress';
import {listWorkoutExercises} from '../../domain/training/workouts';
import {formatDate} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {ExerciseList} from './ExerciseList';
import {SwapSheet} from './SwapSheet';
import {WorkoutActions} from './WorkoutActions';
import {WorkoutOverviewCard} from './WorkoutOverviewCard';

export function WorkoutScreen({navigation, route}) {
  const workout = useWorkout(route.params.date);
  return workout ? (
    <WorkoutDetail key={workout.planId} workout={workout} onBack={navigation.goBack} />
  ) : (
    <MissingWorkout onBack={navigation.goBack} />
  );
}

function WorkoutDetail({workout, onBack}) {
  const {t} = useTranslation('training');
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const updateWorkout = useUpdateWorkout(workout.date);
  const {progress, saveProgress} = useWorkoutProgress(workout);
  const [openExerciseId, setOpenExerciseId] = useState(null);
  const [swapIndex, setSwapIndex] = useState(null);
  const isPlanned = workout.status === 'planned';

  const handleLighterChange = isLighter =>
    updateWorkout.mutate({isLighter}, {onError: toast.showError});
  const handleReset = () =>
    saveProgress(null).then(
      () => toast.showUndo(t('workout.progressReset'), () => saveProgress(progress)),
      toast.showError,
    );

  return (
    <>
      <Screen
        header={<StackHeader title={formatDate(workout.date, 'full')} onBack={onBack} />}
        footer={<WorkoutActions workout={workout} isStarted={progress !== null} />}>
        <WorkoutOverviewCard workout={workout} progress={progress} onReset={handleReset} />
        {isPlanned ? (
          <CardList>
            <SwitchRow
              icon={Feather}
              color="warning"
              title={t('workout.lighter')}
              subtitle={t('workout.lighterHint')}
              value={Boolean(workout.isLighter)}
              onChange={requireEntitlement(handleLighterChange)}
            />
          </CardList>
        ) : null}
        <ExerciseList
          exercises={listWorkoutExercises(workout)}
          onOpen={setOpenExerciseId}
          onSwap={isPlanned ? requireEntitlement(setSwapIndex) : undefined}
        />
      </Screen>
      {openExerciseId ? (
        <ExerciseSheet exerciseId={openExerciseId} onClose={() => setOpenExerciseId(null)} />
      ) : null}
      {swapIndex === null ? null : (
        <SwapSheet workout={workout} index={swapIndex} onClose={() => setSwapIndex(null)} />
      )}
    </>
  );
}
