import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Feather from 'lucide-react-native/icons/feather';
import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';
import {getWorkoutTitle} from '../../components/training/trainingText';
import {WORKOUT_COLORS, WORKOUT_ICONS} from '../../components/training/workoutAppearance';
import {useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import {useMoveDate, useMoveWorkout} from '../../data/hooks/training/useWorkoutMove';
import {listWorkoutAdjustments} from '../../domain/readiness/adjustments';
import {getRecoveryWorkout, getWorkoutDurationMin} from '../../domain/training/workouts';
import {formatDate, formatDuration} from '../../i18n/format';

const describeWorkout = workout => ({
  title: getWorkoutTitle(workout),
  duration: formatDuration(getWorkoutDurationMin(workout)),
});

/** Returns the `offer` of AdjustmentCard for a training day's workout, or null. */
export function useWorkoutOffer({date, workout}, recommendation) {
  const {t} = useTranslation('today');
  const updateWorkout = useUpdateWorkout(workout?.id);
  const moveWorkout = useMoveWorkout();
  const moveDate = useMoveDate(date);

  const names = workout ? listWorkoutAdjustments({workout, recommendation, moveDate}) : [];
  if (names.length === 0) {
    return null;
  }
  const adjustmentsByName = {
    lighten: {
      icon: Feather,
      color: WORKOUT_COLORS[workout.kind],
      textValues: describeWorkout({...workout, isLighter: true}),
      save: () => updateWorkout.mutateAsync({isLighter: true}),
    },
    replace: {
      icon: WORKOUT_ICONS.mobility,
      color: WORKOUT_COLORS.mobility,
      textValues: describeWorkout(getRecoveryWorkout(workout)),
      save: () => updateWorkout.mutateAsync({isReplaced: true}),
    },
    move: moveDate && {
      icon: CalendarClock,
      color: 'sleep',
      textValues: {
        weekday: formatDate(moveDate, 'weekday'),
        shortWeekday: formatDate(moveDate, 'weekdayShort'),
      },
      save: () => moveWorkout.mutateAsync({date, targetDate: moveDate}),
    },
    skip: {icon: Moon, color: 'sleep', save: () => updateWorkout.mutateAsync({status: 'skipped'})},
  };
  return {
    overline: t('training:card.overline'),
    plannedText: t('adjustments.planned', describeWorkout(workout)),
    adjustments: names.map(name => ({name, ...adjustmentsByName[name]})),
  };
}
