import Bandage from 'lucide-react-native/icons/bandage';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {HeroCard} from '../../components/HeroCard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {getExerciseName, getWorkoutTitle} from '../../components/training/trainingText';

/** Replaces an exercise that loads an injury, which a started or the rider's own workout can hold. */
export function UnsafeStep({workout, exercise, hasHeadInjury, onAction, onClose}) {
  const {t} = useTranslation('season');
  const button = hasHeadInjury ? (
    <Button label={t('training:summary.leave')} onPress={onClose} />
  ) : (
    <Button label={t('training:guided.skip')} onPress={() => onAction('skipExercise')} />
  );
  return (
    <Screen
      header={<StackHeader title={getWorkoutTitle(workout)} onClose={onClose} />}
      footer={button}>
      <HeroCard>
        <EmptyState
          icon={Bandage}
          title={hasHeadInjury ? t('injuries.headTitle') : getExerciseName(exercise.exerciseId)}
          message={t(hasHeadInjury ? 'injuries.headAdvice' : 'injuries.unsafeAdvice')}
        />
      </HeroCard>
    </Screen>
  );
}
