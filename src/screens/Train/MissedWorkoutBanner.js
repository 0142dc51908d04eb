import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useToast} from '../../components/Toast';
import {getWorkoutTitle} from '../../components/training/trainingText';
import {useAdvice} from '../../data/hooks/readiness/useAdvice';
import {useCurrentSlot, useSlotEvaluation} from '../../data/hooks/readiness/useScores';
import {useMissedWorkoutOffer, useMoveWorkout} from '../../data/hooks/training/useWorkoutMove';
import {isEasyOrRest} from '../../domain/readiness/recommendation';
import {formatDate, formatRelativeDay} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** Makes no offer for today while the recommendation is to go easy or rest. */
export function MissedWorkoutBanner({today}) {
  const {t} = useTranslation('season');
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const offer = useMissedWorkoutOffer();
  const moveWorkout = useMoveWorkout();
  const advice = useAdvice(useSlotEvaluation(today, useCurrentSlot()));
  if (!offer || (offer.targetDate === today && isEasyOrRest(advice))) {
    return null;
  }
  const {workout, targetDate} = offer;
  const handleMove = () =>
    toast.offerUndo(
      moveWorkout.mutateAsync({date: workout.date, targetDate}),
      t('move.done', {day: formatDate(targetDate, 'weekday')}),
    );
  return (
    <Banner
      icon={CalendarClock}
      message={t('move.missed', {title: getWorkoutTitle(workout)})}
      detail={t('move.freeDay', {day: formatRelativeDay(targetDate, today)})}
      actionLabel={t('move.action')}
      onAction={requireEntitlement(handleMove)}
    />
  );
}
