import Bandage from 'lucide-react-native/icons/bandage';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {getExerciseName, getWorkoutTitle} from '../../components/training/trainingText';

/** Replaces an exercise that loads an injury, which a started or the rider's own workout can hold. */
export function UnsafeStep({workout, exercise, hasHeadInjury, onAction, onClose}) {
  const {t} = useTranslation('season');
  return (
    <Screen header={<StackHeader title={getWorkoutTitle(workout)} onClose={onClose} />}>
      {hasHeadInjury ? (
        <EmptyState
          icon={Bandage}
          title={t('injuries.headTitle')}
          message={t('injuries.headAdvice')}>
          <Button label={t('training:summary.leave')} onPress={onClose} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={Bandage}
          title={getExerciseName(exercise.exerciseId)}
          message={t('injuries.unsafeAdvice')}>
          <Button label={t('training:guided.skip')} onPress={() => onAction('skipExercise')} />
        </EmptyState>
      )}
    </Screen>
  );
}
